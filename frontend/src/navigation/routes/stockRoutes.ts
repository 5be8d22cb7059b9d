export type StockRoutes = {
  Strains: undefined;
  StrainDetail: { strainId: string };
  Stocks: { strainId?: string; ownerId?: string } | undefined;
  StockDetail: { stockId: string; initialTab?: 'Overview' | 'Tanks' | 'Genealogy' | 'History' };
  StockForm: { stockId: string };
  /** With `crossId`, the form raises the clutch of that cross. */
  SpawnStock: { femaleParentId?: string; maleParentId?: string; crossId?: string } | undefined;
  DistributeStock: { stockId: string };
};
