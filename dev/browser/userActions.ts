import type { FileChooser, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).first().click();
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function fillSearch(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
}

/** Presses a button that opens the file picker, and picks `file`. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Opens a section by its sidebar label, at any size. The navigation bar must be visible. */
export async function openSection(page: Page, label: string): Promise<void> {
  const getTab = (name: string) => page.getByRole('tab', { name, exact: true });
  await getTab('Facility').waitFor();
  const isPhone = await getTab('More').isVisible();
  const tab = getTab(isPhone && label === 'Water quality' ? 'Water' : label);

  if (await tab.isVisible()) {
    await tab.click();
    return;
  }
  // The second press returns More to its list.
  if (isPhone) await getTab('More').click({ clickCount: 2, delay: 50 });
  await pressButton(page, label);
}
