import { MemoryServer } from '@tankside/dev/memoryServer';
import { createTestDevice } from '@tankside/dev/testing/headless';
import { deleteProtocol } from '@tankside/domain/protocols';
import { TestLab } from '@tankside/domain/testing';

import { openPdf, saveDocument, selectUploadStatus } from '@/store';

import { getDocumentPath } from '../DocumentFiles';

const PDF_BYTES = Uint8Array.from([
  ...new TextEncoder().encode('%PDF-1.7\n'),
  ...Array(256).keys(),
]);

let lab, server;

beforeEach(() => {
  lab = new TestLab();
  server = new MemoryServer(lab);
});

afterEach(() => jest.restoreAllMocks());

function dispatchSave(device, protocolId = undefined) {
  const pickedFile = { name: 'feeding.pdf', readBytes: async () => PDF_BYTES };
  return device.dispatch(saveDocument({ protocolId, title: 'Feeding', kind: 'SOP' }, pickedFile));
}

async function savePdf(device, protocolId = undefined) {
  const { value } = await dispatchSave(device, protocolId);
  return device.state.protocol.get(value.protocolId);
}

/** The in-memory uploads that a sync starts finish within one turn of the event loop. */
async function syncWithFiles(device) {
  await device.syncNow();
  await new Promise((resolve) => setTimeout(resolve));
}

function createManagerDevice() {
  return createTestDevice({ server, user: lab.manager });
}

function readDevicePdf(device, fileRef) {
  return device.adapters.fileStorage.readFile(getDocumentPath(fileRef));
}

describe('an uploaded PDF', () => {
  let author, protocolId, fileRef;

  beforeEach(async () => {
    author = await createManagerDevice();
    ({ id: protocolId, fileRef } = await savePdf(author));
    await syncWithFiles(author);
  });

  it('reaches another device byte for byte', async () => {
    const reader = await createTestDevice({ server, user: lab.member });

    await reader.dispatch(openPdf(fileRef));

    expect(await readDevicePdf(reader, fileRef)).toEqual(PDF_BYTES);
  });

  it('opens offline once it has been downloaded', async () => {
    const reader = await createTestDevice({ server, user: lab.member });
    await reader.dispatch(openPdf(fileRef));
    server.setFailure('unreachable');

    expect(await reader.dispatch(openPdf(fileRef))).toMatchObject({
      ok: true,
      value: { needsUpload: false },
    });
  });

  it('is not uploaded again after a restart', async () => {
    await author.restart();
    await syncWithFiles(author);

    expect(server.requests.filter(({ method }) => method === 'PUT')).toHaveLength(1);
  });

  it('is removed from the device after its document is deleted', async () => {
    server.runCommand(deleteProtocol, { protocolId }, lab.admin);

    await syncWithFiles(author);

    expect(await readDevicePdf(author, fileRef)).toBeNull();
  });
});

it('uploads a PDF that was saved offline before a restart', async () => {
  const device = await createManagerDevice();
  server.setFailure('unreachable');
  const { fileRef } = await savePdf(device);
  await device.restart();

  server.setFailure(null);
  await syncWithFiles(device);

  expect(server.lab.readFile(fileRef)).toEqual(PDF_BYTES);
});

it('retries a failed upload only after its backoff', async () => {
  const device = await createManagerDevice();
  server.setFailure('unreachable');
  const { fileRef } = await savePdf(device);
  const getStatus = () => device.select((state) => selectUploadStatus(state, fileRef));
  server.failNextRequest('serverError', `/files/${fileRef}`);
  server.setFailure(null);
  await syncWithFiles(device);
  await syncWithFiles(device);
  expect(getStatus()).toBe('failed');

  jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 5_000);
  await syncWithFiles(device);

  expect(getStatus()).toBe('uploaded');
});

it('uploads the PDFs of a solo lab after connecting', async () => {
  const device = await createTestDevice({ server, soloLab: new TestLab({ mode: 'solo' }) });
  const { fileRef } = await savePdf(device);

  await device.signIn(lab.manager);
  await syncWithFiles(device);

  expect(server.lab.readFile(fileRef)).toEqual(PDF_BYTES);
});

it('uploads a PDF again after the server is restored from an older backup', async () => {
  const device = await createManagerDevice();
  const snapshot = server.createSnapshot();
  const { fileRef } = await savePdf(device);
  await syncWithFiles(device);

  server.restoreSnapshot(snapshot);
  await syncWithFiles(device);

  expect(server.lab.readFile(fileRef)).toEqual(PDF_BYTES);
});

it('saves no document if its PDF cannot be stored', async () => {
  const device = await createManagerDevice();
  device.adapters.fileStorage.failWrites();

  expect(await dispatchSave(device)).toEqual({ ok: false, errorCode: 'storageFailed' });
  expect(device.state.protocol.getAll()).toEqual([]);
});

it('removes the replaced PDF of a solo lab', async () => {
  const device = await createTestDevice({ soloLab: new TestLab({ mode: 'solo' }) });
  const original = await savePdf(device);

  const { fileRef } = await savePdf(device, original.id);

  expect(await device.adapters.fileStorage.listFiles('documents')).toEqual([`${fileRef}.pdf`]);
});
