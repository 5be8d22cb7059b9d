import { Column, Logo } from '@/components/ui';
import { colors } from '@/theme';

/** Continues the native splash screen while the records load. */
export function LaunchScreen() {
  return (
    <Column
      fill
      align="center"
      justify="center"
      accessible
      role="progressbar"
      aria-label="Opening Tankside"
      style={{ backgroundColor: colors.primary }}
    >
      <Logo size={200} />
    </Column>
  );
}
