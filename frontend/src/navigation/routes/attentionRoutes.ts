export type AttentionRoutes = {
  NeedsAttention: undefined;
  ChangeHistory: { recordType: 'tank' | 'stock' | 'strain' | 'protocol'; recordId: string };
};
