import { createLabState, putRows } from '../../state';

/** Stocks whose IDs are their names, without the tanks and events that `TestLab` would add. */
export class TestPedigree {
  state = createLabState();

  addStock(id, femaleParentId = null, maleParentId = femaleParentId, overrides = {}) {
    const stock = {
      id,
      code: id,
      femaleParentId,
      maleParentId,
      sourceStockId: null,
      status: 'live',
      birthDate: '2026-01-01',
      ...overrides,
    };
    this.state = putRows(this.state, 'stock', [stock]);
    return this;
  }

  addDistributedStock(id, sourceStockId) {
    const { femaleParentId, maleParentId } = this.state.stock.get(sourceStockId);
    return this.addStock(id, femaleParentId, maleParentId, { sourceStockId });
  }
}

/** Crosses founders A and B to F1, then incrosses up to `F${generationCount}`. */
export function createInbredLine(generationCount) {
  const pedigree = new TestPedigree().addStock('A').addStock('B').addStock('F1', 'A', 'B');
  for (let generation = 2; generation <= generationCount; generation++)
    pedigree.addStock(`F${generation}`, `F${generation - 1}`);
  return pedigree;
}

/** Stock `S${index}` has the stocks at `parentOffsets[index]` before it as parents; 0 is unknown. */
export function createPedigreeFromOffsets(parentOffsets) {
  const pedigree = new TestPedigree();
  parentOffsets.forEach((offsets, index) => {
    const parentIds = offsets.map((offset) =>
      offset === 0 || offset > index ? null : `S${index - offset}`,
    );
    pedigree.addStock(`S${index}`, ...parentIds);
  });
  return pedigree;
}
