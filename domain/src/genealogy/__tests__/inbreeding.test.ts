import fc from 'fast-check';

import { estimateInbreeding } from '..';
import { createInbredLine, createPedigreeFromOffsets } from './TestPedigree';

async function getCoefficient({ state }, femaleId, maleId = femaleId) {
  return (await estimateInbreeding(state, femaleId, maleId)).coefficient;
}

it('reproduces the full-sibling series', async () => {
  const line = createInbredLine(5);

  const coefficients = await Promise.all(
    ['F1', 'F2', 'F3', 'F4', 'F5'].map((id) => getCoefficient(line, id)),
  );

  expect(coefficients).toEqual([0.25, 0.375, 0.5, 0.59375, 0.671875]);
});

it('gives 0.0625 for first cousins', async () => {
  const pedigree = createInbredLine(1)
    .addStock('C')
    .addStock('D')
    .addStock('cousin1', 'F1', 'C')
    .addStock('cousin2', 'D', 'F1');

  expect(await getCoefficient(pedigree, 'cousin1', 'cousin2')).toBe(0.0625);
});

it('gives 0 for unrelated parents whose own parents are known', async () => {
  const { state } = createInbredLine(1).addStock('C').addStock('D').addStock('other', 'C', 'D');

  expect(await estimateInbreeding(state, 'F1', 'other')).toEqual({
    coefficient: 0,
    generationCount: 2,
  });
});

it.each([
  ['two founders', 'A', 'B'],
  ['an incross of a founder', 'A', 'A'],
  ['one unknown parent', 'F1', null],
  ['two unknown parents', null, null],
])('reports an incomplete pedigree for %s', async (_name, femaleId, maleId) => {
  expect(await getCoefficient(createInbredLine(1), femaleId, maleId)).toBeNull();
});

it('reports a coefficient above 0 although a grandparent is unknown', async () => {
  const pedigree = createInbredLine(1).addStock('halfKnown', 'F1', null);

  expect(await getCoefficient(pedigree, 'halfKnown', 'F1')).toBe(0.125);
});

it('treats a distributed stock as the same group as its source', async () => {
  const pedigree = createInbredLine(2)
    .addDistributedStock('part', 'F2')
    .addDistributedStock('subpart', 'part');

  expect(await getCoefficient(pedigree, 'subpart', 'F2')).toBe(0.375);
});

it('follows the full-sibling recurrence through 60 generations', async () => {
  const series = [0, 0];
  while (series.length < 62) series.push((1 + 2 * series.at(-1) + series.at(-2)) / 4);

  expect(await getCoefficient(createInbredLine(60), 'F60')).toBeCloseTo(series.at(-1), 12);
});

it('stops when its checkpoint rejects', async () => {
  const checkpoint = () => Promise.reject(new Error('aborted'));

  const estimate = estimateInbreeding(createInbredLine(3).state, 'F3', 'F3', checkpoint);

  await expect(estimate).rejects.toThrow('aborted');
});

it('agrees with the recursive definition on arbitrary pedigrees', async () => {
  const offset = fc.nat(4);
  const parentOffsets = fc.array(fc.tuple(offset, offset), { minLength: 10, maxLength: 10 });
  await fc.assert(
    fc.asyncProperty(parentOffsets, async (offsets) => {
      const pedigree = createPedigreeFromOffsets(offsets);

      expect((await getCoefficient(pedigree, 'S8', 'S9')) ?? 0).toBeCloseTo(
        computeKinship(pedigree.state.stock, 'S8', 'S9'),
        12,
      );
    }),
  );
});

/** An ID must sort after the IDs of its ancestors. */
function computeKinship(stocks, firstId, secondId) {
  if (!firstId || !secondId) return 0;
  if (firstId < secondId) return computeKinship(stocks, secondId, firstId);
  const { femaleParentId, maleParentId } = stocks.get(firstId);
  if (firstId !== secondId)
    return (
      (computeKinship(stocks, femaleParentId, secondId) +
        computeKinship(stocks, maleParentId, secondId)) /
      2
    );
  if (!femaleParentId && !maleParentId) return 0;
  const computeF = (id) =>
    computeKinship(stocks, stocks.get(id)?.femaleParentId, stocks.get(id)?.maleParentId);
  return (2 + computeF(femaleParentId) + computeF(maleParentId)) / 8 + computeF(firstId) / 2;
}
