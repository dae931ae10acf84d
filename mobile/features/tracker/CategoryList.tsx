import type { CategoryTotal, EntryFilter } from '@tracker/core/reports/daily-log';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useMoney } from '@/components/money-context';
import { Tap } from '@/components/Tap';
import { layout, themed, usePalette } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

interface CategoryListProps {
  /** Each kind from the largest down. */
  categories: readonly CategoryTotal[];
  isSelected(filter: EntryFilter): boolean;
  onPress(filter: EntryFilter): void;
}

export function CategoryList({ categories, isSelected, onPress }: CategoryListProps): ReactNode {
  const styles = useStyles();
  const money = useMoney();
  const { mark } = usePalette();
  const largest = Math.max(1, ...categories.map(({ amount }) => amount));
  return (
    <View>
      {categories.length === 0 && (
        <AppText variant="secondary" tone="quiet" style={layout.centered}>
          No categories in this period
        </AppText>
      )}
      {categories.map(({ kind, category, amount }) => {
        const signal = kind === 'income' ? 'good' : 'bad';
        const figure = money.signed(kind === 'income' ? amount : -amount);
        const isChecked = isSelected({ kind, category });
        return (
          <Tap
            key={kind + category}
            role="checkbox"
            aria-checked={isChecked}
            aria-label={`${category} ${figure}`}
            style={[styles.row, isChecked && styles.checked]}
            onPress={() => onPress({ kind, category })}
          >
            <View style={layout.row}>
              <AppText variant="secondary" numberOfLines={1} style={layout.grow}>
                {category}
              </AppText>
              <AppText variant="label">{figure}</AppText>
            </View>
            <View
              style={[
                styles.bar,
                { width: `${(100 * Math.max(amount, 0)) / largest}%`, backgroundColor: mark[signal] },
              ]}
            />
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themed((palette) => ({
  row: {
    minHeight: SIZE.target,
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 8,
    marginHorizontal: -8,
    borderRadius: SIZE.controlRadius,
  },
  checked: { backgroundColor: palette.tint.brand },
  bar: { height: 4, borderRadius: 2 },
}));
