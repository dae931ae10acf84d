import type { ReactNode } from 'react';
import { View } from 'react-native';

import { controlSurface, layout, themed } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

import { AppText } from './AppText';
import { Tap } from './Tap';

interface SegmentsProps<T extends string> {
  label: string;
  labels: Record<T, string>;
  value: T;
  onChange(value: T): void;
}

export function Segments<T extends string>({ label, labels, value, onChange }: SegmentsProps<T>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={layout.row}>
      {(Object.keys(labels) as T[]).map((option) => (
        <Tap
          key={option}
          role="radio"
          aria-checked={option === value}
          aria-label={labels[option]}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.active]}
        >
          <AppText variant="label" tone={option === value ? 'onSolid' : 'plain'} style={layout.centered}>
            {labels[option]}
          </AppText>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  segment: {
    ...controlSurface(palette),
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: SIZE.target,
    paddingHorizontal: 4,
  },
  active: { backgroundColor: palette.solid.brand, borderColor: palette.solid.brand },
}));
