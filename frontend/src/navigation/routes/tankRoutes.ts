export type TankRoutes = {
  Scan: undefined;
  TankDetail: { tankId: string };
  AddStock: { tankId?: string; strainId?: string } | undefined;
};
