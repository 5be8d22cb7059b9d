import type { Lab } from '../model';
import { getLifeStage } from './lifeStage';

export const IDEAL_ADULTS_PER_LITRE = 5;

export type DensityLevel = 'notAdult' | 'ideal' | 'high' | 'overstocked';

/** Classifies `fishPerLitre`. The limits apply only to adults. */
export function getDensityLevel(
  lab: Pick<Lab, 'maxAdultsPerLitre'>,
  fishPerLitre: number,
  ageDays: number,
): DensityLevel {
  if (getLifeStage(ageDays) !== 'adult') return 'notAdult';
  // Rounded, so that a floating-point error cannot put a tank at the limit above it.
  const density = Math.round(fishPerLitre * 1_000) / 1_000;
  if (density > lab.maxAdultsPerLitre) return 'overstocked';
  return density > IDEAL_ADULTS_PER_LITRE ? 'high' : 'ideal';
}

export function isPastRetirementAge(
  lab: Pick<Lab, 'stockRetirementAgeDays'>,
  ageDays: number,
): boolean {
  return ageDays > lab.stockRetirementAgeDays;
}
