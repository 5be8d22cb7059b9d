import { DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colors, tones } from './colors';

/** Sets every colour role; any that is left out shows Paper's default purple. */
export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.tint,
    onPrimaryContainer: colors.primaryDark,
    secondary: colors.secondary,
    onSecondary: colors.onPrimary,
    secondaryContainer: colors.tint,
    onSecondaryContainer: colors.primary,
    tertiary: colors.info,
    onTertiary: colors.onPrimary,
    tertiaryContainer: tones.info.surface,
    onTertiaryContainer: colors.info,
    error: colors.error,
    onError: colors.onPrimary,
    errorContainer: tones.error.surface,
    onErrorContainer: colors.error,
    background: colors.card,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.subtle,
    onSurfaceVariant: colors.muted,
    surfaceDisabled: colors.border,
    onSurfaceDisabled: colors.muted,
    outline: colors.inputBorder,
    outlineVariant: colors.border,
    inverseSurface: colors.text,
    inverseOnSurface: colors.onPrimary,
    inversePrimary: colors.highlight,
    shadow: colors.camera,
    scrim: colors.camera,
    backdrop: colors.backdrop,
    elevation: {
      level0: 'transparent',
      level1: colors.card,
      level2: colors.card,
      level3: colors.card,
      level4: colors.card,
      level5: colors.card,
    },
  },
};

export const navigatorTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.error,
  },
};
