import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Typography } from '@/components/ui';
import { colors, maxFontScales, radii, useLayout } from '@/theme';

const DISC_SIZE = 28;

interface StepperProps {
  stepNames: readonly string[];
  currentName: string;
  /** Marks the current step as done too. */
  isFinished?: boolean;
}

/** Shows how far a flow has come. A phone names only the current step. */
export function Stepper({ stepNames, currentName, isFinished }: StepperProps) {
  const { isPortraitPhone } = useLayout();
  const currentIndex = stepNames.indexOf(currentName);
  return (
    <Row
      accessible
      role="group"
      aria-label={`Step ${currentIndex + 1} of ${stepNames.length}: ${currentName}`}
    >
      {stepNames.map((name, index) => {
        const isReached = index <= currentIndex;
        return (
          <Fragment key={name}>
            {index > 0 && <View style={[styles.line, isReached && styles.reached]} />}
            <View style={[styles.disc, isReached && styles.reached]}>
              {index < currentIndex || isFinished ? (
                <Icon name="checkmark" size={16} color={colors.onPrimary} />
              ) : (
                <Typography
                  variant="label"
                  maxFontSizeMultiplier={maxFontScales.compact}
                  color={isReached ? 'onPrimary' : 'secondary'}
                >
                  {index + 1}
                </Typography>
              )}
            </View>
            {(!isPortraitPhone || index === currentIndex) && (
              <Typography
                variant={index === currentIndex ? 'strong' : 'body'}
                color={isReached ? 'text' : 'muted'}
              >
                {name}
              </Typography>
            )}
          </Fragment>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, height: 2, backgroundColor: colors.border },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.primary },
});
