import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, themed, useContentWidth, usePalette } from '@/styles/theme';
import { SIZE, type Signal } from '@/styles/tokens';

import { AppText } from './AppText';
import { CARD_INSET } from './Card';
import { axisTicks } from './chart-axis';
import { ChartPlot, plotMargins } from './ChartPlot';
import { useMoney } from './money-context';
import { Tap } from './Tap';

export interface ChartColumn {
  /** Under the bars: one or two short lines. */
  label: string;
  /** In full, for screen readers. */
  name: string;
  /** One for each series: cents, or a count. */
  values: readonly number[];
}

interface ChartProps {
  label: string;
  series: readonly { name: string; signal: Signal }[];
  columns: readonly ChartColumn[];
  emptyText: string;
  isCount?: boolean;
  selectedIndex?: number;
  /** Without it, the chart prints the figures of the bar that was tapped. */
  onSelect?(index: number): void;
  height?: number;
}

const HEIGHT = 160;
// The plot has margins of its own, so it reaches into the card's padding.
const BLEED = 10;
const EMPTY_AXIS_TOP = { cents: 10_000, count: 2 };

/** Bars for a Card. Each period is one labelled column, which is what a finger or a screen reader meets. */
export function Chart({ series, columns, isCount, height = HEIGHT, ...props }: ChartProps): ReactNode {
  const styles = useStyles();
  const { mark } = usePalette();
  const money = useMoney();
  const width = useContentWidth() - CARD_INSET + 2 * BLEED;
  const [tapped, setTapped] = useState(Infinity);
  const { onSelect = setTapped } = props;
  const selectedIndex = props.onSelect ? props.selectedIndex : Math.min(tapped, columns.length - 1);
  const printed = !props.onSelect && columns[selectedIndex ?? 0];
  const highest = Math.max(0, ...columns.flatMap((column) => column.values));
  const ticks = axisTicks(highest || EMPTY_AXIS_TOP[isCount ? 'count' : 'cents']);
  const tickLabels = ticks.map(isCount ? String : money.compact);
  const { left, right, bottom } = plotMargins(tickLabels);
  const isCramped = (width - left - right) / columns.length < 23;
  const spoken = ({ name, values }: ChartColumn): string =>
    `${name}: ${series.map((one, index) => `${one.name} ${(isCount ? String : money.format)(values[index] ?? 0)}`).join(', ')}`;

  return (
    <View role="group" aria-label={props.label}>
      <View style={styles.frame}>
        <View style={[styles.columns, { left, right }]}>
          {columns.map((column, index) => {
            const isSelected = index === selectedIndex;
            return (
              <Tap
                key={index}
                role="radio"
                aria-checked={isSelected}
                aria-label={spoken(column)}
                style={[styles.column, isSelected && styles.selected]}
                onPress={() => onSelect(index)}
              >
                <AppText
                  variant={isSelected ? 'badge' : 'caption'}
                  tone={isSelected ? 'onTint' : 'quiet'}
                  allowFontScaling={false}
                  style={[styles.label, { height: bottom - 4 }]}
                >
                  {isCramped ? column.label.replace(/^[A-Z][a-z]+/, (word) => word.charAt(0)) : column.label}
                </AppText>
              </Tap>
            );
          })}
        </View>
        <View aria-hidden style={layout.untouchable}>
          <ChartPlot
            // Refunds can take a period's expense below zero.
            values={columns.map((column) => column.values.map((value) => Math.max(value, 0)))}
            signals={series.map((one) => one.signal)}
            {...{ ticks, tickLabels, width }}
            height={height}
          />
        </View>
        {highest === 0 && (
          <AppText variant="secondary" tone="quiet" style={[styles.empty, { left, right }]}>
            {props.emptyText}
          </AppText>
        )}
      </View>
      {printed && (
        <AppText aria-hidden variant="label" style={styles.printed}>
          {spoken(printed)}
        </AppText>
      )}
      {series.length > 1 && (
        <View aria-hidden style={styles.legend}>
          {series.map(({ name, signal }) => (
            <View key={name} style={styles.key}>
              <View style={[styles.swatch, { backgroundColor: mark[signal] }]} />
              <AppText variant="caption" tone="quiet">
                {name}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  frame: { marginHorizontal: -BLEED, marginTop: -8, marginBottom: -4 },
  columns: { ...StyleSheet.absoluteFill, top: 8, flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'flex-end', borderRadius: SIZE.controlRadius },
  selected: { backgroundColor: palette.tint.brand },
  label: { textAlign: 'center', fontSize: 11, lineHeight: 14, marginHorizontal: -4 },
  empty: { position: 'absolute', top: 36, textAlign: 'center', pointerEvents: 'none' },
  printed: { textAlign: 'center', marginTop: 10 },
  legend: { flexDirection: 'row', justifyContent: 'center', gap: 16, marginTop: 8, marginBottom: -4 },
  key: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
}));
