import { getLifeStage } from '..';

it.each([
  [2, 'embryo'],
  [3, 'larva'],
  [29, 'larva'],
  [30, 'juvenile'],
  [89, 'juvenile'],
  [90, 'adult'],
])('classifies %i days as %s', (ageDays, expected) => {
  expect(getLifeStage(ageDays)).toBe(expected);
});
