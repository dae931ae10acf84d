import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Palette } from './tokens';

export function paperTheme(palette: Palette): MD3Theme {
  const base = palette.isDark ? MD3DarkTheme : MD3LightTheme;
  const { card, ink, tint } = palette;
  return {
    ...base,
    roundness: 2,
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
