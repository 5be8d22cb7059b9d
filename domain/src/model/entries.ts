import type { z } from 'zod';

import { protocolSchema, transferEventSchema, transferSchema } from './complianceSchemas';
import { rackSchema, roomSchema, roundEventSchema, tankSchema } from './facilitySchemas';
import { labSchema, userSchema } from './labSchemas';
import { bioToolSchema, crossSchema, experimentSchema } from './researchSchemas';
import { countEventSchema, healthEventSchema } from './stockEventSchemas';
import { stockSchema, strainSchema, tankAssignmentSchema } from './stockSchemas';
import { voidEventSchema } from './voidEventSchema';
import { paramRangeSchema, waterReadingSchema, waterSystemSchema } from './waterSchemas';

/** Editable rows. A type references only itself and the types listed before it. */
export const recordSchemas = {
  lab: labSchema,
  user: userSchema,
  room: roomSchema,
  waterSystem: waterSystemSchema,
  paramRange: paramRangeSchema,
  rack: rackSchema,
  strain: strainSchema,
  protocol: protocolSchema,
  stock: stockSchema,
  tank: tankSchema,
  tankAssignment: tankAssignmentSchema,
  bioTool: bioToolSchema,
  experiment: experimentSchema,
  cross: crossSchema,
  transfer: transferSchema,
};

/** Append-only rows. */
export const eventSchemas = {
  healthEvent: healthEventSchema,
  countEvent: countEventSchema,
  waterReading: waterReadingSchema,
  roundEvent: roundEventSchema,
  transferEvent: transferEventSchema,
  voidEvent: voidEventSchema,
};

type RowSchemas = typeof recordSchemas & typeof eventSchemas;

export type RecordType = keyof typeof recordSchemas;
export type EventType = keyof typeof eventSchemas;
export type EntryType = RecordType | EventType;

export const RECORD_TYPES = Object.keys(recordSchemas) as RecordType[];
export const EVENT_TYPES = Object.keys(eventSchemas) as EventType[];
export const ENTRY_TYPES: EntryType[] = [...RECORD_TYPES, ...EVENT_TYPES];

export type RowByType = { [Type in EntryType]: z.output<RowSchemas[Type]> };

/** Rows before parsing: fields that have a default are optional. */
export type RowInputByType = { [Type in EntryType]: z.input<RowSchemas[Type]> };

/** A row with its type, as it is stored and synced. */
export type Entry<Types extends EntryType = EntryType> = {
  [Type in Types]: { type: Type; data: RowByType[Type] };
}[Types];

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(recordSchemas, type);
}

export function isEventType(type: string): type is EventType {
  return Object.hasOwn(eventSchemas, type);
}

export function isEventEntry(entry: Entry): entry is Entry<EventType> {
  return isEventType(entry.type);
}
