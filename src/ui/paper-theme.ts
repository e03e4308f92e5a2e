import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colors, fonts } from './theme';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.accent,
    onPrimaryContainer: colors.onAccent,
    secondary: colors.text,
    onSecondary: colors.background,
    secondaryContainer: colors.surfaceRaised,
    onSecondaryContainer: colors.text,
    tertiary: colors.warning,
    onTertiary: colors.background,
    tertiaryContainer: colors.warningMuted,
    onTertiaryContainer: colors.warning,
    error: colors.danger,
    onError: colors.background,
    errorContainer: colors.dangerMuted,
    onErrorContainer: colors.danger,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.surfaceRaised,
    onSurfaceVariant: colors.textSecondary,
    surfaceDisabled: colors.surfaceRaised,
    onSurfaceDisabled: colors.textDisabled,
    outline: colors.outline,
    outlineVariant: colors.outline,
    // Snackbar draws with the three inverse colors.
    inverseSurface: colors.surfaceHighest,
    inverseOnSurface: colors.text,
    inversePrimary: colors.accent,
    shadow: 'transparent',
    scrim: colors.scrim,
    backdrop: colors.backdrop,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surfaceRaised,
      level3: colors.surfaceRaised,
      level4: colors.surfaceRaised,
      level5: colors.surfaceRaised,
    },
  },
};
