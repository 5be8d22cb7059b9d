import { badgeTones, radii, type ToneName } from '@/theme';

import { Column } from './Flex';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: ToneName;
  size?: number;
}

export function IconDisc({ icon, tone = 'success', size = 36 }: IconDiscProps) {
  const { text, surface } = badgeTones[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor: surface }}
    >
      <Icon name={icon} size={size / 2} color={text} />
    </Column>
  );
}
