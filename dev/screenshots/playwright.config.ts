import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { baseConfig, VIEWPORTS } from '../browser/baseConfig';
import { OUTPUT_DIRECTORY } from '../tooling';

export default defineConfig(baseConfig, {
  outputDir: path.join(OUTPUT_DIRECTORY, 'screenshot-results'),
  projects: Object.entries(VIEWPORTS).map(([name, viewport]) => ({ name, use: { viewport } })),
});
