import { jobDate, type Job } from '@tracker/core/records/job';
import { commissionSum } from '@tracker/core/rules/payouts';
import { shiftDay, weekRange, type Day } from '@tracker/core/values/days';
import { counted } from '@tracker/core/values/text';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Band } from '@/components/Band';
import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { useMoney } from '@/components/money-context';
import { Sheet } from '@/components/Sheet';
import { layout } from '@/styles/theme';

import type { Selection } from './use-selection';

interface SelectionToolsProps {
  pending: readonly Job[];
  selection: Selection;
  today: Day;
}

export function SelectionShortcuts({ pending, selection, today }: SelectionToolsProps): ReactNode {
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const isAll = selection.jobs.length === pending.length;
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
        <ThroughDateSheet {...{ pending, selection, today }} onClose={() => setIsChoosingDate(false)} />
      )}
    </View>
  );
}

function ThroughDateSheet({
  pending,
  selection,
  today,
  onClose,
}: SelectionToolsProps & { onClose(): void }): ReactNode {
  const money = useMoney();
  // Most pay periods end on a Sunday.
  const [lastDay, setLastDay] = useState(() => shiftDay(weekRange(today).from, -1));
  const jobs = pending.filter((job) => jobDate(job) <= lastDay);
  const select = (): void => {
    selection.replace(jobs);
    onClose();
  };
  return (
    <Sheet
      title="Select through a date"
      onClose={onClose}
      footer={
        <Button
          label={`Select ${counted(jobs.length, 'job')}`}
          disabled={jobs.length === 0}
          onPress={select}
        />
      }
    >
      <DateField
        label="Completed on or before"
        hint={`${money.format(commissionSum(jobs))} in commission`}
        value={lastDay}
        onChange={setLastDay}
      />
    </Sheet>
  );
}

export function SelectionBar({ jobs, onMarkPaid }: { jobs: readonly Job[]; onMarkPaid(): void }): ReactNode {
  const money = useMoney();
  return (
    <Band isFooter label="Selection">
      <View style={layout.row}>
        <View style={layout.grow}>
          <AppText variant="caption" tone="quiet">
            {jobs.length === 0 ? 'Select jobs to pay' : `${counted(jobs.length, 'job')} selected`}
          </AppText>
          <AppText variant="section" tone="brand" numberOfLines={1} adjustsFontSizeToFit>
            {money.format(commissionSum(jobs))}
          </AppText>
        </View>
        <Button label="Mark paid" disabled={jobs.length === 0} onPress={onMarkPaid} />
      </View>
    </Band>
  );
}
