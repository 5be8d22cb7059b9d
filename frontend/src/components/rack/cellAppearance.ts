import { countDaysBetween } from '@tankside/domain/dates';
import { formatPosition } from '@tankside/domain/facility';
import type { Tank } from '@tankside/domain/model';
import { getShortStrainName } from '@tankside/domain/strains';
import type { RackSlot } from '@tankside/domain/tanks';

import { categoryTones, tones, type Tone } from '@/theme';
import { formatFishCount, formatNumber } from '@/utils';

/** Flat, so that a cell re-renders only when what it shows has changed. */
export interface CellAppearance {
  accessibilityLabel: string;
  /** Undefined for a free slot. */
  tone?: Tone;
  title?: string;
  figure?: string;
  caption?: string;
  isQuarantined?: boolean;
  hasSickness?: boolean;
  isSelected?: boolean;
  isDimmed?: boolean;
  /** Marks an empty tank or a free slot that a picker accepts. */
  isAvailable?: boolean;
}

export const TANK_STATE_TONES: Record<Tank['state'], Tone> = {
  active: categoryTones.green,
  quarantine: categoryTones.amber,
  empty: tones.neutral,
  retired: tones.neutral,
};

/** Returns how `slot` looks when the rack is coloured by state. */
export function getCellAppearance(
  { position, tank, contents }: RackSlot,
  today: string,
): CellAppearance {
  const positionText = formatPosition(position);
  if (!tank) return { accessibilityLabel: `Empty slot ${positionText}` };

  const isQuarantined = tank.state === 'quarantine';
  const name = isQuarantined ? `Tank ${positionText}, in quarantine` : `Tank ${positionText}`;
  const tone = TANK_STATE_TONES[tank.state];
  if (!contents)
    return { accessibilityLabel: `${name}, empty`, tone, isQuarantined, title: 'Empty' };

  const { assignment, stock, strain } = contents;
  return {
    accessibilityLabel: `${name}, ${strain.name}, ${formatFishCount(assignment.count)}`,
    tone,
    isQuarantined,
    // A zero-width space lets a construct wrap after its promoter.
    title: getShortStrainName(strain.name).replaceAll(':', ':\u200b'),
    figure: formatNumber(assignment.count),
    caption: `${countDaysBetween(stock.birthDate, today)} d`,
  };
}
