import { date, doublePrecision, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineEntryKeys, defineReferences, isoTimestamp, recordColumns } from './columns';
import { defineLabIdColumn, users } from './labTables';

export const rooms = pgTable(
  'rooms',
  {
    ...recordColumns,
    labId: defineLabIdColumn(),
    name: text().notNull(),
    gridX: integer().notNull(),
    gridY: integer().notNull(),
  },
  defineEntryKeys,
);

export const waterSystems = pgTable(
  'water_systems',
  { ...recordColumns, labId: defineLabIdColumn(), name: text().notNull() },
  defineEntryKeys,
);

export const paramRanges = pgTable(
  'param_ranges',
  {
    ...recordColumns,
    labId: defineLabIdColumn(),
    param: text().notNull(),
    min: doublePrecision().notNull(),
    max: doublePrecision().notNull(),
  },
  defineEntryKeys,
);

export const racks = pgTable(
  'racks',
  {
    ...recordColumns,
    roomId: uuid().notNull(),
    name: text().notNull(),
    template: text().notNull(),
    rows: integer().notNull(),
    cols: integer().notNull(),
    posX: integer().notNull(),
    posY: integer().notNull(),
    defaultVolumeL: doublePrecision().notNull(),
    waterSystemId: uuid(),
  },
  (table) => [
    ...defineEntryKeys(table),
    ...defineReferences(table, { roomId: rooms, waterSystemId: waterSystems }),
  ],
);

export const strains = pgTable(
  'strains',
  {
    ...recordColumns,
    name: text().notNull(),
    alleles: text().array().notNull(),
    aliases: text().array().notNull(),
    genotype: text().notNull(),
    description: text().notNull(),
    createdBy: uuid().notNull(),
  },
  (table) => [...defineEntryKeys(table), ...defineReferences(table, { createdBy: users })],
);

export const protocols = pgTable(
  'protocols',
  {
    ...recordColumns,
    labId: defineLabIdColumn(),
    title: text().notNull(),
    kind: text().notNull(),
    approvedFishLimit: integer(),
    validUntil: date(),
    body: text(),
    /** Not a foreign key: the file is uploaded separately, and can arrive later. */
    fileRef: uuid(),
    fileName: text().notNull(),
  },
  defineEntryKeys,
);

export const stocks = pgTable(
  'stocks',
  {
    ...recordColumns,
    code: text().notNull(),
    strainId: uuid().notNull(),
    ownerId: uuid().notNull(),
    birthDate: date().notNull(),
    femaleParentId: uuid(),
    maleParentId: uuid(),
    origin: text().notNull(),
    sourceStockId: uuid(),
    protocolId: uuid(),
    initialCount: integer().notNull(),
    genotype: text().notNull(),
    notes: text().notNull(),
    currentCount: integer().notNull(),
    unassignedCount: integer().notNull(),
    status: text().notNull(),
    eventCount: integer().notNull(),
    firstEventAt: isoTimestamp(),
    lastEventAt: isoTimestamp(),
  },
  (table) => [
    ...defineEntryKeys(table),
    ...defineReferences(table, {
      strainId: strains,
      ownerId: users,
      protocolId: protocols,
      femaleParentId: table,
      maleParentId: table,
      sourceStockId: table,
    }),
  ],
);

/** The `exclusion_constraints` migration keeps positions and labels unique. */
export const tanks = pgTable(
  'tanks',
  {
    ...recordColumns,
    rackId: uuid(),
    row: integer(),
    col: integer(),
    columnSpan: integer().notNull(),
    labelCode: text(),
    volumeL: doublePrecision().notNull(),
    state: text().notNull(),
    stockId: uuid(),
  },
  (table) => [
    ...defineEntryKeys(table),
    ...defineReferences(table, { rackId: racks, stockId: stocks }),
  ],
);

/** The `exclusion_constraints` migration allows one open assignment per tank. */
export const tankAssignments = pgTable(
  'tank_assignments',
  {
    ...recordColumns,
    stockId: uuid().notNull(),
    tankId: uuid().notNull(),
    count: integer().notNull(),
    femaleCount: integer(),
    maleCount: integer(),
    from: isoTimestamp().notNull(),
    to: isoTimestamp(),
  },
  (table) => [
    ...defineEntryKeys(table),
    ...defineReferences(table, { stockId: stocks, tankId: tanks }),
  ],
);

export const bioTools = pgTable(
  'bio_tools',
  {
    ...recordColumns,
    labId: defineLabIdColumn(),
    kind: text().notNull(),
    name: text().notNull(),
    location: text().notNull(),
    notes: text().notNull(),
    strainIds: uuid().array().notNull(),
  },
  defineEntryKeys,
);

export const experiments = pgTable(
  'experiments',
  {
    ...recordColumns,
    title: text().notNull(),
    stockIds: uuid().array().notNull(),
    protocolId: uuid().notNull(),
    start: date().notNull(),
    notes: text().notNull(),
    createdBy: uuid().notNull(),
  },
  (table) => [
    ...defineEntryKeys(table),
    ...defineReferences(table, { protocolId: protocols, createdBy: users }),
  ],
);

export const crosses = pgTable(
  'crosses',
  {
    ...recordColumns,
    femaleStockId: uuid().notNull(),
    maleStockId: uuid().notNull(),
    femaleTankId: uuid().notNull(),
    maleTankId: uuid().notNull(),
    setupDate: date().notNull(),
    outcome: text().notNull(),
    fertilizationDate: date(),
    eggCount: integer(),
    viableEmbryoCount: integer(),
    parentsReturnedAt: isoTimestamp(),
    /** Not a foreign key: the stock exists only once the clutch is raised. */
    offspringStockId: uuid().notNull(),
    notes: text().notNull(),
    createdBy: uuid().notNull(),
  },
  (table) => [
    ...defineEntryKeys(table),
    ...defineReferences(table, {
      femaleStockId: stocks,
      maleStockId: stocks,
      femaleTankId: tanks,
      maleTankId: tanks,
      createdBy: users,
    }),
  ],
);

export const transfers = pgTable(
  'transfers',
  {
    ...recordColumns,
    labId: defineLabIdColumn(),
    direction: text().notNull(),
    institution: text().notNull(),
    permitNo: text().notNull(),
    stockIds: uuid().array().notNull(),
    fishCount: integer().notNull(),
    date: date().notNull(),
    lines: jsonb().notNull(),
    notes: text().notNull(),
    state: text().notNull(),
    closedAt: isoTimestamp(),
    closedBy: uuid(),
  },
  (table) => [...defineEntryKeys(table), ...defineReferences(table, { closedBy: users })],
);
