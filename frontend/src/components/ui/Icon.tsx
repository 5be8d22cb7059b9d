import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 20, color = colors.secondary }: IconProps) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
