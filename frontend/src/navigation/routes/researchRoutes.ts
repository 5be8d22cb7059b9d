export type ResearchRoutes = {
  /** With `stockId`, only the crosses of that stock. */
  Crosses: { stockId: string } | undefined;
  CrossDetail: { crossId: string };
  NewCross: { femaleTankId?: string } | undefined;
  Experiments: undefined;
  ExperimentDetail: { experimentId: string };
  /** `stockId` and `protocolId` fill in a new experiment. */
  ExperimentForm: { experimentId?: string; stockId?: string; protocolId?: string } | undefined;
  BioTools: undefined;
  BioToolDetail: { bioToolId: string };
  /** A new tool starts linked to `strainId`. */
  BioToolForm: { bioToolId?: string; strainId?: string } | undefined;
};
