import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Rules about the browser's Tab key, which say nothing about a device. */
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

/** Paper's own icons are hidden from a screen reader on a device, but are images in a browser. */
const PAPER_ICON_SELECTOR = '[role="img"][tabindex="-1"]';

/** Returns one line for each element with a serious or critical axe-core violation. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // Legacy mode runs in the page itself; the default opens a second page for each run.
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .exclude(PAPER_ICON_SELECTOR)
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
