import { addCalendarDays, type DateRange } from '../dates';

export const LIFE_STAGES = ['embryo', 'larva', 'juvenile', 'adult'] as const;
export type LifeStage = (typeof LIFE_STAGES)[number];

/** The ZFIN stage boundaries. */
const MIN_AGE_DAYS = { larva: 3, juvenile: 30, adult: 90 };

const ALL_DATES: DateRange = { from: '0000-01-01', to: '9999-12-31' };

export function getLifeStage(ageDays: number): LifeStage {
  if (ageDays >= MIN_AGE_DAYS.adult) return 'adult';
  if (ageDays >= MIN_AGE_DAYS.juvenile) return 'juvenile';
  if (ageDays >= MIN_AGE_DAYS.larva) return 'larva';
  return 'embryo';
}

/** Returns the birth dates of the fish that are in `lifeStage` on `today`. */
export function getBirthDateRange(lifeStage: LifeStage, today: string): DateRange {
  const getBirthDate = (ageDays: number) => addCalendarDays(today, -ageDays);
  const { larva, juvenile, adult } = MIN_AGE_DAYS;
  return {
    embryo: { ...ALL_DATES, from: getBirthDate(larva - 1) },
    larva: { from: getBirthDate(juvenile - 1), to: getBirthDate(larva) },
    juvenile: { from: getBirthDate(adult - 1), to: getBirthDate(juvenile) },
    adult: { ...ALL_DATES, to: getBirthDate(adult) },
  }[lifeStage];
}
