import type { BioTool } from '@tankside/domain/model';

import type { IconName } from '@/components/ui';
import type { ToneName } from '@/theme';

export const KIND_MARKS: Record<BioTool['kind'], { icon: IconName; tone: ToneName }> = {
  BAC: { icon: 'infinite-outline', tone: 'info' },
  plasmid: { icon: 'sync-outline', tone: 'success' },
  antibody: { icon: 'git-network-outline', tone: 'warning' },
  other: { icon: 'beaker-outline', tone: 'neutral' },
};
