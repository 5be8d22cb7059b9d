export const LIFE_STAGES = ['embryo', 'larva', 'juvenile', 'adult'] as const;
export type LifeStage = (typeof LIFE_STAGES)[number];

/** Classifies `ageDays` by the ZFIN stage boundaries. */
export function getLifeStage(ageDays: number): LifeStage {
  if (ageDays >= 90) return 'adult';
  if (ageDays >= 30) return 'juvenile';
  if (ageDays >= 3) return 'larva';
  return 'embryo';
}
