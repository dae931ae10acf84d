import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { usePalette } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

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
  const { solid } = usePalette();
  const [travel, setTravel] = useState(0);
  const canComplete = onComplete !== undefined;
  const release = useLatest((distance: number) => {
    if (distance <= -TRIGGER_DISTANCE) onDelete();
    if (distance >= TRIGGER_DISTANCE) onComplete?.();
  });
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-12, 12])
        .failOffsetY([-12, 12])
        .onUpdate(({ translationX }) =>
          setTravel(Math.max(-MOST_TRAVEL, Math.min(translationX, canComplete ? MOST_TRAVEL : 0))),
        )
        .onEnd(({ translationX }, isFinished) => {
          setTravel(0);
          if (isFinished) release(translationX);
        }),
    [canComplete, release],
  );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.row}>
        {travel !== 0 && (
          <View style={[styles.under, { backgroundColor: travel < 0 ? solid.bad : solid.good }]}>
            <AppText variant="label" tone="onSolid">
              Complete
            </AppText>
            <AppText variant="label" tone="onSolid">
              Delete
            </AppText>
          </View>
        )}
        <View collapsable={false} style={travel !== 0 && { transform: [{ translateX: travel }] }}>
          {children}
        </View>
      </View>
    </GestureDetector>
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
