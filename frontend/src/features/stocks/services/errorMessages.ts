import type { DeleteStockErrorCode, StockFieldErrorCode } from '@tankside/domain/stocks';

import type { ErrorMessages } from '@/components/form';

export const STOCK_FIELD_ERROR_MESSAGES: ErrorMessages<StockFieldErrorCode> = {
  birthDateInFuture: { field: 'birthDate', message: 'Cannot be in the future' },
  parentNotOlder: { field: 'birthDate', message: 'Must be after the parents’ birth dates' },
  stockCodeTaken: { field: 'code', message: 'Another stock has this code' },
};

export const DELETE_STOCK_ERROR_MESSAGES: ErrorMessages<DeleteStockErrorCode> = {
  stockNotFound: { message: 'This stock was deleted.' },
  stockInUse: { message: 'This stock has a history or offspring, so it cannot be deleted.' },
};
