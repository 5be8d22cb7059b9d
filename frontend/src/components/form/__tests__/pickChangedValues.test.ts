import { pickChangedValues } from '../pickChangedValues';

it('returns only the values that differ from the initial record', () => {
  const initialRecord = { id: '1', name: 'nacre', alleles: ['w2'] };
  expect(pickChangedValues(initialRecord, { name: 'Nacre', alleles: ['w2'] })).toStrictEqual({
    name: 'Nacre',
  });
});
