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
export interface TransferLineInput extends Partial<Omit<TransferLine, 'stockId'>> {
  stockId?: string | null;
  count: number;
}

export interface TransferInput extends Pick<
  Transfer,
  'direction' | 'institution' | 'permitNo' | 'date'
> {
  notes?: string;
  lines: readonly TransferLineInput[];
}

export type TransferLineErrorCode = 'linesIncomplete' | 'stockListedTwice' | 'countExceedsStock';

type TransferResult = CommandResult<
  TransferLineErrorCode | 'transferClosed',
  { transferId: string }
>;

const LINE_DEFAULTS = transferLineSchema.omit({ stockId: true, count: true }).parse({});

export function createTransfer(
  state: LabState,
  { lines, ...details }: TransferInput,
  context: CommandContext,
): TransferResult {
  const transferId = context.generateId();
  const lineFields = buildLineFields(lines, context);
  const lineError = findLineError(state, details.direction, lineFields.lines);
  if (lineError) return createFailure(lineError);

  const records = [createRecord('transfer', { ...details, ...lineFields, id: transferId })];
  return createSuccess([createChangeSet(context, { records })], { transferId });
}

/** Changes the fields given. `lines` can change only while the transfer is pending. */
export function editTransfer(
  state: LabState,
  {
    transferId,
    lines,
    ...details
  }: { transferId: string } & Partial<Omit<TransferInput, 'direction'>>,
  context: CommandContext,
): TransferResult {
  const stored = state.transfer.getUndeleted(transferId);
  if (!stored || (lines && stored.state !== 'pending')) return createFailure('transferClosed');
  const lineFields = lines && buildLineFields(lines, context);
  const lineError = lineFields && findLineError(state, stored.direction, lineFields.lines);
  if (lineError) return createFailure(lineError);

  const records = [editRecord('transfer', stored, { ...details, ...lineFields })];
  return createSuccess([createChangeSet(context, { records })], { transferId });
}

function buildLineFields(
  lineInputs: readonly TransferLineInput[],
  context: CommandContext,
): Pick<Transfer, 'lines' | 'stockIds' | 'fishCount'> {
  const lines = lineInputs.map((line) => ({
    ...LINE_DEFAULTS,
    ...line,
    stockId: line.stockId ?? context.generateId(),
  }));
  return { lines, stockIds: lines.map((line) => line.stockId), fishCount: sumFishCounts(lines) };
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
