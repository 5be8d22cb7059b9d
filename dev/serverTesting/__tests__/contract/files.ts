import { expectError } from './ContractLab';

const EVERY_BYTE_VALUE = Array.from({ length: 256 }, (_, value) => value);
const PDF_BYTES = Uint8Array.from([...Buffer.from('%PDF-1.7\n'), ...EVERY_BYTE_VALUE]);

export function describeFiles(createLab) {
  let path, manager, member;

  beforeEach(async () => {
    const lab = createLab();
    path = `/files/${lab.generateId()}`;
    manager = await lab.connectAs(lab.manager);
    member = await lab.connectAs(lab.member);
  });

  const uploadFile = (client, bytes) =>
    client.http.put(path, bytes, { headers: { 'Content-Type': 'application/pdf' } });
  const downloadFile = async () =>
    Uint8Array.from(
      new Uint8Array((await member.http.get(path, { responseType: 'arraybuffer' })).data),
    );

  it('delivers a PDF to another member byte for byte', async () => {
    await uploadFile(manager, PDF_BYTES);

    expect(await downloadFile()).toEqual(PDF_BYTES);
  });

  it('lists an uploaded file', async () => {
    await uploadFile(manager, PDF_BYTES);

    const { data } = await member.http.get('/files');

    expect(data.fileIds.map((id) => `/files/${id}`)).toEqual([path]);
  });

  it('accepts a repeated upload', async () => {
    await uploadFile(manager, PDF_BYTES);

    expect((await uploadFile(manager, PDF_BYTES)).status).toBe(204);
  });

  it('never replaces a file', async () => {
    await uploadFile(manager, PDF_BYTES);

    expectError(await uploadFile(manager, PDF_BYTES.slice(0, 20)), 409, 'fileConflict');
    expect(await downloadFile()).toEqual(PDF_BYTES);
  });

  it.each(['<html>%PDF-', ''])('refuses the content "%s"', async (text) => {
    expectError(await uploadFile(manager, Uint8Array.from(Buffer.from(text))), 415, 'notPdf');
  });

  it('refuses an upload by a member', async () => {
    expectError(await uploadFile(member, PDF_BYTES), 403, 'forbidden');
  });

  it('answers 404 before the upload', async () => {
    expectError(await member.http.get(path), 404, 'notFound');
  });
}
