import { StyleSheet } from 'react-native';

import { Touchable, Typography } from '@/components/ui';
import { sizes, useLayout } from '@/theme';

interface FigureLinkProps {
  value: string;
  label: string;
  'aria-label'?: string;
  onPress: () => void;
}

/** A figure above its label. It opens the rows behind it. */
export function FigureLink({ value, label, onPress, ...linkProps }: FigureLinkProps) {
  const { isLargeTextPhone } = useLayout();
  return (
    <Touchable
      role="link"
      {...linkProps}
      onPress={() => onPress()}
      style={[styles.link, isLargeTextPhone && styles.twoPerRow]}
    >
      <Typography variant="detail" color="muted" style={styles.text}>
        <Typography variant="strong">{value}</Typography>
        {`\n${label}`}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  twoPerRow: { flexBasis: '40%' },
  // Wider than most values, so that the figures of neighbouring cards line up.
  text: { minWidth: 48 },
});
