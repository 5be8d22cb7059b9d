import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Column,
  IconAction,
  InputScrollView,
  KeyboardAvoidingScreen,
  Logo,
  Row,
  Typography,
} from '@/components/ui';
import { colors, spacing, useLayout } from '@/theme';

import { RackIllustration } from './RackIllustration';

function BrandPanel() {
  const { isPhone, isLandscapePhone, isWide } = useLayout();
  return (
    <Column
      gap={isPhone ? 'md' : 'xxl'}
      justify="space-between"
      style={[
        styles.brand,
        isPhone && styles.phoneBrand,
        isLandscapePhone && styles.lowBrand,
        isWide && styles.wideBrand,
      ]}
    >
      <Row gap="md">
        <Logo size={isPhone ? 44 : 52} backgroundColor={colors.card} fishColor={colors.primary} />
        <Typography variant={isPhone ? 'figure' : 'hero'} color="onPrimary">
          Tankside
        </Typography>
      </Row>
      {!isPhone && <RackIllustration />}
      <Column gap="sm">
        <Typography variant={isPhone ? 'heading' : 'hero'} color="onPrimary">
          Every tank, stock and spawn, right&nbsp;at&nbsp;the&nbsp;rack.
        </Typography>
        {!isPhone && (
          <Typography variant="input" color="onPrimaryMuted">
            Keeps working when the fish room has no signal.
          </Typography>
        )}
      </Column>
    </Column>
  );
}

interface WelcomeFrameProps {
  title: string;
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of the screens that are shown before a lab is open. */
export function WelcomeFrame({ title, onBack, children }: WelcomeFrameProps) {
  const { isPhone, isWide } = useLayout();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingScreen
      style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {isWide && <BrandPanel />}
      <InputScrollView
        bounces={false}
        style={styles.scrollView}
        contentContainerStyle={[styles.scrollContent, { paddingBottom: bottom }]}
      >
        {!isWide && <BrandPanel />}
        <Column
          gap={isPhone ? 'md' : 'lg'}
          justify={isPhone ? 'flex-start' : 'center'}
          style={styles.form}
        >
          <Row gap="xs" style={onBack && styles.titleWithBack}>
            {onBack && <IconAction label="Back" icon="arrow-back" onPress={onBack} />}
            <Typography variant={isPhone ? 'title' : 'figure'} role="heading">
              {title}
            </Typography>
          </Row>
          {children}
        </Column>
      </InputScrollView>
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.primary },
  brand: { padding: 56, backgroundColor: colors.primary },
  phoneBrand: { padding: spacing.xl },
  lowBrand: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
  wideBrand: { width: '44%' },
  scrollView: { flex: 1, backgroundColor: colors.page },
  scrollContent: { flexGrow: 1 },
  titleWithBack: { marginLeft: -spacing.md },
  form: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 508, padding: spacing.xl },
});
