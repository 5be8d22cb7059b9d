import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { OUTPUT_DIRECTORY } from '../tooling';
import { baseConfig, VIEWPORTS } from './baseConfig';

export default defineConfig(baseConfig, {
  outputDir: path.join(OUTPUT_DIRECTORY, 'browser-results'),
  use: { viewport: VIEWPORTS.tablet },
});
