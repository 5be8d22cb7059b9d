import { forEachInBatches, groupBy, type Checkpoint } from '../../collections';
import { findTankByLabel } from '../../integrity';
import { normalizeCode, type Stock } from '../../model';
import { stocksByCode, type LabState } from '../../state';
import { createProblem, type RowProblem } from '../parsing/parseTable';
import type { PlannedStock } from './importPlan';
import { joinNotes } from './stockFields';

const PARENT_FIELDS = [
  { name: 'Female parent', rowField: 'femaleParent', stockField: 'femaleParentId' },
  { name: 'Male parent', rowField: 'maleParent', stockField: 'maleParentId' },
] as const;

type Candidate = Pick<Stock, 'id' | 'birthDate'>;

/** Sets the parent IDs of `stocks`. A parent is named by its stock code, or else by its tank's label. */
export async function linkParents(
  state: LabState,
  stocks: readonly PlannedStock[],
  checkpoint?: Checkpoint,
): Promise<RowProblem[]> {
  const fileRows = stocks.flatMap(({ fields, rows }) => rows.map((row) => ({ fields, row })));
  await checkpoint?.();
  const fileRowsByCode = groupBy(fileRows, ({ row }) => normalizeCode(row.stockCode));
  await checkpoint?.();
  const fileRowsByLabel = groupBy(fileRows, ({ row }) => normalizeCode(row.labelCode));

  function listParentIds(reference: string, offspring: Candidate): string[] {
    const listOlderIds = (candidates: readonly Candidate[]) => [
      ...new Set(
        candidates.filter(({ birthDate }) => birthDate < offspring.birthDate).map(({ id }) => id),
      ),
    ];
    const key = normalizeCode(reference);
    const idsByCode = listOlderIds([
      ...(fileRowsByCode.get(key) ?? []).map(({ fields }) => fields),
      ...state.stock.findBy(stocksByCode, key),
    ]);
    if (idsByCode.length > 0) return idsByCode;

    const occupant = state.stock.get(findTankByLabel(state, key)?.stockId);
    const labelledStocks = (fileRowsByLabel.get(key) ?? []).map(({ fields }) => fields);
    return listOlderIds(occupant ? [...labelledStocks, occupant] : labelledStocks);
  }

  const problems: RowProblem[] = [];
  function linkStock({ fields, rows }: PlannedStock): void {
    for (const { name, rowField, stockField } of PARENT_FIELDS) {
      const row = rows.find((candidate) => candidate[rowField] !== '');
      if (!row) continue;
      const [parentId, otherParentId] = listParentIds(row[rowField], fields);
      if (parentId && !otherParentId) {
        fields[stockField] = parentId;
        continue;
      }
      const cause = parentId ? 'fits several stocks' : 'is not the code or label of an older stock';
      problems.push(
        createProblem(
          'warning',
          row,
          `${name} “${row[rowField]}” ${cause}, so it goes in the notes.`,
        ),
      );
      fields.notes = joinNotes([fields.notes, `${name}: ${row[rowField]}`]);
    }
  }
  await forEachInBatches(stocks, linkStock, checkpoint);
  return problems;
}
