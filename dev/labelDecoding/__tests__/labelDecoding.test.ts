import { readFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';
import { findTankByLabel } from '@tankside/domain/integrity';
import { LABEL_FORMAT_IDS, LABEL_FORMATS, planLabels } from '@tankside/domain/labels';
import { TestLab } from '@tankside/domain/testing';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { createLabelDocument } from '@/features/labels/services/createLabelDocument';

const DECODER_FORMATS = { qr: 'QRCode', code128: 'Code128' };
const PRINTER_DPI = 300;

beforeAll(async () => {
  const wasmBinary = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  await prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
});

/** Rasterizes the first page as a printer would, and returns the text of its barcode. */
async function decodeFirstPage({ html, pageWidth }, barcodeKind) {
  const { pixels, width, height } = new Resvg(html.match(/<svg.*?<\/svg>/)[0], {
    background: 'white',
    dpi: 72,
    fitTo: { mode: 'width', value: Math.round((pageWidth / 72) * PRINTER_DPI) },
  }).render();
  const [barcode] = await readBarcodes(
    { data: pixels, width, height },
    { formats: [DECODER_FORMATS[barcodeKind]], maxNumberOfSymbols: 1 },
  );
  return barcode.text;
}

describe.each(LABEL_FORMAT_IDS)('%s', (formatId) => {
  it.each([
    ['qr', 'T-K7M2XP'],
    ['qr', 'Bäck β 007'],
    ['code128', 'T-K7M2XP'],
    ['code128', 'Rack b/0012345'],
  ])('finds the tank by the decoded %s of %s', async (barcodeKind, labelCode) => {
    const lab = new TestLab();
    const { tank } = lab.addStockedTank({ tank: { labelCode } });
    const design = { format: LABEL_FORMATS[formatId], barcodeKind };
    const { labels } = planLabels(lab.state, [tank.id], design);
    const document = await createLabelDocument(lab.state, labels, design, 0);

    const decodedText = await decodeFirstPage(document, barcodeKind);

    expect(findTankByLabel(lab.state, decodedText)).toEqual(tank);
  });
});
