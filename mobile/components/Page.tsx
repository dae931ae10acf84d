import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SIZE } from '@/styles/tokens';

import { usePullToRefresh } from './pull-to-refresh';

interface PageProps {
  onRefresh?(): Promise<void>;
  /** With no control to move to, a keyboard can scroll the page only if the page itself takes the focus. */
  isReadOnly?: boolean;
  children: ReactNode;
}

// A field this high is in view above any keyboard, so those before it can stay too.
const NEAR_TOP = 120;

type Measurable = Pick<View, 'measureLayout'>;

/** Scrolls the page that holds a view until that view is near the top. */
export const RevealContext = createContext<(view: Measurable) => void>(() => undefined);

/** A scrolling column of cards or fields between the gutters. */
export function Page({ onRefresh, isReadOnly, children }: PageProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((view: Measurable) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y: y < NEAR_TOP ? 0 : y - SIZE.gutter }),
    );
  }, []);
  return (
    <ScrollView
      ref={scroller}
      tabIndex={isReadOnly ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: SIZE.gutter, paddingTop: 16, paddingBottom: 24 },
});
