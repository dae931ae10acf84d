import type { Payable } from '@tracker/core/rules/payouts';
import type { Day } from '@tracker/core/values/days';
import { formatCount } from '@tracker/core/values/text';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SIZE } from '@/styles/tokens';

import { PendingRow } from './payout-rows';
import { keyOfPayable, type Selection } from './use-selection';

const SHOWN_AT_A_TIME = 40;

interface PayableChecklistProps {
  items: readonly Payable[];
  selection: Selection;
  today: Day;
}

export function PayableChecklist({ items, selection, today }: PayableChecklistProps): ReactNode {
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  return (
    <View style={styles.list}>
      {items.slice(0, shown).map((item) => (
        <PendingRow
          key={keyOfPayable(item)}
          {...{ item, today }}
          isTicked={selection.has(item)}
          onToggle={selection.toggle}
        />
      ))}
      {items.length > shown && (
        <Button
          label={`Show more (${formatCount(items.length - shown)})`}
          kind="text"
          small
          onPress={() => setShown(shown + SHOWN_AT_A_TIME)}
        />
      )}
    </View>
  );
}

// The rows bring their own gutters.
const styles = StyleSheet.create({ list: { marginHorizontal: -SIZE.gutter } });
