import { setTimeout } from 'node:timers/promises';

import { logDeath } from '@tankside/domain/health';
import { addStock } from '@tankside/domain/stocks';
import { TestLab } from '@tankside/domain/testing';

import {
  acceptInvitation,
  createInvitation,
  openPdf,
  saveDocument,
  selectCurrentUser,
  selectSession,
  selectUploadStatus,
} from '@/store';

import {
  connectApiClient,
  dumpDatabase,
  extractMailedCode,
  restoreDatabase,
  startTestServer,
  TEST_PASSWORD,
} from '../../serverTesting';
import { createTestDevice } from '../../testing/headless';
import { assertConverged } from '../invariants';
import { wrapRealServer } from '../servers';

const lab = new TestLab({ now: '2026-06-08T09:00:00.000Z' });
const { tank, stock } = lab.addStockedTank({ count: 30 });
let server;

beforeEach(async () => {
  server = await startTestServer(lab, { logLevel: 'silent' });
});

afterEach(() => server.stop());

async function connectDevice(user, adapters = {}) {
  const device = await createTestDevice({ adapters });
  await device.signIn(user, server.url);
  return device;
}

async function syncDeaths(device, count) {
  await device.runCommand(logDeath, { tankId: tank.id, count });
  await device.syncNow();
}

/** The devices send nothing meanwhile, as if the server were stopped. */
async function restoreDump(dump, devices) {
  await Promise.all(devices.map((device) => device.stop()));
  await restoreDatabase(server.databaseUrl, dump);
  for (const device of devices) {
    await device.restart();
    await device.syncNow();
  }
}

async function pullServerState() {
  return (await connectApiClient(server.url, lab.admin.email)).pullState();
}

async function joinLab(device, adminDevice) {
  await adminDevice.dispatch(createInvitation({ email: 'new@example.org', role: 'member' }));
  const code = extractMailedCode(server.sentMails.at(-1));
  const account = { code, displayName: 'Researcher Three', password: TEST_PASSWORD };
  await device.dispatch(acceptInvitation({ ...account, serverAddress: server.url }));
  await device.syncNow();
}

async function waitForUpload(device, fileRef) {
  while (device.select((state) => selectUploadStatus(state, fileRef)) !== 'uploaded') {
    await setTimeout(10);
  }
}

it('recovers the work of two devices since the dump, and doubles none from before it', async () => {
  const devices = [await connectDevice(lab.member), await connectDevice(lab.manager)];
  await syncDeaths(devices[0], 1);
  const dump = await dumpDatabase(server.databaseUrl);
  await syncDeaths(devices[0], 2);
  await syncDeaths(devices[1], 4);

  await restoreDump(dump, devices);
  await devices[0].syncNow();

  const serverState = await pullServerState();
  expect(serverState.stock.get(stock.id).currentCount).toBe(23);
  for (const device of devices) await assertConverged(device, serverState);
});

it('ends a session that began after the dump, and recovers its work at the next sign-in', async () => {
  const dump = await dumpDatabase(server.databaseUrl);
  const device = await connectDevice(lab.member);
  await syncDeaths(device, 2);

  await restoreDump(dump, [device]);
  expect(device.select(selectSession)).toMatchObject({ status: 'signedOut', isExpired: true });
  await device.signIn(lab.member, server.url);

  expect((await pullServerState()).stock.get(stock.id).currentCount).toBe(28);
});

it('recovers the stock of an account from after the dump, once it is invited again', async () => {
  const adminDevice = await connectDevice(lab.admin);
  const dump = await dumpDatabase(server.databaseUrl);
  const device = await createTestDevice();
  await joinLab(device, adminDevice);
  const { stockId } = await device.runCommand(addStock, {
    strainId: stock.strainId,
    birthDate: stock.birthDate,
    count: 5,
    target: { position: lab.findFreePosition() },
  });
  await device.syncNow();

  await restoreDump(dump, [adminDevice, device]);
  await joinLab(device, adminDevice);

  expect((await pullServerState()).stock.get(stockId)).toMatchObject({
    currentCount: 5,
    ownerId: device.select(selectCurrentUser).id,
  });
});

it('uploads a PDF again if the dump has its record but not its file', async () => {
  const { httpAdapter: sendRequest } = wrapRealServer(server);
  let dump;
  const httpAdapter = async (config) => {
    if (config.method === 'put') dump ??= await dumpDatabase(server.databaseUrl);
    return sendRequest({ ...config, proxy: false });
  };
  const author = await connectDevice(lab.manager, { httpAdapter });
  const pickedFile = { name: 'feeding.pdf', readBytes: async () => Buffer.from('%PDF-1.7') };
  await author.dispatch(saveDocument({ title: 'Feeding', kind: 'SOP' }, pickedFile));
  const [{ fileRef }] = author.state.protocol.getAll();
  await waitForUpload(author, fileRef);

  await restoreDump(dump, [author]);
  await waitForUpload(author, fileRef);

  const reader = await connectDevice(lab.member);
  expect(await reader.dispatch(openPdf(fileRef))).toMatchObject({ ok: true });
});
