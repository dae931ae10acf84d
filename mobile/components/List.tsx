import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

import { AppText } from './AppText';
import { usePullToRefresh } from './pull-to-refresh';

export interface ListRow {
  key: string;
  /** Rows of one type reuse each other's views. */
  type: string;
}

interface ListProps<Row extends ListRow> {
  /** The first `count` rows or more, if there are that many. The rest needn't be built until they near. */
  rowsUpTo(count: number): readonly Row[];
  renderRow(row: Row): ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
  /** The list goes back to its top when this changes. */
  resetKey?: unknown;
  onRefresh?(): Promise<void>;
}

const PAGE_ROWS = 40;
// Rows out of sight cost as much on every search or step as those in view.
const DRAW_AHEAD = 100;
// By default the first screenful is laid out two rows at a time.
const FIRST_DRAW = { initialDrawBatchSize: 8 };
const keyOf = (row: ListRow): string => row.key;
const typeOf = (row: ListRow): string => row.type;

export function List<Row extends ListRow>({
  rowsUpTo,
  renderRow,
  resetKey,
  ...props
}: ListProps<Row>): ReactNode {
  const list = useRef<FlashListRef<Row>>(null);
  const isScrolled = useRef(false);
  const [reach, setReach] = useState({ resetKey, count: PAGE_ROWS });
  const count = reach.resetKey === resetKey ? reach.count : PAGE_ROWS;
  const rows = useMemo(() => rowsUpTo(count).slice(0, count), [rowsUpTo, count]);
  useLayoutEffect(() => {
    if (isScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  return (
    <FlashList
      ref={list}
      data={rows}
      drawDistance={DRAW_AHEAD}
      overrideProps={FIRST_DRAW}
      renderItem={({ item }) => renderRow(item)}
      keyExtractor={keyOf}
      getItemType={typeOf}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.empty}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      // A new row at the top should show, not slide in above the fold.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={usePullToRefresh(props.onRefresh)}
      onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.y > 0)}
      onEndReachedThreshold={1}
      onEndReached={() => rows.length === count && setReach({ resetKey, count: count * 2 })}
    />
  );
}

/** A group's heading inside a list, with its sum at the right. */
export function ListHeading({ title, sum }: { title: string; sum?: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText role="heading" aria-level={2} variant="label" tone="quiet" style={layout.grow}>
        {title}
      </AppText>
      {sum !== undefined && <AppText variant="label">{sum}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 16 },
  heading: { flexDirection: 'row', gap: 8, paddingHorizontal: SIZE.gutter, paddingTop: 5 },
});
