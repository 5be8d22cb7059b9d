import { getBirthDateRange, getLifeStage, LIFE_STAGES } from '..';
import { addCalendarDays } from '../../dates';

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

it.each([0, 2, 3, 29, 30, 89, 90])(
  'puts a fish of %i days in the birth date range of its stage only',
  (ageDays) => {
    const today = '2027-01-08';
    const birthDate = addCalendarDays(today, -ageDays);

    const lifeStages = LIFE_STAGES.filter((lifeStage) => {
      const { from, to } = getBirthDateRange(lifeStage, today);
      return birthDate >= from && birthDate <= to;
    });

    expect(lifeStages).toEqual([getLifeStage(ageDays)]);
  },
);
