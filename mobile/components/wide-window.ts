import { useFocusEffect } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { create } from 'zustand';

import { SIZE } from '@/styles/tokens';

const WIDE_COLUMN = 1_120;
const TWO_PANES_FROM = 860;

/** The most that the app takes of a wide window. */
export const useColumnWidth = create<number>(() => SIZE.column);

function widen(): () => void {
  useColumnWidth.setState(WIDE_COLUMN);
  return () => useColumnWidth.setState(SIZE.column);
}

/** Widens the app while this screen is in front. Says whether two panes fit side by side. */
export function useWideWindow(): boolean {
  useFocusEffect(widen);
  return useWindowDimensions().width >= TWO_PANES_FROM;
}
