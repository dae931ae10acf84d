import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { TYPE, type Palette } from './tokens';

// Importing Paper's themes, or even their type, would bring the whole library into the first script.
type PaperTheme = import('react-native-paper').MD3Theme;

/** Call it outside any Paper provider, where `useTheme` gives Paper's default to build on. */
export function usePaperTheme(palette: Palette): PaperTheme {
  const base = useTheme();
  const scale = useReducedMotion() ? 0 : 1;
  return useMemo(() => ({ ...paperTheme(base, palette), animation: { scale } }), [base, palette, scale]);
}

function paperTheme(base: PaperTheme, palette: Palette): PaperTheme {
  const { card, ink, tint } = palette;
  return {
    ...base,
    dark: palette.isDark,
    roundness: 2,
    fonts: { ...base.fonts, labelLarge: { ...TYPE.label, fontFamily: 'System', letterSpacing: 0 } },
    colors: {
      ...base.colors,
      primary: palette.mark.brand,
      onPrimary: ink.onSolid,
      primaryContainer: tint.brand,
      onPrimaryContainer: ink.onTint,
      background: palette.page,
      onBackground: ink.plain,
      surface: card,
      onSurface: ink.plain,
      surfaceVariant: palette.hairline,
      onSurfaceVariant: ink.quiet,
      outline: palette.outline,
      outlineVariant: palette.hairline,
      error: ink.bad,
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export function navigationTheme(palette: Palette): Theme {
  return {
    ...(palette.isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: palette.ink.brand,
      background: palette.page,
      card: palette.card,
      text: palette.ink.plain,
      border: palette.hairline,
      notification: palette.mark.bad,
    },
  };
}
