import { createTransfer, type TransferInput, type TransferLineInput } from '../transfers';
import type { TestLab } from './TestLab';

/** Adds a pending transfer of one line with "Stock Centre". */
function addTransfer(lab: TestLab, direction: TransferInput['direction'], line: TransferLineInput) {
  const details = { direction, institution: 'Stock Centre', permitNo: 'P-1', date: lab.getDate() };
  return lab.runCommand(createTransfer, { ...details, lines: [line] }).transferId;
}

/** Adds a pending import: by default 50 casper fish, 100 days old. */
export function addPendingImport(lab: TestLab, overrides: Partial<TransferLineInput> = {}) {
  const stockId = lab.generateId();
  const birthDate = lab.getDate(-100);
  const line = {
    stockId,
    strainId: lab.addStrain('casper').id,
    count: 50,
    birthDate,
    ...overrides,
  };
  return { transferId: addTransfer(lab, 'import', line), stockId, birthDate };
}

export function addPendingExport(lab: TestLab, stockId: string, count: number) {
  return { transferId: addTransfer(lab, 'export', { stockId, count }) };
}
