import { deleteStock } from '@tankside/domain/stocks';

import { useCommandAction } from '@/components/form';
import type { Action } from '@/components/ui';

import { DELETE_STOCK_ERROR_MESSAGES } from '../services/errorMessages';

/** Returns a function that creates the snackbar action that deletes a stock just saved. */
export function useStockUndo(): (stockId: string) => Action {
  const runAction = useCommandAction();
  return (stockId) => ({
    label: 'Undo',
    onPress: () =>
      void runAction(
        deleteStock,
        { stockId },
        { errorMessages: DELETE_STOCK_ERROR_MESSAGES, successMessage: 'Undone' },
      ),
  });
}
