import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/styles/theme';

import { useWideWindow } from './wide-window';

/** `aside` stands beside the rest on a wide window, and above it on a phone. */
export function Panes({ aside, children }: { aside: ReactNode; children: ReactNode }): ReactNode {
  const isWide = useWideWindow();
  return (
    <View style={[isWide && layout.pair, layout.stack]}>
      <View style={[layout.stack, isWide && styles.aside]}>{aside}</View>
      <View style={[layout.stack, isWide && layout.grow]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ aside: { width: 380 } });
