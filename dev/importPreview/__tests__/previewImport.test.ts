import { previewImport } from '../previewImport';

const previewText = (text) => previewImport(Buffer.from(text), '2027-01-08');

it('lists the rows and the errors', async () => {
  const preview = await previewText(
    'Tank,Strain,Born,Fish,Status\nK1,AB,2026-03-14,5,Dead\nK2,,2026-03-14,5,',
  );

  expect(preview).toEqual({
    rows: [
      { labelCode: 'K1', strainName: 'AB', birthDate: '2026-03-14', fishCount: 5, isLive: false },
    ],
    errors: [{ lineNumber: 3, message: 'Strain is missing.' }],
    ambiguities: [],
  });
});

it('reads no row while the date order is open', async () => {
  expect(await previewText('Strain,Born,Fish\nAB,01/02/2026,5')).toEqual({
    rows: [],
    errors: [],
    ambiguities: [{ lineNumber: 2, message: expect.stringContaining('“01/02/2026”') }],
  });
});

it('names a missing column', async () => {
  expect((await previewText('Strain,Fish\nAB,5')).errors).toEqual([
    { lineNumber: null, message: 'No column holds the birth date.' },
  ]);
});
