import { memoize } from '@tracker/core/values/memoize';
import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions, type TextStyle, type ViewStyle } from 'react-native';

import { DAY_PALETTE, SIZE, TYPE, type Palette } from './tokens';

export const PaletteContext = createContext<Palette>(DAY_PALETTE);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Gives a hook for styles that depend on the palette. They are built once for each palette. */
export function themed<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const stylesFor = memoize((palette: Palette) => StyleSheet.create(build(palette)));
  return function useThemedStyles() {
    return stylesFor(usePalette());
  };
}

/** The width between the gutters, known without waiting for a layout. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, SIZE.column) - 2 * SIZE.gutter;
}

export function cardSurface(palette: Palette): ViewStyle {
  return {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderRadius: SIZE.cardRadius,
    borderWidth: 1,
    boxShadow: palette.shadow,
  };
}

export function controlSurface(palette: Palette): ViewStyle {
  return {
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderRadius: SIZE.controlRadius,
    borderWidth: 1,
    minHeight: SIZE.control,
  };
}

export function lockedSurface(palette: Palette): Pick<ViewStyle, 'backgroundColor' | 'borderStyle'> {
  return { backgroundColor: palette.isDark ? palette.page : palette.band, borderStyle: 'dashed' };
}

export function inputText(palette: Palette): TextStyle {
  return { color: palette.ink.plain, fontSize: TYPE.body.fontSize };
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** Takes the room that is left in a row, and lets its text be cut short. */
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  /** Two fields side by side, their boxes level even if one has an error under it. */
  pair: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  stack: { gap: 16 },
  tightStack: { gap: 8 },
  gutters: { paddingHorizontal: SIZE.gutter },
  centered: { textAlign: 'center' },
  untouchable: { pointerEvents: 'none' },
});
