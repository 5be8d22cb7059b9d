import type { EntryType } from '@tankside/domain/model';

import * as schema from './schema';

/** Each table has a column per field of its model, plus `labId` and `sequence`. */
export const entryTables = {
  lab: schema.labs,
  user: schema.users,
  room: schema.rooms,
  waterSystem: schema.waterSystems,
  paramRange: schema.paramRanges,
  rack: schema.racks,
  strain: schema.strains,
  protocol: schema.protocols,
  stock: schema.stocks,
  tank: schema.tanks,
  tankAssignment: schema.tankAssignments,
  bioTool: schema.bioTools,
  experiment: schema.experiments,
  cross: schema.crosses,
  transfer: schema.transfers,
  healthEvent: schema.healthEvents,
  countEvent: schema.countEvents,
  waterReading: schema.waterReadings,
  roundEvent: schema.roundEvents,
  transferEvent: schema.transferEvents,
  voidEvent: schema.voidEvents,
} satisfies Record<EntryType, unknown>;

export type EntryTable<Type extends EntryType> = (typeof entryTables)[Type];
