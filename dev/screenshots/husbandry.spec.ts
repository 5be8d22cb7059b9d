import type { Page } from '@playwright/test';
import { TestLab } from '@tankside/domain/testing';

import { fillField, getButton, openSection, pressButton } from '../browser/userActions';
import { expect, test } from './fixtures';
import { failStorageReads } from './storageFaults';

async function pressMenuAction(page: Page, label: string): Promise<void> {
  await pressButton(page, 'More actions');
  await pressButton(page, label);
}

test('water quality', async ({ page, openLab, captureScreen }) => {
  await openLab();
  await openSection(page, 'Water quality');
  await captureScreen('water-quality');
  await page.getByRole('slider').click({ position: { x: 120, y: 60 } });
  await captureScreen('water-chart-readout');
  if (await getButton(page, 'New reading').isVisible()) await pressButton(page, 'New reading');
  await fillField(page, 'Temperature', '82');
  await fillField(page, 'pH', '7.2');
  await fillField(page, 'Nitrate', '65');
  await pressButton(page, 'Save 2 readings');
  await captureScreen('water-new-reading');
  await fillField(page, 'Temperature', '28');
  await pressButton(page, 'Save 3 readings');
  await pressButton(page, 'Rack C');
  await captureScreen('water-sources');
  await pressButton(page, 'Close');

  await pressMenuAction(page, 'History and export');
  await captureScreen('water-readings');
  await pressButton(page, /^Nitrate 65/);
  await captureScreen('water-reading');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressMenuAction(page, 'Water ranges');
  await captureScreen('water-ranges');
  await pressButton(page, 'Back');
  await pressMenuAction(page, 'Water systems');
  await captureScreen('water-systems');
  await pressButton(page, 'Edit Main system');
  await captureScreen('water-system-form');
});

test('health log and daily round', async ({ page, openLab, captureScreen }) => {
  await openLab();
  await openSection(page, 'Health log');
  await captureScreen('health-log');
  await page.getByRole('radio', { name: '12 months' }).click();
  await pressButton(page, /^Found dead:/);
  await captureScreen('health-log-filtered');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await captureScreen('health-log-custom-period');
  await pressButton(page, 'Close');

  await openSection(page, 'Daily round');
  await captureScreen('round');
  if (await getButton(page, 'All racks').isVisible()) {
    await pressButton(page, 'All racks');
    await captureScreen('round-racks');
    await pressButton(page, 'Close');
  }
  await pressButton(page, 'Scan a tank');
  await captureScreen('round-scan');
  await pressButton(page, 'Close');
  await pressButton(page, /^Tank A\d, .* fish$/);
  await captureScreen('round-finding');
  await pressButton(page, 'Log death');
  await pressButton(page, 'Save');
  await captureScreen('round-logged');
  await expect(async () => {
    await pressButton(page, /^(Sign rack|Nothing found)$/);
    await expect(page.getByText('Round complete')).toBeVisible({ timeout: 1_500 });
  }).toPass();
  await captureScreen('round-complete');
  await pressButton(page, 'See the month’s sheet');
  await pressButton(page, 'Previous month');
  await captureScreen('round-sheet');
  await pressButton(page, /^Rack B/);
  await captureScreen('round-rack-check');
});

test('unreadable older events', async ({ page, context, openLab, openApp, captureScreen }) => {
  async function captureFailure(name: string): Promise<void> {
    await getButton(page, 'Try again').scrollIntoViewIfNeeded();
    await captureScreen(name);
  }

  await openLab();
  // After a restart, only the recent events are in memory.
  await openApp();
  await pressButton(page, /^Rack A/);
  await context.setOffline(true);
  await failStorageReads(page);
  await pressButton(page, /^Tank B\d+, .* fish/);
  await captureFailure('tank-load-failed');
  await pressButton(page, 'Back');
  await openSection(page, 'Health log');
  await page.getByRole('radio', { name: '12 months' }).click();
  await captureFailure('health-log-load-failed');
  await openSection(page, 'Animal care');
  await captureFailure('animal-care-load-failed');
  await openSection(page, 'Water quality');
  await pressMenuAction(page, 'History and export');
  await page.getByRole('radio', { name: '12 months' }).click();
  await captureFailure('water-readings-load-failed');
});

test('a lab without history, as a member', async ({ page, openLab, captureScreen }) => {
  const lab = new TestLab({ now: new Date().toISOString() });
  lab.addStockedTank();
  await openLab('member', lab);
  await openSection(page, 'Health log');
  await captureScreen('health-log-empty');
  await openSection(page, 'Daily round');
  await pressButton(page, 'Nothing found');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Month’s sheet');
  await pressButton(page, /^Rack 1/);
  await captureScreen('round-voided-signature');
  await pressButton(page, 'Close');
  await pressButton(page, 'Previous month');
  await captureScreen('round-sheet-empty');
  await pressButton(page, 'Back');
  await openSection(page, 'Water quality');
  await captureScreen('water-quality-empty');
  await pressMenuAction(page, 'Water ranges');
  await captureScreen('water-ranges-read-only');
  await pressButton(page, 'Back');
  await pressMenuAction(page, 'Water systems');
  await captureScreen('water-systems-empty');
  await pressButton(page, 'Back');
  await openSection(page, 'Settings');
  await pressButton(page, /^Warning thresholds/);
  await captureScreen('attention-thresholds-read-only');
});
