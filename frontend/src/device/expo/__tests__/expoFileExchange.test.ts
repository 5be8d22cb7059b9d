import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { expoFileExchange } from '../expoFileExchange';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('pickFile', () => {
  function pickCachedFile(content) {
    const cachedFile = new File(Paths.cache, 'copy.csv');
    cachedFile.write(content);
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ name: 'stocks.csv', uri: cachedFile.uri }],
    });
    return expoFileExchange.pickFile(['text/csv']);
  }

  it('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await expoFileExchange.pickFile(['text/csv'])).toBeNull();
  });

  it('reports the original name, and the size even if the provider does not', async () => {
    expect(await pickCachedFile('a,b')).toMatchObject({ name: 'stocks.csv', byteCount: 3 });
  });

  it('reads the bytes of the picked file', async () => {
    const pickedFile = await pickCachedFile(Uint8Array.of(255, 0));

    expect(await pickedFile.readBytes()).toEqual(Uint8Array.of(255, 0));
  });
});

describe('shareFile', () => {
  async function shareReport(overrides) {
    const report = { name: 'report.csv', mimeType: 'text/csv', content: 'a,b', ...overrides };
    await expoFileExchange.shareFile(report);
    const [uri, options] = shareAsync.mock.lastCall;
    return { file: new File(uri), options };
  }

  it('writes text as UTF-8', async () => {
    const { file } = await shareReport({ content: 'β' });

    expect([...(await file.bytes())]).toEqual([0xce, 0xb2]);
  });

  it('replaces an earlier export of the same name', async () => {
    await shareReport({ content: 'first export' });

    const { file } = await shareReport({ content: 'second' });

    expect(await file.text()).toBe('second');
  });

  it('replaces reserved characters in the name', async () => {
    const { file } = await shareReport({ name: 'Tg(fli1:EGFP) AB/TL [2].csv' });

    expect(file.name).toBe('Tg(fli1-EGFP) AB-TL -2-.csv');
  });

  it('passes the MIME type', async () => {
    const { options } = await shareReport({ mimeType: 'application/pdf' });

    expect(options.mimeType).toBe('application/pdf');
  });

  it('anchors the popover at the trailing end of the header', async () => {
    const { options } = await shareReport();

    expect(options.anchor).toEqual({ x: 326, y: 64 });
  });
});
