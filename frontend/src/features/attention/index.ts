import { NeedsAttentionScreen } from './screens/NeedsAttentionScreen';
import { WarningThresholdsScreen } from './screens/WarningThresholdsScreen';

export const attentionScreens = {
  NeedsAttention: NeedsAttentionScreen,
  WarningThresholds: WarningThresholdsScreen,
};
