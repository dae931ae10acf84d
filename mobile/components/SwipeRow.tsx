import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePalette } from '@/styles/theme';
import { SIZE, SPRING } from '@/styles/tokens';

import { AppText } from './AppText';
import { useLatest } from './use-latest';

interface SwipeRowProps {
  onDelete(): void;
  /** Absent where the row can't be completed. */
  onComplete?(): void;
  children: ReactNode;
}

const TRIGGER_DISTANCE = 80;
const MOST_TRAVEL = 120;

/** The row goes back once released, so a list can reuse it for another record with nothing left open. */
export function SwipeRow({ onDelete, onComplete, children }: SwipeRowProps): ReactNode {
  const travel = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const canComplete = onComplete !== undefined;
  const release = useLatest((distance: number) => {
    if (distance <= -TRIGGER_DISTANCE) onDelete();
    if (distance >= TRIGGER_DISTANCE) onComplete?.();
  });
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-12, 12])
        .failOffsetY([-12, 12])
        .onStart(() => scheduleOnRN(setIsSwiping, true))
        .onUpdate(({ translationX }) =>
          travel.set(clamp(translationX, -MOST_TRAVEL, canComplete ? MOST_TRAVEL : 0)),
        )
        .onEnd(({ translationX }, isFinished) => {
          travel.set(
            withSpring(0, SPRING.slide, (isBack) => {
              if (isBack) scheduleOnRN(setIsSwiping, false);
            }),
          );
          if (isFinished) scheduleOnRN(release, translationX);
        }),
    [canComplete, release, travel],
  );
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: travel.get() }] }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.row}>
        {isSwiping && <Underlay travel={travel} />}
        <Animated.View style={sliding}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Says what letting go will do. */
function Underlay({ travel }: { travel: SharedValue<number> }): ReactNode {
  const { bad, good } = usePalette().solid;
  const colour = useAnimatedStyle(() => ({ backgroundColor: travel.get() < 0 ? bad : good }));
  return (
    <Animated.View style={[styles.under, colour]}>
      <AppText variant="label" tone="onSolid">
        Complete
      </AppText>
      <AppText variant="label" tone="onSolid">
        Delete
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: SIZE.gutter },
  under: {
    position: 'absolute',
    inset: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 16,
    borderRadius: SIZE.cardRadius,
  },
});
