import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout, themed } from '@/styles/theme';

import { AppText } from './AppText';

export interface Comparison {
  label: string;
  values: readonly [left: string, right: string];
}

interface ComparisonRowsProps {
  headings: Comparison['values'];
  rows: readonly Comparison[];
}

/** Two versions side by side, with each pair's label above it so that long text has the width. */
export function ComparisonRows({ headings, rows }: ComparisonRowsProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={[layout.pair, styles.headings]}>
        {headings.map((heading) => (
          <AppText key={heading} variant="label" tone="brand" style={layout.grow}>
            {heading}
          </AppText>
        ))}
      </View>
      {rows.map(({ label, values }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}. ${values.map((value, side) => `${headings[side]}: ${value}`).join('. ')}`}
          style={styles.row}
        >
          <AppText variant="caption" tone="quiet">
            {label}
          </AppText>
          <View style={layout.pair}>
            {values.map((value, side) => (
              <AppText key={side} style={layout.grow}>
                {value}
              </AppText>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  headings: { paddingBottom: 6 },
  row: { paddingVertical: 6, borderTopWidth: 1, borderColor: palette.hairline },
}));
