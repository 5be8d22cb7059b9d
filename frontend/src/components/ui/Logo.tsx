import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '@/theme';

interface LogoProps {
  size: number;
  fishColor?: string;
  backgroundColor?: string;
}

export function Logo({
  size,
  fishColor = colors.onPrimary,
  backgroundColor = colors.primary,
}: LogoProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={12} fill={backgroundColor} />
      <Path
        d="M42 24c-4-6-11-8.5-17-7.5-4 .7-8 3-11 5.5l-7.5-5 2.5 7-2.5 7 7.5-5c3 2.5 7 4.8 11 5.5 6 1 13-1.5 17-7.5z"
        fill={fishColor}
      />
      <Path
        d="M15 22.6q8-2.6 17-1.4M15 25.4q8 2.6 17 1.4"
        fill="none"
        stroke={backgroundColor}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
      <Circle cx={36} cy={22.8} r={1.3} fill={backgroundColor} />
    </Svg>
  );
}
