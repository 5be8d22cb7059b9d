import { splitIntoBatches } from '../collections';
import {
  createChangeSet,
  createFailure,
  createRecord,
  createSuccess,
  editRecord,
  type CommandContext,
  type CommandResult,
} from '../commands';
import { addRack, RACK_PRESETS } from '../facility';
import type { LabState } from '../state';
import { MAX_CHANGE_SET_ENTRY_COUNT, type ChangeSet, type UnparsedEntry } from '../sync';
import { isEventType } from '../model';
import { createAssignmentEvents, createRemovalEvents, createTankRecords } from './importEntries';
import type { ImportPlan, PlannedRack, PlannedStock, PlannedTank } from './planning/importPlan';
import { filterByName, findRack } from './planning/planPositions';

/** Small enough that saving a batch does not hold up the screen. A stock takes about three entries. */
const BATCH_ITEM_COUNT = 50;

export type ImportErrorCode = 'racksChanged';

/** One command's share of a plan. */
type ImportBatch =
  | { kind: 'rack'; rack: PlannedRack }
  | { kind: 'protocols'; protocols: ImportPlan['protocols'] }
  | { kind: 'strains'; strains: ImportPlan['strains'] }
  | { kind: 'stocks'; stocks: PlannedStock[] }
  | { kind: 'emptyTanks'; tanks: PlannedTank[] };

/** Returns the batches in the order in which they must run. */
export function listImportBatches(plan: ImportPlan): ImportBatch[] {
  const splitList = <Item>(items: Item[]) => splitIntoBatches(items, BATCH_ITEM_COUNT);
  return [
    ...plan.racks.map((rack) => ({ kind: 'rack', rack }) as const),
    ...splitList(plan.protocols).map((protocols) => ({ kind: 'protocols', protocols }) as const),
    ...splitList(plan.strains).map((strains) => ({ kind: 'strains', strains }) as const),
    ...splitList(plan.stocks).map((stocks) => ({ kind: 'stocks', stocks }) as const),
    ...splitList(plan.emptyTanks).map((tanks) => ({ kind: 'emptyTanks', tanks }) as const),
  ];
}

/** Returns how many of the file's rows `batch` imports. */
export function countBatchRows(batch: ImportBatch): number {
  if (batch.kind === 'stocks') return batch.stocks.flatMap((stock) => stock.rows).length;
  return batch.kind === 'emptyTanks' ? batch.tanks.length : 0;
}

/** Usually one change set. Only stocks with very many rows need more. */
function createChangeSets(entries: readonly UnparsedEntry[], context: CommandContext): ChangeSet[] {
  return splitIntoBatches(entries, MAX_CHANGE_SET_ENTRY_COUNT).map((part) =>
    createChangeSet(context, {
      records: part.filter((entry) => !isEventType(entry.type)),
      events: part.filter((entry) => isEventType(entry.type)),
    }),
  );
}

function importRack(
  state: LabState,
  rack: PlannedRack,
  context: CommandContext,
): CommandResult<ImportErrorCode> {
  if (findRack(state, rack)) return createSuccess([]);
  const [room = { name: rack.roomName }] = filterByName(state.room.getAll(), rack.roomName);
  const { rackName: name, rows, cols } = rack;
  const result = addRack(state, { ...RACK_PRESETS.generic, name, room, rows, cols }, context);
  return result.ok ? createSuccess(result.changeSets) : createFailure('racksChanged');
}

function createStockChangeSets(
  state: LabState,
  stocks: readonly PlannedStock[],
  context: CommandContext,
): ChangeSet[] {
  const newStocks = stocks.filter(({ fields }) => !state.stock.get(fields.id));
  const entries = newStocks.flatMap((stock) => [
    ...createTankRecords(state, stock.tanks),
    createRecord('stock', { ...stock.fields, origin: 'existing' }),
    ...createRemovalEvents(state, stock, context),
    ...createAssignmentEvents(stock, context),
  ]);
  const quarantineEdits = newStocks
    .flatMap((stock) => stock.tanks)
    .flatMap(({ id, row }) => (row.status === 'quarantine' && state.tank.get(id)) || [])
    .map((tank) => editRecord('tank', tank, { state: 'quarantine' }));
  // Separate, since a change set with events cannot edit an existing record.
  return [...createChangeSets(quarantineEdits, context), ...createChangeSets(entries, context)];
}

/** Creates the records of `batch` that the lab does not have yet. */
export function importBatch(
  state: LabState,
  batch: ImportBatch,
  context: CommandContext,
): CommandResult<ImportErrorCode> {
  const saveRecords = (records: UnparsedEntry[]) =>
    createSuccess(createChangeSets(records, context));
  switch (batch.kind) {
    case 'rack':
      return importRack(state, batch.rack, context);
    case 'protocols':
      return saveRecords(
        batch.protocols
          .filter(({ id }) => !state.protocol.get(id))
          .map(({ id, title }) => createRecord('protocol', { id, title, kind: 'animalProtocol' })),
      );
    case 'strains':
      return saveRecords(
        batch.strains
          .filter(({ id }) => !state.strain.get(id))
          .map(({ id, name }) => createRecord('strain', { id, name })),
      );
    case 'stocks':
      return createSuccess(createStockChangeSets(state, batch.stocks, context));
    case 'emptyTanks':
      return saveRecords(createTankRecords(state, batch.tanks));
  }
}
