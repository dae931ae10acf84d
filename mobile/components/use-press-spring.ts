import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRING } from '@/styles/tokens';

interface PressSpring {
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  handlers: { onPressIn(): void; onPressOut(): void };
}

const SHRINK = 0.04;
const DIM = 0.25;
const DISABLED_OPACITY = 0.4;

/** A control shrinks and dims under the finger, and springs back. */
export function usePressSpring(isDisabled?: boolean | null): PressSpring {
  const depth = useSharedValue(0);
  const style = useAnimatedStyle<ViewStyle>(() => ({
    opacity: isDisabled ? DISABLED_OPACITY : 1 - DIM * Math.max(depth.get(), 0),
    transform: [{ scale: 1 - SHRINK * depth.get() }],
  }));
  return {
    style,
    handlers: {
      onPressIn: () => depth.set(withSpring(1, SPRING.press)),
      onPressOut: () => depth.set(withSpring(0, SPRING.press)),
    },
  };
}
