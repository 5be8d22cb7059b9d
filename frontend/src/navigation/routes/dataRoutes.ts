export type DataRoutes = {
  SpreadsheetImport: undefined;
  PlaceTanks: undefined;
  Backup: undefined;
};
