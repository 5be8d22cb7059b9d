import type { Page } from '@playwright/test';

import { getButton, pressButton } from '../browser/userActions';
import { waitForStablePage } from '../browser/waitForStablePage';

/** Leaves a detail screen. On a landscape tablet the detail is a pane beside the list. */
export async function returnToList(page: Page): Promise<void> {
  await waitForStablePage(page);
  if (await getButton(page, 'Back').isVisible()) await pressButton(page, 'Back');
}
