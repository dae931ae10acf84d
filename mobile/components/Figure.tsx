import type { ReactNode } from 'react';
import { View } from 'react-native';

import { cardSurface, themed, useContentWidth } from '@/styles/theme';
import { SIZE, type Tone } from '@/styles/tokens';

import { AppText } from './AppText';
import { Tap } from './Tap';

export interface FigureData {
  label: string;
  value: string;
  tone?: Tone;
  onPress?(): void;
  isSelected?: boolean;
}

// A bold digit's width, as a share of the font size.
const DIGIT_WIDTH = 0.57;
const GRID_GAP = 12;

/** The largest font size, up to `size`, at which every figure fits its cell on one line. */
function fittingSize(figures: readonly FigureData[], cellWidth: number, size: number): number {
  const longest = Math.max(...figures.map(({ value }) => value.length));
  return Math.min(size, Math.floor(cellWidth / (longest * DIGIT_WIDTH)));
}

function Figure({ label, value, tone = 'brand', size }: FigureData & { size: number }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <AppText
        numberOfLines={1}
        adjustsFontSizeToFit
        variant="section"
        tone={tone}
        style={[styles.centered, { fontSize: size }]}
      >
        {value}
      </AppText>
      <AppText variant="caption" tone="quiet" style={styles.centered}>
        {label}
      </AppText>
    </>
  );
}

function Cell({ figure, size, isCard }: { figure: FigureData; size: number; isCard?: boolean }): ReactNode {
  const styles = useStyles();
  const { label, value, onPress, isSelected } = figure;
  const shared = {
    'aria-label': `${label}: ${value}`,
    style: [isCard ? styles.card : styles.cell, isSelected && styles.selected],
    children: <Figure {...figure} size={size} />,
  };
  if (!onPress) return <View accessible role="group" {...shared} />;
  const toggle = isSelected !== undefined && ({ role: 'checkbox', 'aria-checked': isSelected } as const);
  return <Tap {...toggle} onPress={onPress} {...shared} />;
}

/** One figure, as large as `width` allows. */
export function LeadFigure({ figure, width }: { figure: FigureData; width: number }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${figure.label}: ${figure.value}`}>
      <Figure {...figure} size={fittingSize([figure], width, 28)} />
    </View>
  );
}

/** A row of totals across the screen, above a list. */
export function FigureStrip({ figures }: { figures: readonly FigureData[] }): ReactNode {
  const styles = useStyles();
  const size = fittingSize(figures, (useContentWidth() + SIZE.gutter) / figures.length - 4, 18);
  return (
    <View style={styles.strip}>
      {figures.map((figure) => (
        <Cell key={figure.label} figure={figure} size={size} />
      ))}
    </View>
  );
}

/** Cards, two to a row. */
export function FigureGrid({ figures }: { figures: readonly FigureData[] }): ReactNode {
  const styles = useStyles();
  const size = fittingSize(figures, (useContentWidth() - GRID_GAP) / 2 - 18, 22);
  return (
    <View style={styles.grid}>
      {figures.map((figure) => (
        <Cell key={figure.label} figure={figure} size={size} isCard />
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  centered: { textAlign: 'center' },
  strip: {
    flexDirection: 'row',
    paddingHorizontal: SIZE.gutter / 2,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  cell: { flex: 1, paddingTop: 5, paddingBottom: 3, borderBottomWidth: 3, borderColor: 'transparent' },
  selected: { borderColor: palette.mark.brand },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  card: { ...cardSurface(palette), flexGrow: 1, flexBasis: '40%', paddingVertical: 14, paddingHorizontal: 8 },
}));
