export type StockTabName = 'Overview' | 'Tanks' | 'Genealogy' | 'History';

export type StockRoutes = {
  Strains: undefined;
  StrainDetail: { strainId: string };
  StrainForm: { strainId: string } | undefined;
  Stocks: { strainId?: string; ownerId?: string; status?: 'live' | 'archived' } | undefined;
  /** With `filledTankIds`, the screen offers to print the labels of those tanks. */
  StockDetail: { stockId: string; initialTab?: StockTabName; filledTankIds?: string[] };
  StockForm: { stockId: string };
  /** With `crossId`, the form raises the clutch of that cross. */
  SpawnStock: { femaleParentId?: string; maleParentId?: string; crossId?: string } | undefined;
  DistributeStock: { stockId: string };
};
