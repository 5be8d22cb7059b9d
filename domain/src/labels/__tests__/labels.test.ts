import fc from 'fast-check';

import {
  BARCODE_KINDS,
  findLabelError,
  LABEL_FORMAT_IDS,
  LABEL_FORMATS,
  layoutLabel,
  planLabels,
  renderLabel,
  renderLabelDocument,
} from '..';
import { putRows } from '../../state';
import { TestLab } from '../../testing';

const CONTENT = {
  code: 'T-K7M2XP',
  strain: 'casper',
  stock: 'Stock 260608-K7M',
  birthDate: 'Born 28 May 2026',
  owner: 'Researcher One',
};
const LONG_STRAIN_NAME = 'Tg(abc1:Gal4-VP16)xy101;Tg(UAS:NTR-mCherry)xy202;Tg(def2:GCaMP6s)xy303';
const SHEET_DESIGN = { format: LABEL_FORMATS.avery5160, barcodeKind: 'qr' };

function listLabelOrigins({ html }) {
  const pages = html.split('<section>').slice(1);
  return pages.map((page) => [...page.matchAll(/translate\((.*?)\)/g)].map((match) => match[1]));
}

describe.each(LABEL_FORMAT_IDS)('%s', (formatId) => {
  describe.each(BARCODE_KINDS)('%s', (barcodeKind) => {
    const design = { format: LABEL_FORMATS[formatId], barcodeKind };
    const [minModuleWidth, quietZoneModuleCount] = barcodeKind === 'qr' ? [0.5, 4] : [0.25, 10];
    const longestCode = Array.from({ length: 40 }, (_, index) => 'x'.repeat(40 - index)).find(
      (code) => !findLabelError(code, design),
    );

    it('keeps the minimum module width for the longest accepted code', () => {
      const { barcode } = layoutLabel({ ...CONTENT, code: longestCode }, design);

      expect(barcode.moduleWidth).toBeGreaterThanOrEqual(minModuleWidth);
    });

    it('accepts exactly the codes whose symbol has the minimum module width', () => {
      const codeArbitrary = fc.stringMatching(/^(T-|[0-9]{1,8}|[A-Z]{1,8}|[a-z]{1,8}){1,16}$/, {
        size: 'max',
      });

      fc.assert(
        fc.property(codeArbitrary, (code) => {
          const { moduleWidth } = layoutLabel({ ...CONTENT, code }, design).barcode;
          expect(findLabelError(code, design)).toBe(
            moduleWidth < minModuleWidth ? 'codeTooLong' : undefined,
          );
        }),
      );
    });

    it('keeps the quiet zone 2 mm inside the edge', () => {
      const { barcode } = layoutLabel({ ...CONTENT, code: longestCode }, design);

      expect(barcode.x - quietZoneModuleCount * barcode.moduleWidth).toBeGreaterThanOrEqual(2);
    });

    it('prints every text in full with a 70-character strain name', () => {
      const content = { ...CONTENT, code: longestCode, strain: LONG_STRAIN_NAME };

      const { texts } = layoutLabel(content, design);

      expect(texts.map(({ text }) => text).join('')).toBe(Object.values(content).join(''));
    });
  });
});

it('ends a strain name that cannot fit with an ellipsis', () => {
  const { texts } = layoutLabel({ ...CONTENT, strain: 'W'.repeat(200) }, SHEET_DESIGN);

  expect(texts.filter(({ text }) => text.startsWith('W')).at(-1).text).toMatch(/W…$/);
});

it('shrinks a one-word strain name instead of breaking it', () => {
  const design = { format: LABEL_FORMATS.averyL7160, barcodeKind: 'qr' };

  const { texts } = layoutLabel({ ...CONTENT, strain: 'gSAGFFABC123D' }, design);

  expect(texts.map(({ text }) => text)).toContain('gSAGFFABC123D');
});

describe('planLabels', () => {
  it('lists the labels in the order of tankIds', () => {
    const lab = new TestLab();
    const [firstTank, secondTank] = [lab.addTank(), lab.addTank()];

    expect(planLabels(lab.state, [secondTank.id, firstTank.id], SHEET_DESIGN).labels).toEqual([
      { tankId: secondTank.id, code: 'T-0002' },
      { tankId: firstTank.id, code: 'T-0001' },
    ]);
  });

  it.each([
    ['Bäck-1', 'codeNotEncodable'],
    ['QUARANTINE-ROOM-RACK-TANK-A', 'codeTooLong'],
  ])('skips %s as Code128 with %s', (labelCode, errorCode) => {
    const lab = new TestLab();
    const tank = lab.addTank({ labelCode });

    const plan = planLabels(lab.state, [tank.id], { ...SHEET_DESIGN, barcodeKind: 'code128' });

    expect(plan).toMatchObject({ labels: [], skippedTanks: { [errorCode]: [tank] } });
  });

  it('skips a tank without a label code', () => {
    const lab = new TestLab();
    const tank = { ...lab.addTank(), labelCode: null };

    const plan = planLabels(putRows(lab.state, 'tank', [tank]), [tank.id], SHEET_DESIGN);

    expect(plan).toMatchObject({ labels: [], skippedTanks: { codeMissing: [tank] } });
  });
});

describe('renderLabelDocument', () => {
  function renderLabels(labels, design, startIndex) {
    const renderedLabels = labels.map((content) => renderLabel(content, design));
    return renderLabelDocument(renderedLabels, design.format, startIndex);
  }

  it('starts at startIndex and continues at the top of the next sheet', () => {
    const document = renderLabels([CONTENT, CONTENT, CONTENT], SHEET_DESIGN, 28);

    expect(listLabelOrigins(document)).toEqual([['74.61 241.30', '144.46 241.30'], ['4.76 12.70']]);
  });

  it('puts each roll label on its own page', () => {
    const design = { format: LABEL_FORMATS.dymo30252, barcodeKind: 'qr' };

    const document = renderLabels([CONTENT, CONTENT], design, 0);

    expect(listLabelOrigins(document)).toEqual([['0.00 0.00'], ['0.00 0.00']]);
  });

  it('keeps markup in a strain name as text', () => {
    const { html } = renderLabels([{ ...CONTENT, strain: '<b>' }], SHEET_DESIGN, 0);

    expect(html).toContain('>&lt;b&gt;</text>');
  });
});
