import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import {
  defineEntryKeys,
  defineReferences,
  eventColumns,
  isoTimestamp,
  voidableEventColumns,
} from './columns';
import { users } from './labTables';
import { racks, stocks, tanks, transfers, waterSystems } from './recordTables';

const stockEventColumns = {
  ...voidableEventColumns,
  stockId: uuid().notNull(),
  tankId: uuid(),
  arrivalIndex: integer().notNull(),
  kind: text().notNull(),
};

const voidableEventReferences = { userId: users, voidedBy: users };
const stockEventReferences = { ...voidableEventReferences, stockId: stocks, tankId: tanks };

export const healthEvents = pgTable(
  'health_events',
  {
    ...stockEventColumns,
    count: integer().notNull(),
    sign: text().notNull(),
    cause: text(),
    /** A copy of `tanks.rack_id`, whose foreign key has already checked it. */
    rackId: uuid(),
  },
  (table) => [
    ...defineEntryKeys(table),
    ...defineReferences(table, stockEventReferences),
    index().on(table.labId, table.stockId),
    index().on(table.labId, table.at),
  ],
);

export const countEvents = pgTable(
  'count_events',
  {
    ...stockEventColumns,
    count: integer(),
    femaleCount: integer(),
    maleCount: integer(),
    targetTankId: uuid(),
    targetStockId: uuid(),
    transferId: uuid(),
    recountDifference: integer().notNull(),
  },
  (table) => [
    ...defineEntryKeys(table),
    ...defineReferences(table, {
      ...stockEventReferences,
      targetTankId: tanks,
      targetStockId: stocks,
      transferId: transfers,
    }),
    index().on(table.labId, table.stockId),
    index().on(table.labId, table.at),
  ],
);

export const waterReadings = pgTable(
  'water_readings',
  {
    ...voidableEventColumns,
    rackId: uuid(),
    waterSystemId: uuid(),
    param: text().notNull(),
    value: doublePrecision().notNull(),
    enteredAt: isoTimestamp().notNull(),
  },
  (table) => [
    ...defineEntryKeys(table),
    ...defineReferences(table, {
      ...voidableEventReferences,
      rackId: racks,
      waterSystemId: waterSystems,
    }),
  ],
);

export const roundEvents = pgTable(
  'round_events',
  { ...voidableEventColumns, rackId: uuid().notNull(), isFed: boolean().notNull() },
  (table) => [
    ...defineEntryKeys(table),
    ...defineReferences(table, { ...voidableEventReferences, rackId: racks }),
  ],
);

export const transferEvents = pgTable(
  'transfer_events',
  { ...eventColumns, transferId: uuid().notNull(), kind: text().notNull() },
  (table) => [
    ...defineEntryKeys(table),
    ...defineReferences(table, { userId: users, transferId: transfers }),
  ],
);

export const voidEvents = pgTable(
  'void_events',
  {
    ...eventColumns,
    eventType: text().notNull(),
    eventId: uuid().notNull(),
    eventAt: isoTimestamp().notNull(),
    stockId: uuid(),
  },
  (table) => [
    ...defineEntryKeys(table),
    ...defineReferences(table, { userId: users, stockId: stocks }),
  ],
);
