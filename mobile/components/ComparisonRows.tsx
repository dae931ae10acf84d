import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout, themed } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tap } from './Tap';

export type Side = 0 | 1;

export interface Comparison {
  label: string;
  values: readonly [left: string, right: string];
  /** A row without one can't be picked from. */
  name?: string;
}

interface ComparisonRowsProps {
  headings: Comparison['values'];
  rows: readonly Comparison[];
  picks?: Record<string, Side>;
  onPick?(name: string, side: Side): void;
}

const SIDES: Side[] = [0, 1];

/** Two versions side by side, with each pair's label above it so that long text has the width. */
export function ComparisonRows({ headings, rows, picks = {}, onPick }: ComparisonRowsProps): ReactNode {
  const styles = useStyles();
  const cell = ({ label, values, name }: Comparison, side: Side): ReactNode => {
    const text = (
      <AppText key={side} style={layout.grow}>
        {values[side]}
      </AppText>
    );
    if (!onPick || !name) return text;
    const isPicked = picks[name] === side;
    return (
      <Tap
        key={side}
        role="radio"
        aria-checked={isPicked}
        aria-label={`${label}, ${headings[side]}: ${values[side]}`}
        style={styles.choice}
        onPress={() => onPick(name, side)}
      >
        <Icon
          name={isPicked ? 'checkmark-circle' : 'ellipse-outline'}
          size={20}
          tone={isPicked ? 'brand' : 'quiet'}
        />
        {text}
      </Tap>
    );
  };
  return (
    <View>
      <View aria-hidden style={[layout.pair, styles.headings]}>
        {headings.map((heading) => (
          <AppText key={heading} variant="label" style={layout.grow}>
            {heading}
          </AppText>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={row.label}
          accessible={!onPick}
          role="group"
          aria-label={`${row.label}. ${SIDES.map((side) => `${headings[side]}: ${row.values[side]}`).join('. ')}`}
          style={styles.row}
        >
          <AppText variant="caption" tone="quiet">
            {row.label}
          </AppText>
          <View style={layout.pair}>{SIDES.map((side) => cell(row, side))}</View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  headings: { paddingBottom: 6 },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: SIZE.target },
  row: { paddingVertical: 6, borderTopWidth: 1, borderColor: palette.hairline },
}));
