import type { PaySchedule } from '@tracker/core/records/pay-terms';
import { payableDate } from '@tracker/core/reports/balances';
import { payPeriodOf } from '@tracker/core/reports/pay-periods';
import { dueSum, type Payable } from '@tracker/core/rules/payouts';
import { shiftDay, type Day } from '@tracker/core/values/days';
import { LIMITS } from '@tracker/core/values/limits';
import { formatCount } from '@tracker/core/values/text';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Band } from '@/components/Band';
import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { layout } from '@/styles/theme';

import { countOfPayables } from './payout-rows';
import type { Selection } from './use-selection';

interface SelectionToolsProps {
  pending: readonly Payable[];
  schedule: PaySchedule | null;
  selection: Selection;
  today: Day;
}

export function SelectionShortcuts({ pending, schedule, selection, today }: SelectionToolsProps): ReactNode {
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const isAll = selection.items.length === pending.length;
  return (
    <View style={layout.row}>
      <Button
        label={isAll ? 'Select none' : 'Select all'}
        kind="text"
        small
        style={layout.grow}
        onPress={() => selection.toggle(pending)}
      />
      <Button
        label="Select through…"
        kind="text"
        small
        style={layout.grow}
        onPress={() => setIsChoosingDate(true)}
      />
      {isChoosingDate && (
        <ThroughDateSheet
          {...{ pending, schedule, selection, today }}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </View>
  );
}

function ThroughDateSheet({
  pending,
  schedule,
  selection,
  today,
  onClose,
}: SelectionToolsProps & { onClose(): void }): ReactNode {
  const money = useMoney();
  const [lastDay, setLastDay] = useState(() => shiftDay(payPeriodOf(schedule, today).from, -1));
  const items = pending.filter((item) => payableDate(item) <= lastDay);
  const select = (): void => {
    selection.replace(items);
    onClose();
  };
  return (
    <Sheet
      title="Select through a date"
      onClose={onClose}
      footer={
        <Button label={`Select ${countOfPayables(items)}`} disabled={items.length === 0} onPress={select} />
      }
    >
      <DateField
        label="Completed on or before"
        hint={`${money.format(dueSum(items))} due`}
        value={lastDay}
        onChange={setLastDay}
      />
    </Sheet>
  );
}

export function SelectionBar({
  items,
  onMarkPaid,
}: {
  items: readonly Payable[];
  onMarkPaid(): void;
}): ReactNode {
  const money = useMoney();
  const isTooMany = items.length > LIMITS.jobsInPayout;
  return (
    <Band isFooter label="Selection">
      {isTooMany && (
        <Notice
          signal="bad"
          message={`One payout holds at most ${formatCount(LIMITS.jobsInPayout)} jobs. Select through an earlier date.`}
        />
      )}
      <View style={layout.row}>
        <View style={layout.grow}>
          <AppText variant="caption" tone="quiet">
            {items.length === 0 ? 'Select jobs to pay' : `${countOfPayables(items)} selected`}
          </AppText>
          <AppText variant="section" tone="brand" numberOfLines={1} adjustsFontSizeToFit>
            {money.format(dueSum(items))}
          </AppText>
        </View>
        <Button label="Mark paid" disabled={items.length === 0 || isTooMany} onPress={onMarkPaid} />
      </View>
    </Band>
  );
}
