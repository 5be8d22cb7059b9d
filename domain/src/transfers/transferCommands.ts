import {
  createChangeSet,
  createEvent,
  createFailure,
  createRecord,
  createSuccess,
  editRecord,
  type CommandContext,
  type CommandResult,
} from '../commands';
import { transferLineSchema, type Transfer, type TransferEvent, type TransferLine } from '../model';
import type { LabState } from '../state';
import { sumFishCounts } from '../stocks';
import type { UnparsedEntry } from '../sync';
import { countExportableFish } from './transferQueries';

/** An export line needs `stockId`. An import line needs `strainId`, and keeps `stockId` when edited. */
export type TransferLineInput = Pick<TransferLine, 'count'> & Partial<TransferLine>;

export interface TransferInput extends Pick<
  Transfer,
  'direction' | 'institution' | 'permitNo' | 'date'
> {
  /** The transfer to edit. Without it, a new one is created. */
  transferId?: string;
  notes?: string;
  /** Omit it to keep the lines, which a completed or cancelled transfer must. */
  lines?: readonly TransferLineInput[];
}

export type TransferLineErrorCode = 'linesIncomplete' | 'stockListedTwice' | 'countExceedsStock';

const LINE_DEFAULTS = transferLineSchema.omit({ stockId: true, count: true }).parse({});

export function saveTransfer(
  state: LabState,
  { transferId, lines: lineInputs, ...details }: TransferInput,
  context: CommandContext,
): CommandResult<TransferLineErrorCode | 'transferClosed', { transferId: string }> {
  const stored = state.transfer.getUndeleted(transferId);
  const id = stored?.id ?? context.generateId();
  const saveRecord = (record: UnparsedEntry) =>
    createSuccess([createChangeSet(context, { records: [record] })], { transferId: id });

  if (stored && !lineInputs) return saveRecord(editRecord('transfer', stored, details));
  if (transferId !== undefined && stored?.state !== 'pending')
    return createFailure('transferClosed');

  const lines = (lineInputs ?? []).map(({ count, stockId = context.generateId(), ...fields }) => ({
    ...LINE_DEFAULTS,
    ...fields,
    stockId,
    count,
  }));
  const lineError = findLineError(state, details.direction, lines);
  if (lineError) return createFailure(lineError);

  const stockIds = lines.map((line) => line.stockId);
  const fields = { ...details, lines, stockIds, fishCount: sumFishCounts(lines) };
  return saveRecord(
    stored ? editRecord('transfer', stored, fields) : createRecord('transfer', { ...fields, id }),
  );
}

export function cancelTransfer(
  state: LabState,
  { transferId }: { transferId: string },
  context: CommandContext,
): CommandResult<'transferClosed'> {
  if (state.transfer.getUndeleted(transferId)?.state !== 'pending')
    return createFailure('transferClosed');
  const event = createClosingEvent(transferId, 'cancel', context);
  return createSuccess([createChangeSet(context, { events: [event] })]);
}

export function createClosingEvent(
  transferId: string,
  kind: TransferEvent['kind'],
  { generateId, now }: CommandContext,
): UnparsedEntry {
  return createEvent('transferEvent', { id: generateId(), at: now, transferId, kind });
}

export function findLineError(
  state: LabState,
  direction: Transfer['direction'],
  lines: readonly TransferLine[],
): TransferLineErrorCode | undefined {
  if (lines.length === 0) return 'linesIncomplete';
  if (new Set(lines.map((line) => line.stockId)).size < lines.length) return 'stockListedTwice';
  if (direction === 'import')
    return lines.some((line) => line.strainId === null) ? 'linesIncomplete' : undefined;
  const isShort = lines.some((line) => line.count > countExportableFish(state, line.stockId));
  return isShort ? 'countExceedsStock' : undefined;
}
