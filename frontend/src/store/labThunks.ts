import { createFailure, type Command } from '@tankside/domain/commands';
import type { TimeRange } from '@tankside/domain/dates';
import { EVENT_TYPES, type EventType } from '@tankside/domain/model';

import type { LabReplica } from '@/services/replica/LabReplica';
import { warmUpReplica } from '@/services/replica/warmUp';
import type { SaveResult } from '@/services/result';
import { createYieldingCheckpoint } from '@/services/timeSlicing';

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

/** Adds the events of `eventTypes` in `timeRange` to the lab state. */
export function loadEventRange(
  timeRange: TimeRange,
  eventTypes: readonly EventType[] = EVENT_TYPES,
): AppThunk<StorageResult> {
  return createLoadThunk((replica) => replica.loadEventRange(timeRange, eventTypes));
}

/** Runs `warmUpReplica` in time slices. After a failure, each screen still loads what it needs. */
export function warmUpLab(): AppThunk<StorageResult> {
  return createLoadThunk((replica) => warmUpReplica(replica, createYieldingCheckpoint()));
}

function createLoadThunk(load: (replica: LabReplica) => Promise<void>): AppThunk<StorageResult> {
  return async (_dispatch, _getState, services) => {
    const session = services.findOpenSession();
    return session ? getStorageResult(load(session.replica)) : createFailure('storageFailed');
  };
}
