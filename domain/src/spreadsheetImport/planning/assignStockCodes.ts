import { forEachInBatches, type Checkpoint } from '../../collections';
import { getDefaultStockCode, normalizeCode } from '../../model';
import { stocksByCode, type LabState } from '../../state';
import { createProblem, type RowProblem } from '../parsing/parseTable';
import { deriveId } from './deriveId';
import type { PlannedStock } from './importPlan';
import { joinNotes } from './stockFields';

/** Gives each of `stocks` a unique code: the file's if it is free, or else a default one. */
export async function assignStockCodes(
  state: LabState,
  stocks: readonly PlannedStock[],
  checkpoint?: Checkpoint,
): Promise<RowProblem[]> {
  const usedCodes = new Set<string>();
  function isCodeFree(code: string): boolean {
    const key = normalizeCode(code);
    return !usedCodes.has(key) && state.stock.findBy(stocksByCode, key).length === 0;
  }

  /** The three characters of a default code can collide among many stocks of one birth date. */
  function createFreeCode(id: string, birthDate: string): string {
    const code = getDefaultStockCode({ id, birthDate });
    return isCodeFree(code) ? code : createFreeCode(deriveId(state.stock, id), birthDate);
  }

  const problems: RowProblem[] = [];
  function assignCode({ fields, rows }: PlannedStock): void {
    const fileCode = fields.code;
    if (fileCode === '' || !isCodeFree(fileCode))
      fields.code = createFreeCode(fields.id, fields.birthDate);
    usedCodes.add(normalizeCode(fields.code));

    if (fileCode === '' || fileCode === fields.code) return;
    const message = `Stock code “${fileCode}” is taken by fish with another strain, birth date, genotype, owner or protocol, so these become stock ${fields.code}.`;
    problems.push(createProblem('warning', rows[0], message));
    fields.notes = joinNotes([fields.notes, `Stock code: ${fileCode}`]);
  }
  await forEachInBatches(stocks, assignCode, checkpoint);
  return problems;
}
