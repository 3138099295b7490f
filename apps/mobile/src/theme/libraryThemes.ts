import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { typography, type TextVariant } from '@yearpost/theme';
import { configureFonts, type ProviderProps } from 'react-native-paper';

import type { Theme } from './useTheme';

const PAPER_TEXT_ROLES: Record<string, TextVariant> = {
  displayLarge: 'display',
  displayMedium: 'display',
  displaySmall: 'display',
  headlineLarge: 'headline',
  headlineMedium: 'headline',
  headlineSmall: 'title',
  titleLarge: 'cardTitle',
  titleMedium: 'heading',
  titleSmall: 'label',
  labelLarge: 'button',
  labelMedium: 'label',
  labelSmall: 'badge',
  bodyLarge: 'body',
  bodyMedium: 'caption',
  bodySmall: 'footnote',
};

// Each weight is a separate font file. Any other fontWeight makes Android synthesize bold.
const PAPER_FONTS = configureFonts({
  config: Object.fromEntries(
    Object.entries(PAPER_TEXT_ROLES).map(([role, variant]) => [
      role,
      { ...typography[variant], fontWeight: 'normal' as const },
    ]),
  ),
});

// PaperProvider fills in its defaults. Importing MD3LightTheme would bundle all of Paper, because
// Paper's Babel plugin has no mapping for it.
export function createPaperTheme({ colors, isDark }: Theme): ProviderProps['theme'] {
  return {
    dark: isDark,
    fonts: PAPER_FONTS,
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      tertiary: colors.accent,
      onTertiary: colors.onAccent,
      tertiaryContainer: colors.accentContainer,
      onTertiaryContainer: colors.onAccentContainer,
      error: colors.danger,
      onError: colors.onDanger,
      errorContainer: colors.dangerContainer,
      onErrorContainer: colors.danger,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.textMuted,
      surfaceDisabled: colors.surfaceMuted,
      onSurfaceDisabled: colors.outline,
      outline: colors.outline,
      outlineVariant: colors.border,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverseSurface,
      inversePrimary: colors.inversePrimary,
      shadow: colors.shadow,
      scrim: colors.scrim,
      backdrop: colors.scrim,
      elevation: {
        level0: colors.transparent,
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
