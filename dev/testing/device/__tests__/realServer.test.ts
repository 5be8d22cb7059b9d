import { logDeath } from '@tankside/domain/health';
import { TestLab } from '@tankside/domain/testing';

import { changePassword } from '@/store';

import { startTestServer, TEST_PASSWORD } from '../../../serverTesting';
import { createTestDevice } from '../../headless';

const lab = new TestLab();
let server;

beforeAll(async () => {
  server = await startTestServer(lab);
});
afterAll(() => server.stop());

it('carries an uploaded solo rack and a later death to a second device over HTTP', async () => {
  const soloLab = new TestLab({ mode: 'solo', now: new Date().toISOString() });
  const { tank, stock } = soloLab.addStockedTank();
  const device = await createTestDevice({ soloLab });
  const otherDevice = await createTestDevice();
  await otherDevice.signIn(lab.member, server.url);

  await device.signIn(lab.manager, server.url);
  await device.runCommand(logDeath, { tankId: tank.id, stockId: stock.id, count: 1 });
  await device.syncNow();
  await otherDevice.syncNow();

  expect(otherDevice.state.stock.get(stock.id).currentCount).toBe(9);
});

it('takes a 204 over HTTP as a success', async () => {
  const device = await createTestDevice();
  await device.signIn(lab.otherMember, server.url);

  const result = await device.dispatch(
    changePassword({ currentPassword: TEST_PASSWORD, newPassword: 'a new long password' }),
  );

  expect(result.ok).toBe(true);
});
