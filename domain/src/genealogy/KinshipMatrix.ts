/** The IDs of two parents; null is an unknown parent. */
export type ParentIds = readonly [femaleId: string | null, maleId: string | null];

const UNRELATED_ROW: readonly number[] = [];

/** The kinship of every pair among a set of stocks. A removed stock's row and column are reused. */
export class KinshipMatrix {
  private readonly rows: number[][] = [];
  private readonly indexesById = new Map<string | null, number>();
  private readonly freeIndexes: number[] = [];

  /** Returns 0 if either stock is unknown. */
  getKinship(firstId: string | null, secondId: string | null): number {
    const index = this.indexesById.get(secondId);
    return index === undefined ? 0 : (this.getRow(firstId)[index] ?? 0);
  }

  /** The known parents must be in the matrix, and no descendant of `stockId` may be. */
  addStock(stockId: string, [femaleId, maleId]: ParentIds, selfKinship: number): void {
    const femaleRow = this.getRow(femaleId);
    const maleRow = this.getRow(maleId);
    const stockIndex = this.freeIndexes.pop() ?? this.rows.length;
    const stockRow: number[] = [];
    this.rows.forEach((row, index) => {
      const kinship = ((femaleRow[index] ?? 0) + (maleRow[index] ?? 0)) / 2;
      stockRow[index] = kinship;
      row[stockIndex] = kinship;
    });
    stockRow[stockIndex] = selfKinship;
    this.rows[stockIndex] = stockRow;
    this.indexesById.set(stockId, stockIndex);
  }

  removeStock(stockId: string | null): void {
    const index = this.indexesById.get(stockId);
    if (index === undefined) return;
    this.indexesById.delete(stockId);
    this.freeIndexes.push(index);
  }

  private getRow(stockId: string | null): readonly number[] {
    const index = this.indexesById.get(stockId);
    return (index === undefined ? undefined : this.rows[index]) ?? UNRELATED_ROW;
  }
}
