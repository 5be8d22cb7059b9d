import { logDeath } from '@tankside/domain/health';
import { createTank, getTankContents } from '@tankside/domain/tanks';
import { TestLab } from '@tankside/domain/testing';

import { VIEWPORTS } from '../browser/baseConfig';
import { fillField, openSection, pressButton } from '../browser/userActions';
import { test } from './fixtures';

/** Returns the tank whose strain has the longest name. */
function findLongNameTank({ state }: TestLab) {
  const getNameLength = (tankId: string) => getTankContents(state, tankId)?.strain.name.length ?? 0;
  return state.tank
    .getAll()
    .reduce((first, second) =>
      getNameLength(second.id) > getNameLength(first.id) ? second : first,
    );
}

test('floor plan and rack', async ({ page, openLab, captureScreen }) => {
  await openLab();
  await captureScreen('floor-plan');
  await pressButton(page, 'Edit layout');
  await pressButton(page, 'Add room');
  await captureScreen('layout-new-room');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit Main fish room');
  await captureScreen('layout-room-menu');
  await pressButton(page, 'Close');
  await pressButton(page, 'Rack B');
  await captureScreen('layout-rack-menu');
  await pressButton(page, /^Move rack/);
  await captureScreen('layout-move-rack');
  await pressButton(page, 'Back');

  await pressButton(page, /^Rack C/);
  await page.getByRole('radio', { name: 'Density' }).click();
  await captureScreen('rack-density');
  await page.getByRole('radio', { name: 'Owner' }).click();
  await captureScreen('rack-owner');
  await pressButton(page, 'Back');
  await pressButton(page, /^Rack A/);
  await captureScreen('rack');
  await pressButton(page, /^Tank B\d+, .* fish/);
  await captureScreen('rack-tank');
  await pressButton(page, 'More');
  await captureScreen('tank-menu');
  await pressButton(page, 'Recount');
  await captureScreen('recount');
  await pressButton(page, 'Close');
  await pressButton(page, 'More');
  await pressButton(page, 'Move or swap tank');
  await captureScreen('move-tank');
  await pressButton(page, 'Close');
  await pressButton(page, 'Log sickness');
  await pressButton(page, /^Sign/);
  await captureScreen('health-sign-picker');
  await pressButton(page, 'Close');
  await pressButton(page, 'Close');
  await pressButton(page, 'Split / move');
  await fillField(page, 'Fish to move', '2');
  await captureScreen('move-fish');
  await pressButton(page, /^Move to:/);
  await captureScreen('tank-picker');
});

test('a phone in landscape', async ({ page, openLab, captureScreen }, { project }) => {
  test.skip(project.name !== 'phone', 'A tablet has a project for each orientation');
  await openLab();
  await page.setViewportSize({ width: VIEWPORTS.phone.height, height: VIEWPORTS.phone.width });
  await captureScreen('landscape-floor-plan');
  await pressButton(page, /^Rack A/);
  await captureScreen('landscape-rack');
  await pressButton(page, /^Tank A\d+, .* fish/);
  await captureScreen('landscape-tank');
  await pressButton(page, 'Log death');
  await captureScreen('landscape-log-death');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await openSection(page, 'Scan');
  await captureScreen('landscape-scan');
  await openSection(page, 'Daily round');
  await captureScreen('landscape-round');
});

test('scan', async ({
  page,
  demoLab,
  openLab,
  openApp,
  scanLabel,
  setCameraPermission,
  captureScreen,
}) => {
  await openLab('otherMember');
  await openSection(page, 'Scan');
  await captureScreen('scan');
  await scanLabel('X-9000');
  await captureScreen('scan-unknown-label');
  await pressButton(page, 'Scan another label');
  await scanLabel(findLongNameTank(demoLab).labelCode ?? '');
  await captureScreen('tank-long-name');

  await setCameraPermission('blocked');
  await openApp();
  await openSection(page, 'Scan');
  await captureScreen('scan-camera-off');
});

test('needs attention', async ({ page, demoLab, openLab, captureScreen }) => {
  const tankId = findLongNameTank(demoLab).id;
  const death = { tankId, count: getTankContents(demoLab.state, tankId)?.assignment.count ?? 0 };
  const tank = {
    position: demoLab.findFreePosition(),
    labelCode: 'T-NEW',
    volumeL: 3.5,
    columnSpan: 1,
  };
  const offlineResults = [demoLab.member, demoLab.otherMember].flatMap((user) => [
    demoLab.prepareCommand(logDeath, death, user),
    demoLab.prepareCommand(createTank, tank, user),
  ]);
  offlineResults
    .flatMap((result) => result.changeSets)
    .forEach((changeSet) => demoLab.applyChangeSet(changeSet));

  await openLab();
  await openSection(page, 'Needs attention');
  await captureScreen('attention');
  await pressButton(page, /more fish removed/);
  await captureScreen('attention-resolve-count');
  await pressButton(page, 'Close');
  await pressButton(page, 'Thresholds');
  await captureScreen('attention-thresholds');
});

test('empty lab', async ({ page, openLab, captureScreen }) => {
  await openLab('manager', new TestLab({ now: new Date().toISOString() }));
  await captureScreen('floor-plan-empty');
  await openSection(page, 'Needs attention');
  await captureScreen('attention-empty');
  await openSection(page, 'Water quality');
  await captureScreen('water-quality-no-racks');
  await openSection(page, 'Daily round');
  await captureScreen('round-no-racks');
});
