import { findTankByLabel } from '../../integrity';
import { normalizeCode, type Stock, type Strain } from '../../model';
import { stocksByCode, type LabState } from '../../state';
import type { ImportRow } from '../parsing/parseRow';
import { createProblem, type ParsedTable, type RowProblem } from '../parsing/parseTable';
import { isTankStatus } from '../parsing/statuses';
import { createStrainResolver } from './createStrainResolver';
import { deriveId } from './deriveId';
import type { RowGroup } from './groupRows';
import type { PlannedStock, PlannedTank } from './importPlan';
import { countFish, createStockFields, describeStockExcess } from './stockFields';
import type { ValueMappings } from './valueMappings';

/** Sorts the row groups into new stocks, new empty tanks, rows that the lab has, and conflicts. */
export class RowMatcher {
  readonly stocks: PlannedStock[] = [];
  readonly emptyTanks: PlannedTank[] = [];
  readonly existingRows: ImportRow[] = [];
  readonly problems: RowProblem[] = [];
  readonly resolveStrain: (name: string) => Strain;
  /** Two groups can share a code, and one stock of the lab stands for only one of them. */
  private readonly matchedStockIds = new Set<string>();

  constructor(
    private readonly state: LabState,
    private readonly table: ParsedTable,
    private readonly mappings: ValueMappings,
    private readonly userId: string,
  ) {
    this.resolveStrain = createStrainResolver(state);
  }

  matchGroup(group: RowGroup): void {
    if (group.rows[0].status === 'emptyTank') this.matchEmptyTank(group);
    else this.matchStock(group);
  }

  private matchEmptyTank({ identity, rows: [row] }: RowGroup): void {
    const tank = this.planTank(row, identity);
    if (this.state.tank.get(tank.id)) this.existingRows.push(row);
    else this.emptyTanks.push(tank);
  }

  private matchStock(group: RowGroup): void {
    const id = deriveId(this.state.stock, `stock/${group.identity}`);
    const existingStock = this.state.stock.get(id) ?? this.findStockByCode(group.rows[0]);
    if (existingStock) {
      this.skipExistingStock(existingStock, group.rows);
      return;
    }

    const [firstRow, ...otherRows] = group.rows.filter((row) => this.claimTank(row));
    if (!firstRow) return;
    const rows: RowGroup['rows'] = [firstRow, ...otherRows];
    const refusal = this.describeIncompleteStock(group) ?? describeStockExcess(rows);
    if (refusal) {
      rows.forEach((row) => this.problems.push(createProblem('error', row, refusal)));
      return;
    }

    const ids = { id, strainId: this.resolveStrain(firstRow.strainName).id, userId: this.userId };
    const tanks = rows
      .filter((row) => isTankStatus(row.status))
      .map((row, index) => this.planTank(row, `${id}/${index}`));
    this.stocks.push({ fields: createStockFields(rows, ids, this.mappings), rows, tanks });
  }

  private planTank(row: ImportRow, identity: string): PlannedTank {
    const labelledTank = findTankByLabel(this.state, row.labelCode);
    return { id: labelledTank?.id ?? deriveId(this.state.tank, `tank/${identity}`), row };
  }

  private isSameFish(stock: Stock, row: ImportRow): boolean {
    return (
      stock.birthDate === row.birthDate && stock.strainId === this.resolveStrain(row.strainName).id
    );
  }

  private findStockByCode(row: ImportRow): Stock | undefined {
    return this.state.stock
      .findBy(stocksByCode, normalizeCode(row.stockCode))
      .find((stock) => this.isSameFish(stock, row) && !this.matchedStockIds.has(stock.id));
  }

  private skipExistingStock(stock: Stock, rows: RowGroup['rows']): void {
    this.matchedStockIds.add(stock.id);
    const fishCount = countFish(rows);
    if (fishCount === stock.initialCount || fishCount === stock.currentCount) {
      rows.forEach((row) => this.existingRows.push(row));
      return;
    }
    const message = `Stock ${stock.code} is already in the lab with ${stock.currentCount} fish, and the file says ${fishCount}. An import changes no existing stock.`;
    rows.forEach((row) => this.problems.push(createProblem('error', row, message)));
  }

  /** An import changes no existing stock, so a row that is left out could not be added later. */
  private describeIncompleteStock({ rows }: RowGroup): string | undefined {
    const [{ stockCode }] = rows;
    const conflictingRow = rows.find((row) => {
      const occupant = this.findOccupant(row);
      return occupant && !this.isSameFish(occupant, row);
    });
    const lineNumber =
      conflictingRow?.lineNumber ??
      this.table.errorLineNumbersByStockCode.get(normalizeCode(stockCode));
    if (lineNumber === undefined) return undefined;
    return `The rows of stock “${stockCode}” are imported together. Correct line ${lineNumber} first.`;
  }

  private findOccupant(row: ImportRow): Stock | undefined {
    if (!isTankStatus(row.status)) return undefined;
    return this.state.stock.get(findTankByLabel(this.state, row.labelCode)?.stockId);
  }

  /** Returns whether the row's tank, if it has one, is free for its fish. */
  private claimTank(row: ImportRow): boolean {
    const occupant = this.findOccupant(row);
    if (!occupant) return true;
    const message = `Tank “${row.labelCode}” already holds other fish: stock ${occupant.code}.`;
    if (this.isSameFish(occupant, row)) this.existingRows.push(row);
    else this.problems.push(createProblem('error', row, message));
    return false;
  }
}
