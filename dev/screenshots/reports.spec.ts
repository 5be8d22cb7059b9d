import type { Page } from '@playwright/test';
import { listRacks } from '@tankside/domain/facility';
import { listRackTanks } from '@tankside/domain/integrity';
import { relabelTank } from '@tankside/domain/tanks';
import { TestLab } from '@tankside/domain/testing';

import { fillField, getButton, openSection, pressButton } from '../browser/userActions';
import { test } from './fixtures';

async function chooseRadio(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

test('reports', async ({ page, openLab, captureScreen }) => {
  await openLab();
  await openSection(page, 'Reports');
  await captureScreen('report-tanks');
  await chooseRadio(page, 'Strain');
  await captureScreen('report-strains');
  await chooseRadio(page, 'Stock');
  await fillField(page, 'Age from', '30');
  await fillField(page, 'Age to', '12');
  await captureScreen('report-age-error');
  await fillField(page, 'Age to', '120');
  await captureScreen('report-stocks');
  if (await getButton(page, /^Sort:/).isVisible()) {
    await pressButton(page, /^Sort:/);
    await captureScreen('report-sort');
  }
});

test('reports of an empty lab', async ({ page, demoLab, openLab, captureScreen }) => {
  await openLab('manager', new TestLab({ now: demoLab.now }));
  await openSection(page, 'Reports');
  await captureScreen('report-empty');
});

test('labels', async ({ page, demoLab, openLab, captureScreen }) => {
  const [tank] = listRacks(demoLab.state).flatMap((rack) => listRackTanks(demoLab.state, rack.id));
  if (!tank) throw new Error('demoLab must have a tank');
  demoLab.runCommand(relabelTank, { tankId: tank.id, labelCode: 'Bäck-12' });
  await openLab();
  await pressButton(page, /^Rack A/);
  await pressButton(page, 'Print labels');
  await captureScreen('labels-sheet');
  await chooseRadio(page, 'Avery 5160 or 5520');
  await chooseRadio(page, 'Row 7, column 2');
  await captureScreen('labels-start-position');
  await chooseRadio(page, 'Dymo 30252');
  await chooseRadio(page, 'Code128');
  await getButton(page, 'Use QR code').scrollIntoViewIfNeeded();
  await captureScreen('labels-roll-code128');
});
