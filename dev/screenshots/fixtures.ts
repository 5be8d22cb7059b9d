import path from 'node:path';

import { test as browserTest } from '../browser/demoLabFixtures';
import { waitForStablePage } from '../browser/waitForStablePage';
import { OUTPUT_DIRECTORY } from '../tooling';

interface ScreenshotFixtures {
  /** Writes `output/screenshots/SIZE/NAME.png` once animations end, and checks accessibility. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = browserTest.extend<ScreenshotFixtures>({
  captureScreen: async ({ page, checkAccessibility }, provide, { project }) => {
    await provide((name) =>
      browserTest.step(`capture ${name}`, async () => {
        // A touch screen has no hover state.
        await page.mouse.move(-1, -1);
        await waitForStablePage(page);
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, 'screenshots', project.name, `${name}.png`),
          animations: 'disabled',
        });
        await checkAccessibility();
      }),
    );
  },
});

export { expect } from '../browser/fixtures';
