export type AttentionRoutes = {
  NeedsAttention: undefined;
  WarningThresholds: undefined;
  ChangeHistory: { recordType: 'tank' | 'stock' | 'strain' | 'protocol'; recordId: string };
};
