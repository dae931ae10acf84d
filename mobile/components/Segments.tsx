import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import Animated from 'react-native-reanimated';

import { controlSurface, layout, themed } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

import { AppText } from './AppText';
import { onSpaceBar } from './space-bar';
import { usePressSpring } from './use-press-spring';

interface SegmentsProps<T extends string> {
  label: string;
  labels: Record<T, string>;
  value: T;
  disabled?: boolean;
  onChange(value: T): void;
}

/** Not Paper's SegmentedButtons, which can't be radios, cut their labels short and are 40 high. */
export function Segments<T extends string>({
  label,
  labels,
  value,
  disabled,
  onChange,
}: SegmentsProps<T>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={layout.row}>
      {(Object.keys(labels) as T[]).map((option) => (
        <Segment
          key={option}
          label={labels[option]}
          isActive={option === value}
          disabled={disabled}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

interface SegmentProps {
  label: string;
  isActive: boolean;
  disabled?: boolean;
  onPress(): void;
}

function Segment({ label, isActive, disabled, onPress }: SegmentProps): ReactNode {
  const styles = useStyles();
  const press = usePressSpring(disabled && !isActive);
  return (
    <Animated.View style={[styles.place, press.style]}>
      <TouchableRipple
        {...press.handlers}
        {...onSpaceBar(onPress)}
        role="radio"
        disabled={disabled}
        aria-checked={isActive}
        aria-label={label}
        rippleColor="transparent"
        onPress={onPress}
        style={[styles.segment, isActive && styles.active]}
      >
        <AppText variant="label" tone={isActive ? 'onSolid' : 'plain'} style={layout.centered}>
          {label}
        </AppText>
      </TouchableRipple>
    </Animated.View>
  );
}

const useStyles = themed((palette) => ({
  place: { flex: 1, alignSelf: 'stretch' },
  segment: {
    ...controlSurface(palette),
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: SIZE.target,
    paddingHorizontal: 4,
  },
  active: { backgroundColor: palette.solid.brand, borderColor: palette.solid.brand },
}));
