import type { Command } from '@tankside/domain/commands';
import { useCallback } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import {
  runCommand,
  type AppDispatch,
  type AppStore,
  type RootState,
  type SaveResult,
} from '@/store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Returns a function that runs a command as the current user and saves it. It never rejects. */
export function useRunCommand() {
  const dispatch = useAppDispatch();
  return useCallback(
    <Input, ErrorCode extends string, Value>(
      command: Command<Input, ErrorCode, Value>,
      input: NoInfer<Input>,
    ): Promise<SaveResult<ErrorCode, Value>> => dispatch(runCommand(command, input)),
    [dispatch],
  );
}
