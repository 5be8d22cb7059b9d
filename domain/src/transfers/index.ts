export * from './receiveImport';
export * from './shipExport';
export * from './suggestArrivalTargets';
export {
  cancelTransfer,
  createTransfer,
  editTransfer,
  type TransferInput,
  type TransferLineErrorCode,
  type TransferLineInput,
} from './transferCommands';
export * from './transferQueries';
