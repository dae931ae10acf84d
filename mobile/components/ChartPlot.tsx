import { memo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { usePalette } from '@/styles/theme';
import { WEB_FONT, type Signal } from '@/styles/tokens';

export interface ChartPlotProps {
  /** For each column, one value a series. */
  values: readonly (readonly number[])[];
  signals: readonly Signal[];
  ticks: readonly number[];
  tickLabels: readonly string[];
  width: number;
  height: number;
}

const AXIS_FONT_SIZE = 11;

/** The margins that chart-kit leaves around its bars, by its own estimate of the labels' width. */
export function plotMargins(tickLabels: readonly string[]): { left: number; right: number; bottom: number } {
  const longest = Math.max(...tickLabels.map((label) => label.length));
  return { left: 18 + longest * AXIS_FONT_SIZE * 0.56, right: 14, bottom: 34 };
}

function Plot({ values, signals, ticks, tickLabels, width, height }: ChartPlotProps): ReactNode {
  const palette = usePalette();
  return (
    <BarChart<Record<string, number | string>>
      data={values.map((column, index) => ({
        ...Object.fromEntries(column.entries()),
        x: `column ${index}`,
      }))}
      xKey="x"
      series={signals.map((signal, index) => ({ yKey: String(index), color: palette.mark[signal] }))}
      width={width}
      height={height}
      mode="grouped"
      legend={false}
      barRadius={3}
      showXAxisLabels={false}
      selectionAnimation={false}
      accessibilityLabel="Bars"
      yDomain={[0, ticks[ticks.length - 1] ?? 0]}
      yTickCount={ticks.length - 1}
      formatYLabel={(tick) => tickLabels[ticks.indexOf(tick)] ?? ''}
      theme={{
        background: 'transparent',
        plotBackground: 'transparent',
        grid: palette.hairline,
        mutedText: palette.ink.quiet,
        typography: { axisLabelSize: AXIS_FONT_SIZE, fontFamily: Platform.select({ web: WEB_FONT }) },
      }}
    />
  );
}

/** Drawn again only when a number changes, not when another column is selected. */
export const ChartPlot = memo(Plot, (before, after) => JSON.stringify(before) === JSON.stringify(after));
