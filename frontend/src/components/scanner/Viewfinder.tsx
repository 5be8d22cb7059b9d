import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, Column, Typography } from '@/components/ui';
import { useAdapters, type CameraViewProps } from '@/device';
import { colors, radii, spacing } from '@/theme';

interface ViewfinderProps extends Omit<CameraViewProps, 'isTorchOn'> {
  /** The camera runs only while this is true. */
  isActive: boolean;
}

export function Viewfinder({ isActive, ...cameraProps }: ViewfinderProps) {
  const { CameraView } = useAdapters().scanner;
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <View style={styles.viewfinder}>
      {isActive && <CameraView {...cameraProps} isTorchOn={isTorchOn} />}
      <Column
        align="center"
        justify="space-between"
        style={[StyleSheet.absoluteFill, styles.controls]}
      >
        <Typography variant="strong" color="onPrimary" align="center" style={styles.hint}>
          Point the camera at a tank label
        </Typography>
        <View style={styles.target} />
        <ActionButton
          variant="headerPrimary"
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    borderRadius: radii.card,
    backgroundColor: colors.camera,
    overflow: 'hidden',
  },
  controls: { padding: spacing.lg, pointerEvents: 'box-none' },
  hint: {
    flexShrink: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.backdrop,
    overflow: 'hidden',
  },
  target: {
    flexShrink: 1,
    width: 260,
    height: 200,
    borderRadius: radii.sheet,
    borderWidth: 3,
    borderColor: colors.onPrimary,
    pointerEvents: 'none',
  },
});
