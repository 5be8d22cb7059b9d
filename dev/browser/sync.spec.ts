import type { Page } from '@playwright/test';
import { TestLab } from '@tankside/domain/testing';

import { expect, signIn, test } from './demoLabFixtures';
import { fillField, getButton, pressButton } from './userActions';

const SICKNESS_ROW = /1 sick/;

async function openTank(page: Page, labelCode: string): Promise<void> {
  await pressButton(page, 'Scan');
  await fillField(page, 'Tank ID', labelCode);
  await pressButton(page, 'Open tank');
}

test.beforeEach(async ({ page, openApp, startServer, secondDevice }) => {
  const lab = new TestLab({ now: new Date().toISOString() });
  lab.addStockedTank({ tank: { labelCode: 'T-0001' } });
  const [server] = await Promise.all([startServer(lab), openApp()]);
  await signIn(page, server.url, lab.member.email);
  await signIn(secondDevice, server.url, lab.manager.email);
  await openTank(page, 'T-0001');
  await openTank(secondDevice, 'T-0001');
});

test('acceptance 10: a sickness logged offline shows on a second tablet after reconnecting', async ({
  page,
  context,
  secondDevice,
}) => {
  await context.setOffline(true);
  await pressButton(page, 'Log sickness');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Offline – 1 change pending')).toBeVisible();
  await expect(getButton(secondDevice, SICKNESS_ROW)).toBeHidden();

  await context.setOffline(false);

  await expect(getButton(secondDevice, SICKNESS_ROW)).toBeVisible();
  await expect(getButton(page, /^Offline –/)).toBeHidden();
});

test('a sickness logged online shows on a second tablet without a tap', async ({
  page,
  secondDevice,
}) => {
  await pressButton(page, 'Log sickness');
  const saveTime = page.evaluate(
    () =>
      new Promise<number>((resolve) =>
        addEventListener('pointerup', () => resolve(Date.now()), true),
      ),
  );
  const displayTime = secondDevice.waitForFunction(
    () => document.body.textContent?.includes('1 sick') && Date.now(),
  );

  await pressButton(page, 'Save');

  const latencyMs = Number(await (await displayTime).jsonValue()) - (await saveTime);
  console.log(`The second tablet showed the event ${latencyMs} ms after Save`);
  await expect(getButton(secondDevice, SICKNESS_ROW)).toBeVisible();
});
