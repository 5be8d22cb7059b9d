export type ReportRoutes = {
  Reports: undefined;
  PrintLabels: { tankIds: string[] };
};
