import { createFailure, type Command } from '@tankside/domain/commands';
import type { TimeRange } from '@tankside/domain/dates';

import type { LabReplica } from '@/services/replica/LabReplica';
import type { SaveResult } from '@/services/result';

import type { AppThunk } from './createAppStore';
import { createStorageFailure, getStorageResult, type StorageResult } from './thunkResults';

/** Runs `command` as the current user. Resolves once the result is stored, and never rejects. */
export function runCommand<Input, ErrorCode extends string, Value>(
  command: Command<Input, ErrorCode, Value>,
  input: NoInfer<Input>,
): AppThunk<SaveResult<ErrorCode, Value>> {
  return async (_dispatch, _getState, services) => {
    const session = services.findOpenSession();
    if (!session) return createFailure('forbidden');
    const result = await session.replica
      .runCommand(command, input, session.userId)
      .catch(createStorageFailure);
    if (result.ok) session.sync?.loop.notifySave();
    return result;
  };
}

/** Adds all health and count events of the stocks to the lab state. */
export function loadStockEvents(stockIds: string[]): AppThunk<StorageResult> {
  return createLoadThunk((replica) => replica.loadStockEvents(stockIds));
}

/** Adds the events of every type in `timeRange` to the lab state. */
export function loadEventRange(timeRange: TimeRange): AppThunk<StorageResult> {
  return createLoadThunk((replica) => replica.loadEventRange(timeRange));
}

function createLoadThunk(load: (replica: LabReplica) => Promise<void>): AppThunk<StorageResult> {
  return async (_dispatch, _getState, services) => {
    const session = services.findOpenSession();
    return session ? getStorageResult(load(session.replica)) : createFailure('storageFailed');
  };
}
