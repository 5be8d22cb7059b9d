import { fillNewStock, startSoloRack } from '../browser/soloActions';
import { fillField, pressButton } from '../browser/userActions';
import { test } from './fixtures';

test('rack set-up', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await page.getByRole('radio', { name: 'Single rack on this device' }).click();
  await captureScreen('solo-mode-choice');
  await pressButton(page, 'Continue');
  await captureScreen('solo-no-rack');
  await pressButton(page, 'Add rack');
  await page.getByRole('radio', { name: 'ZebTEC, standard tanks' }).click();
  await captureScreen('rack-form');
  await fillField(page, 'Shelves', '20');
  await fillField(page, 'Slots per shelf', '31');
  await pressButton(page, 'Create rack');
  await captureScreen('rack-form-error');
  await fillField(page, 'Slots per shelf', '30');
  await pressButton(page, 'Create rack');
  await captureScreen('rack-largest');
});

test('first tank', async ({ page, openApp, pickDate, captureScreen }) => {
  await openApp();
  await startSoloRack(page, 3, 5);
  await pressButton(page, 'Empty slot B2');
  await captureScreen('new-tank');
  await pressButton(page, 'Create tank');
  await captureScreen('tank-empty');
  await pressButton(page, 'Add a stock');
  await pressButton(page, 'Add stock');
  await captureScreen('solo-add-stock-errors');
  await fillNewStock(page, pickDate, {
    strainName: 'Tg(fli1:EGFP)y1',
    birthDate: '2026-06-08',
    fishCount: 18,
  });
  await captureScreen('add-stock');
  await pressButton(page, 'Add stock');
  await pressButton(page, 'Log death');
  await fillField(page, 'Number of fish', '20');
  await pressButton(page, 'Save');
  await captureScreen('log-death-error');
  await pressButton(page, 'Close');
  await captureScreen('discard-changes');
  await pressButton(page, 'Keep editing');
  await fillField(page, 'Number of fish', '1');
  await pressButton(page, 'Save');
  await captureScreen('log-death-saved');
  await pressButton(page, 'Log death');
  await fillField(page, 'Number of fish', '17');
  await pressButton(page, 'Save');
  await captureScreen('tank-emptied');
  await pressButton(page, /^17 deaths/);
  await captureScreen('health-event');
});

test('smallest rack', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await startSoloRack(page, 1, 1);
  await captureScreen('rack-smallest');
  await pressButton(page, 'Empty slot A1');
  await pressButton(page, 'Create tank');
  await pressButton(page, 'Label');
  await captureScreen('tank-label-menu');
  await pressButton(page, 'Reassign label');
  await captureScreen('tank-relabel');
  await pressButton(page, 'Scan a label');
  await captureScreen('tank-relabel-scan');
  await pressButton(page, 'Close');
  await pressButton(page, 'Close');
  await pressButton(page, 'More');
  await pressButton(page, 'Change size');
  await captureScreen('tank-resize');
  await pressButton(page, 'Close');
  await pressButton(page, 'More');
  await pressButton(page, 'Retire tank');
  await captureScreen('tank-retire');
  await pressButton(page, 'Retire tank');
  await captureScreen('tank-retired');
});
