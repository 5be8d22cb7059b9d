import { countDaysBetween } from '@tankside/domain/dates';
import { sortByText } from '@tankside/domain/search';
import type { Lab } from '@tankside/domain/model';
import {
  getDensityLevel,
  getLifeStage,
  isPastRetirementAge,
  IDEAL_ADULTS_PER_LITRE,
  type DensityLevel,
} from '@tankside/domain/stocks';
import type { RackSlot, TankContents } from '@tankside/domain/tanks';

import { TANK_STATE_TONES, type CellAppearance } from '@/components/rack';
import { categoryTones, type Tone } from '@/theme';
import { formatNumber, getInitials } from '@/utils';

export const COLORING_LABELS = { state: 'State', age: 'Age', owner: 'Owner', density: 'Density' };
export type ColoringMode = keyof typeof COLORING_LABELS;

interface Category {
  label: string;
  tone: Tone;
}

interface RackColoring {
  categories: Category[];
  /** Returns what replaces the default look of a tank with fish. The caption repeats the colour. */
  getOverrides: (
    contents: TankContents,
    volumeL: number,
  ) => Pick<CellAppearance, 'tone' | 'caption'>;
}

const STATE_COLORING: RackColoring = {
  categories: [
    { label: 'Active', tone: TANK_STATE_TONES.active },
    { label: 'Quarantine', tone: TANK_STATE_TONES.quarantine },
    { label: 'Empty', tone: TANK_STATE_TONES.empty },
  ],
  getOverrides: () => ({}),
};

function createAgeColoring(lab: Lab, today: string): RackColoring {
  const young = { label: 'Larva', tone: categoryTones.violet };
  const stages = {
    embryo: young,
    larva: young,
    juvenile: { label: 'Juvenile', tone: categoryTones.blue },
    adult: { label: 'Adult', tone: categoryTones.green },
  };
  const old = { label: `Over ${lab.stockRetirementAgeDays} d`, tone: categoryTones.rose };
  return {
    categories: [young, stages.juvenile, stages.adult, old],
    getOverrides({ stock }) {
      const ageDays = countDaysBetween(stock.birthDate, today);
      return {
        tone: isPastRetirementAge(lab, ageDays) ? old.tone : stages[getLifeStage(ageDays)].tone,
      };
    },
  };
}

function createOwnerColoring(slots: readonly RackSlot[]): RackColoring {
  const palette = Object.values(categoryTones);
  const owners = [...new Set(slots.flatMap((slot) => slot.contents?.owner ?? []))];
  const categoriesByOwnerId = new Map(
    sortByText(owners, (owner) => owner.displayName).map((owner, index) => [
      owner.id,
      { label: owner.displayName, tone: palette[index] ?? categoryTones.slate },
    ]),
  );
  return {
    categories: [...categoriesByOwnerId.values()],
    getOverrides: ({ owner }) => ({
      tone: categoriesByOwnerId.get(owner.id)?.tone,
      caption: getInitials(owner.displayName),
    }),
  };
}

function createDensityColoring(lab: Lab, today: string): RackColoring {
  const levels: Record<DensityLevel, Category> = {
    ideal: { label: `Up to ${IDEAL_ADULTS_PER_LITRE}/L`, tone: categoryTones.green },
    high: { label: `Up to ${lab.maxAdultsPerLitre}/L`, tone: categoryTones.amber },
    overstocked: { label: 'Overstocked', tone: categoryTones.rose },
    notAdult: { label: 'Not adult', tone: categoryTones.blue },
  };
  return {
    categories: Object.values(levels),
    getOverrides({ assignment, stock }, volumeL) {
      const fishPerLitre = assignment.count / volumeL;
      const level = getDensityLevel(lab, fishPerLitre, countDaysBetween(stock.birthDate, today));
      return {
        tone: levels[level].tone,
        caption: `${formatNumber(Math.round(fishPerLitre * 10) / 10)}/L`,
      };
    },
  };
}

export function createRackColoring(
  mode: ColoringMode,
  slots: readonly RackSlot[],
  lab: Lab,
  today: string,
): RackColoring {
  switch (mode) {
    case 'state':
      return STATE_COLORING;
    case 'age':
      return createAgeColoring(lab, today);
    case 'owner':
      return createOwnerColoring(slots);
    case 'density':
      return createDensityColoring(lab, today);
  }
}
