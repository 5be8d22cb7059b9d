import type { Page } from '@playwright/test';

/** Leaves the matching requests unanswered, so that a loading state stays on the screen. */
export async function stallRequests(page: Page, urlPattern: string | RegExp): Promise<void> {
  await page.route(urlPattern, () => {});
}

export async function failRequests(page: Page, urlPattern: string | RegExp): Promise<void> {
  const json = { code: 'internalError', message: 'Internal error' };
  await page.route(urlPattern, (route) => route.fulfill({ status: 500, json }));
}
