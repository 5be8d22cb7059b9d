export type AccountRoutes = {
  Settings: undefined;
  SyncStatus: undefined;
};
