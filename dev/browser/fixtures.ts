import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import type { CameraPermission } from '@/device';

import {
  CAMERA_PERMISSION_KEY,
  CAMERA_TEST_ID,
  PRINT_FRAME_ID,
  SCAN_EVENT_TYPE,
} from '../preview/previewControls';
import { findSeriousViolations } from './accessibility';
import { collectConsoleMessages } from './consoleMessages';
import { waitForStablePage } from './waitForStablePage';

interface AppFixtures {
  /** Starts the app. Each test begins as a fresh install; a second call is a restart. */
  openApp: () => Promise<void>;
  /** Another fresh install of the app, with its own storage and network. */
  secondDevice: Page;
  /** Sets the permission that the app reads from now on. Call it after `openApp`. */
  setCameraPermission: (permission: CameraPermission) => Promise<void>;
  /** Waits for the camera, then holds a label in front of it. */
  scanLabel: (code: string) => Promise<void>;
  /** Confirms `2026-06-08` or `2026-06-08T14:30` in the open date picker. */
  pickDate: (isoDate: string) => Promise<void>;
  /** Returns the HTML of the document that was printed last. */
  getPrintedHtml: () => Promise<string | null>;
  /** Fails the test, without ending it, if the screen has a serious accessibility violation. */
  checkAccessibility: () => Promise<void>;
}

/** Prepares `context` for the app, calls `runTest`, then checks that the console stayed clean. */
async function runAppContext(context: BrowserContext, runTest: () => Promise<void>): Promise<void> {
  const consoleMessages = collectConsoleMessages(context);
  // A development bundle opens these sockets to Metro, which does not serve a built preview.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});
  await runTest();
  expect(consoleMessages, 'console errors and warnings').toEqual([]);
}

/** Playwright's `test`, which also fails on any console error or warning of the app. */
export const test = baseTest.extend<AppFixtures>({
  context: ({ context }, provide) => runAppContext(context, () => provide(context)),

  secondDevice: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await runAppContext(context, async () => {
      const page = await context.newPage();
      await page.goto('/');
      await provide(page);
      await context.close();
    });
  },

  openApp: async ({ page }, provide) => {
    await provide(async () => {
      await page.goto('/');
      await page.locator('#root > *').first().waitFor({ state: 'attached' });
    });
  },

  setCameraPermission: async ({ page }, provide) => {
    await provide((permission) =>
      page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
        key: CAMERA_PERMISSION_KEY,
        value: permission,
      }),
    );
  },

  scanLabel: async ({ page }, provide) => {
    await provide(async (code) => {
      await page.getByTestId(CAMERA_TEST_ID).waitFor();
      await waitForStablePage(page);
      await page.evaluate(({ type, detail }) => dispatchEvent(new CustomEvent(type, { detail })), {
        type: SCAN_EVENT_TYPE,
        detail: code,
      });
    });
  },

  pickDate: async ({ page }, provide) => {
    await provide(async (isoDate) => {
      await page.getByLabel('Picker date').fill(isoDate);
      await page.getByRole('button', { name: 'Confirm date' }).click();
    });
  },

  getPrintedHtml: async ({ page }, provide) => {
    await provide(() => page.locator(`#${PRINT_FRAME_ID}`).getAttribute('srcdoc'));
  },

  checkAccessibility: async ({ page }, provide) => {
    await provide(async () => {
      await waitForStablePage(page);
      expect.soft(await findSeriousViolations(page), 'accessibility violations').toEqual([]);
    });
  },
});

export { expect };
