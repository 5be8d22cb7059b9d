import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { startPdfRenderer } from '../pdfRenderer';
import { DEV_DIRECTORY, EXPO_ENVIRONMENT, OUTPUT_DIRECTORY, startLoopbackServer } from '../tooling';

/** Builds in development mode, in which React reports its warnings. */
async function buildPreview(buildDirectory: string, pdfRendererUrl: string): Promise<void> {
  const expoArguments = ['export', '--platform', 'web', '--dev', '--no-minify'];
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...expoArguments, '--output-dir', buildDirectory],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_PDF_RENDERER_URL: pdfRendererUrl },
    },
  );
}

/** Builds and serves the preview, unless `PREVIEW_URL` names a running one. Returns the teardown. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return undefined;

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const buildDirectory = await mkdtemp(path.join(OUTPUT_DIRECTORY, 'preview-'));
  const pdfRenderer = await startPdfRenderer();
  await buildPreview(buildDirectory, pdfRenderer.url);
  const previewServer = await startLoopbackServer(sirv(buildDirectory, { single: true }));
  // The workers inherit the variable, and read it when they load the configuration.
  process.env.PREVIEW_URL = previewServer.url;

  return async () => {
    previewServer.stop();
    pdfRenderer.stop();
    await rm(buildDirectory, { recursive: true });
  };
}
