import type { Page } from '@playwright/test';

const IDLE_DURATION_MS = 250;
const TIMEOUT_MS = 3000;

/**
 * Waits until the fonts are loaded and the DOM has not changed for `IDLE_DURATION_MS`. A spinner
 * never stops, so this also returns after `TIMEOUT_MS`.
 */
export async function waitForStablePage(page: Page): Promise<void> {
  await page.evaluate(
    async ({ idleDurationMs, timeoutMs }) => {
      const deadline = performance.now() + timeoutMs;
      let hasChanged = true;
      const observer = new MutationObserver(() => {
        hasChanged = true;
      });
      observer.observe(document.body, {
        attributes: true,
        characterData: true,
        childList: true,
        subtree: true,
      });
      while (hasChanged && performance.now() < deadline) {
        hasChanged = false;
        await new Promise((resolve) => setTimeout(resolve, idleDurationMs));
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
      await document.fonts.ready;
    },
    { idleDurationMs: IDLE_DURATION_MS, timeoutMs: TIMEOUT_MS },
  );
}
