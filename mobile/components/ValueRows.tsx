import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themed } from '@/styles/theme';

import { AppText } from './AppText';
import type { FigureData } from './Figure';

/** Labels at the left, their values at the right. */
export function ValueRows({ rows }: { rows: readonly FigureData[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.rows}>
      {rows.map(({ label, value, tone }, index) => (
        <View
          key={`${index} ${label}`}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.row, index > 0 && styles.ruled]}
        >
          <AppText variant="secondary" tone="quiet" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="label" tone={tone} style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  rows: { marginVertical: -6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 9 },
  ruled: { borderTopWidth: 1, borderColor: palette.hairline },
  label: { flex: 1, minWidth: '25%' },
  value: { flexShrink: 1, textAlign: 'right' },
}));
