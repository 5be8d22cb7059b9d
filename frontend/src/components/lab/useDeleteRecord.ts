import { setRecordDeleted, type UnreferencedRecord } from '@tankside/domain/commands';

import { useCommandAction } from '@/components/form';

import { useUndoAction } from './useUndoAction';

/** Returns a function that asks, deletes a record and offers Undo. It resolves to whether it deleted. */
export function useDeleteRecord() {
  const runAction = useCommandAction();
  const createUndoAction = useUndoAction();
  return function confirmAndDelete(
    record: UnreferencedRecord,
    name: string,
    consequence: string,
  ): Promise<boolean> {
    return runAction(
      setRecordDeleted,
      { ...record, isDeleted: true },
      {
        confirmation: {
          title: `Delete “${name}”?`,
          message: consequence,
          confirmLabel: 'Delete',
          isDestructive: true,
        },
        errorMessages: {},
        successMessage: `“${name}” deleted`,
        createUndo: () => createUndoAction(setRecordDeleted, { ...record, isDeleted: false }, {}),
      },
    );
  };
}
