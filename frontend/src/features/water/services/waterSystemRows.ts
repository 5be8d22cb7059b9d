import { listRacks } from '@tankside/domain/facility';
import type { Rack, WaterSystem } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';
import { listWaterSystemRacks, listWaterSystems } from '@tankside/domain/water';

export type WaterSystemRow = { key: string; isLastOfGroup: boolean } & (
  | { kind: 'heading'; system: WaterSystem | undefined; rackCount: number }
  | { kind: 'rack'; rack: Rack }
);

/** `system` is undefined for the racks with their own water. */
function listGroupRows(system: WaterSystem | undefined, racks: readonly Rack[]): WaterSystemRow[] {
  const rackCount = racks.length;
  return [
    {
      kind: 'heading',
      key: system?.id ?? 'separate',
      system,
      rackCount,
      isLastOfGroup: rackCount === 0,
    },
    ...racks.map((rack): WaterSystemRow => ({
      kind: 'rack',
      key: rack.id,
      rack,
      isLastOfGroup: rack === racks.at(-1),
    })),
  ];
}

/** Flattens the systems and their racks for a virtualized list. Racks without a system come last. */
export function listWaterSystemRows(state: LabState): WaterSystemRow[] {
  const separateRacks = listRacks(state).filter((rack) => rack.waterSystemId === null);
  return [
    ...listWaterSystems(state).flatMap((system) =>
      listGroupRows(system, listWaterSystemRacks(state, system.id)),
    ),
    ...(separateRacks.length > 0 ? listGroupRows(undefined, separateRacks) : []),
  ];
}
