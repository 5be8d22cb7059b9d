import { doSexCountsExceedCount, type FishGroup } from '@tankside/domain/counts';
import { formatPosition, getQualifiedRackName } from '@tankside/domain/facility';
import { isTankPositioned, type SlotPosition } from '@tankside/domain/integrity';
import type { BioTool, Cross, DeathCause, Protocol, Role, Tank } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';
import type { LifeStage } from '@tankside/domain/stocks';
import type { TankTarget } from '@tankside/domain/tanks';

import { joinDetails } from '@/utils';

export const LIFE_STAGE_LABELS: Record<LifeStage, string> = {
  embryo: 'Embryo',
  larva: 'Larva',
  juvenile: 'Juvenile',
  adult: 'Adult',
};

export const DEATH_CAUSE_LABELS: Record<DeathCause, string> = {
  foundDead: 'Found dead',
  euthanized: 'Euthanized',
  missing: 'Missing',
};

export const PROTOCOL_KIND_LABELS: Record<Protocol['kind'], string> = {
  animalProtocol: 'Animal protocol',
  procedure: 'Procedure',
  SOP: 'SOP',
};

export const BIO_TOOL_KIND_LABELS: Record<BioTool['kind'], string> = {
  BAC: 'BAC',
  plasmid: 'Plasmid',
  antibody: 'Antibody',
  other: 'Other',
};

export const CROSS_OUTCOME_LABELS: Record<Cross['outcome'], string> = {
  eggs: 'Eggs',
  noEggs: 'No eggs',
  pending: 'Waiting',
};

export const ROLE_LABELS: Record<Role, string> = {
  member: 'Member',
  manager: 'Manager',
  admin: 'Admin',
};

/** Returns `Tank B4`, or `Tank T-0214` for a tank without a position. */
export function formatTankName(tank: Tank): string {
  if (isTankPositioned(tank)) return `Tank ${formatPosition(tank)}`;
  return tank.labelCode === null ? 'Unlabelled tank' : `Tank ${tank.labelCode}`;
}

/** Returns `Rack A · B4`. */
export function formatSlotLocation(state: LabState, position: SlotPosition): string {
  const rack = state.rack.get(position.rackId);
  return joinDetails(rack && getQualifiedRackName(state, rack), formatPosition(position));
}

/** Returns `Rack A · B4`, the name of a tank without a position, or `No tank` for a null `tankId`. */
export function formatTankLocation(state: LabState, tankId: string | null): string {
  const tank = state.tank.get(tankId);
  if (!tank) return 'No tank';
  return isTankPositioned(tank) ? formatSlotLocation(state, tank) : formatTankName(tank);
}

export function formatTankTarget(state: LabState, target: TankTarget): string {
  if ('tankId' in target) return formatTankLocation(state, target.tankId);
  return `${formatSlotLocation(state, target.position)} (new tank)`;
}

/** Returns `10 ♀ · 8 ♂`, marked as approximate once the sum exceeds the count; '' if unknown. */
export function formatSexCounts(group: FishGroup): string {
  const { femaleCount, maleCount } = group;
  // The variation selector keeps the signs from being drawn as emoji.
  const text = joinDetails(
    femaleCount !== null && `${femaleCount} ♀\ufe0e`,
    maleCount !== null && `${maleCount} ♂\ufe0e`,
  );
  return doSexCountsExceedCount(group) ? `About ${text}` : text;
}
