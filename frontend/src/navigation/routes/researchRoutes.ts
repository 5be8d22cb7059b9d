export type ResearchRoutes = {
  Crosses: undefined;
  CrossDetail: { crossId: string };
  NewCross: { femaleTankId?: string } | undefined;
  Experiments: undefined;
  ExperimentDetail: { experimentId: string };
  BioTools: undefined;
  BioToolDetail: { bioToolId: string };
};
