import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/styles/theme';
import type { Signal } from '@/styles/tokens';

const STROKE = 12;

interface RingProps {
  /** From 0 to 1. */
  share: number;
  size: number;
  signal: Signal;
  children: ReactNode;
}

export function Ring({ share, size, signal, children }: RingProps): ReactNode {
  const { mark, hairline } = usePalette();
  const circle = { cx: size / 2, cy: size / 2, r: (size - STROKE) / 2, strokeWidth: STROKE, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={hairline} />
          {share > 0 && (
            <Circle
              {...circle}
              stroke={mark[signal]}
              strokeLinecap="round"
              strokeDasharray={[length * share, length]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { justifyContent: 'center', padding: STROKE + 4 },
  drawing: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
