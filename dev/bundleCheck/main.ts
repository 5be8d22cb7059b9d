import { readFileSync } from 'node:fs';
import path from 'node:path';

import { FRONTEND_DIRECTORY } from '../tooling';
import { checkBundleSources } from './checkBundleSources';

const PLATFORMS = ['ios', 'android'] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(FRONTEND_DIRECTORY, 'dist', relativePath), 'utf8'));
}

const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) {
  const sourceMapPath = `${fileMetadata[platform].bundle}.map`;
  const { sources } = readExportedJson<{ sources: string[] }>(sourceMapPath);
  checkBundleSources(sources);
  console.log(`${platform}: ${sources.length} modules, none of them development code`);
}
