import { logDeath } from '@tankside/domain/health';
import {
  createTank,
  getTankContents,
  moveFish,
  recountFish,
  retireTank,
} from '@tankside/domain/tanks';
import { TestLab } from '@tankside/domain/testing';

import { VIEWPORTS } from '../browser/baseConfig';
import { signIn } from '../browser/demoLabFixtures';
import { fillField, openSection, pressButton } from '../browser/userActions';
import { CAMERA_ERROR_EVENT_TYPE } from '../preview/previewControls';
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
  const moreTab = page.getByRole('tab', { name: 'More' });
  if (await moreTab.isVisible()) {
    await moreTab.click();
    await captureScreen('more');
    await openSection(page, 'Facility');
  }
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
  await page.getByRole('radio', { name: 'Age' }).click();
  await captureScreen('rack-age');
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
  await pressButton(page, 'Split / move');
  await pressButton(page, /^Move to:/);
  await captureScreen('landscape-tank-picker');
  await pressButton(page, 'Close');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /^Rack C/);
  await page.getByRole('radio', { name: 'Age' }).click();
  await captureScreen('landscape-rack-alert');
  await openSection(page, 'Water quality');
  await captureScreen('landscape-water-quality');
  await openSection(page, 'Scan');
  await captureScreen('landscape-scan');
  await openSection(page, 'Daily round');
  await captureScreen('landscape-round');
  await openSection(page, 'Transfers');
  await captureScreen('landscape-list-actions');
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
  await page.evaluate((type) => dispatchEvent(new Event(type)), CAMERA_ERROR_EVENT_TYPE);
  await captureScreen('scan-camera-failed');
  await pressButton(page, 'Try again');
  await scanLabel('X-9000');
  await captureScreen('scan-unknown-label');
  await pressButton(page, 'Assign to an empty slot');
  await captureScreen('scan-choose-slot');
  await pressButton(page, 'Close');
  await scanLabel(findLongNameTank(demoLab).labelCode ?? '');
  await captureScreen('tank-long-name');

  await setCameraPermission('blocked');
  await openApp();
  await openSection(page, 'Scan');
  await captureScreen('scan-camera-off');
});

test('labels in parts', async ({ page, openLab, captureScreen }) => {
  const tankCount = 640;
  const lab = new TestLab({ now: new Date().toISOString() });
  const { tank, stock } = lab.addStockedTank({ count: tankCount });
  for (let index = 1; index < tankCount; index++) {
    const target = { position: lab.findFreePosition() };
    lab.runCommand(moveFish, { tankId: tank.id, count: 1, target });
  }

  await openLab('member', lab);
  await openSection(page, 'Stocks');
  await pressButton(page, new RegExp(stock.code));
  await page.getByRole('tab', { name: 'Tanks' }).click();
  await pressButton(page, 'Print labels');
  await captureScreen('labels-first-part');
  await page.getByRole('radio', { name: `631–${tankCount}` }).click();
  await captureScreen('labels-last-part');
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
  const offlineDevices = [demoLab.member, demoLab.otherMember].map((user) => ({
    user,
    changeSets: [
      ...demoLab.prepareCommand(logDeath, death, user).changeSets,
      ...demoLab.prepareCommand(createTank, tank, user).changeSets,
    ],
  }));
  for (const { user, changeSets } of offlineDevices)
    changeSets.forEach((changeSet) => demoLab.applyChangeSet(changeSet, user));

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
  await pressButton(page, 'Edit layout');
  await captureScreen('layout-empty');
  await pressButton(page, 'Back');
  await openSection(page, 'Needs attention');
  await captureScreen('attention-empty');
  await openSection(page, 'Water quality');
  await captureScreen('water-quality-no-racks');
  await openSection(page, 'Daily round');
  await captureScreen('round-no-racks');
});

test('long names, offline', async ({
  page,
  context,
  openLab,
  pickDate,
  scanLabel,
  captureScreen,
}) => {
  const lab = new TestLab({ now: new Date().toISOString() });
  const name = 'Stand-alone quarantine rack by the door';
  const rack = lab.addRack({
    name,
    room: { name: 'Institute of Developmental Biology, basement B.012' },
  });
  lab.addRack({ name, room: { name: 'Nursery' } });
  const { tank } = lab.addStockedTank({
    strainName: 'Tg(abc1:Gal4-VP16)xy101;Tg(UAS:NTR-mCherry)xy202;Tg(def2:GCaMP6s)xy303',
    count: 1_200,
    tank: { labelCode: 'QUARANTINE-ROOM-B012-RACK-1-TANK-000001' },
  });
  lab.runCommand(recountFish, { tankId: tank.id, count: 1_150 });
  lab.runCommand(retireTank, { tankId: lab.addTank({ labelCode: 'OLD-1' }).id });
  lab.addReading(rack, 'conductivity', 12_500);
  lab.addReading(rack, 'ammonia', 0.25);
  lab.addReading(rack, 'DO', 3);

  await openLab('member', lab);
  await context.setOffline(true);
  await captureScreen('long-names-floor-plan');
  await pressButton(page, /^Stand-alone/);
  await captureScreen('long-names-rack');
  await pressButton(page, /^Tank A1/);
  await pressButton(page, 'Log death');
  await pressButton(page, /^When:/);
  await pickDate(`${lab.getDate(-1)}T09:00`);
  await captureScreen('log-death-before-recount');
  await pressButton(page, 'Save');
  await captureScreen('long-names-tank');
  await pressButton(page, 'Back');
  await openSection(page, 'Water quality');
  await captureScreen('long-names-water-quality');
  await openSection(page, 'Daily round');
  await captureScreen('long-names-round');
  await openSection(page, 'Facility');
  await openSection(page, 'Scan');
  await scanLabel('OLD-1');
  await captureScreen('scan-retired-label');
  await pressButton(page, 'Scan another label');
  await scanLabel('X-9000');
  await captureScreen('scan-unknown-label-offline');
});

test('a rack that another device deletes', async ({
  page,
  secondDevice,
  openLab,
  captureScreen,
}) => {
  const lab = new TestLab({ now: new Date().toISOString() });
  lab.addTank();
  lab.addRack();
  const server = await openLab('member', lab);
  await openSection(page, 'Water quality');
  await openSection(page, 'Facility');
  await pressButton(page, /^Rack 1/);

  await signIn(secondDevice, server.url, lab.admin.email);
  for (const buttonName of ['Edit layout', 'Rack 1', /^Delete rack/, 'Delete rack'])
    await pressButton(secondDevice, buttonName);
  await page.getByText('This rack was deleted').waitFor();
  await captureScreen('rack-deleted');
  await openSection(page, 'Water quality');
  await captureScreen('water-quality-deleted');
});
