import { KIND_LABELS } from '@tracker/core/records/entry';
import type { EntryFilter } from '@tracker/core/reports/daily-log';
import { isInRange, type Day, type DayRange } from '@tracker/core/values/days';
import { periodOf, stepPeriod, type PeriodUnit } from '@tracker/core/values/periods';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Band } from '@/components/Band';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { NEW, useStack } from '@/features/routes';
import { EntryList } from '@/features/tracker/EntryList';
import { UNIT_LABELS } from '@/features/tracker/period-words';
import { PeriodStepper } from '@/features/tracker/PeriodStepper';
import { PeriodSummary } from '@/features/tracker/PeriodSummary';
import { useLedger } from '@/store/hooks';
import { useToday } from '@/store/today';
import { layout } from '@/styles/theme';

export function TrackerScreen(): ReactNode {
  const navigation = useStack();
  const ledger = useLedger();
  const today = useToday();
  const [unit, setUnit] = useState<PeriodUnit>('day');
  // Undefined follows today, past midnight too.
  const [chosenDay, setChosenDay] = useState<Day>();
  const [filter, setFilter] = useState<EntryFilter>();
  const period = periodOf(unit, chosenDay ?? today);

  function show(shownUnit: PeriodUnit, shown: DayRange): void {
    setUnit(shownUnit);
    setChosenDay(isInRange(today, shown) ? undefined : shown.from);
  }

  function changeUnit(next: PeriodUnit): void {
    setUnit(next);
    if (isInRange(today, periodOf(next, chosenDay ?? today))) setChosenDay(undefined);
  }

  function addEntry(): void {
    navigation.navigate('entryEditor', { id: NEW, ...(unit === 'day' && chosenDay && { date: chosenDay }) });
  }

  return (
    <Screen isTab title="Tracker" actions={<Button label="Add entry" icon="add" small onPress={addEntry} />}>
      <Band>
        <Segments label="Period" labels={UNIT_LABELS} value={unit} onChange={changeUnit} />
        <PeriodStepper
          {...{ unit, period, today }}
          onStep={(steps) => show(unit, stepPeriod(unit, period.from, steps))}
          onToday={() => setChosenDay(undefined)}
        />
        {filter && (
          <View style={layout.wrap}>
            <Chip
              label={filter.category ?? KIND_LABELS[filter.kind]}
              isRemovable
              onPress={() => setFilter(undefined)}
            />
          </View>
        )}
      </Band>
      <EntryList
        {...{ ledger, period, today, filter }}
        header={
          <PeriodSummary {...{ ledger, unit, period, today, filter }} onFilter={setFilter} onShow={show} />
        }
        onClearFilter={() => setFilter(undefined)}
      />
    </Screen>
  );
}
