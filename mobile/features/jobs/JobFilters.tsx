import { describeRange, monthOf, monthRange, type DayRange } from '@tracker/core/days';
import { jobTypeName } from '@tracker/core/figures';
import type { DatePreset, JobFilter } from '@tracker/core/job-search';
import { PAYOUT_LABELS, STATUS_LABELS, UNTYPED } from '@tracker/core/labels';
import type { JobStatus, PayoutStatus } from '@tracker/core/records';
import { invalid } from '@tracker/core/refusal';
import { daySchema } from '@tracker/core/schemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { useDevice } from '@/store/hooks';
import { useToday } from '@/store/today';
import { layout } from '@/styles/theme';

import { FormChoice, FormDate } from '../forms/fields';
import { readForm } from '../forms/read-form';
import { useSubmit, useTextForm } from '../forms/use-form';
import { typeChoices } from './job-type-choices';

interface FilterProps {
  filter: JobFilter;
  onChange(filter: JobFilter): void;
}

const PRESET_LABELS: Record<DatePreset, string> = {
  thisWeek: 'This week',
  lastWeek: 'Last week',
  thisMonth: 'This month',
  lastMonth: 'Last month',
};
const ANY = ['', 'Any'] as const;
const CUSTOM = 'custom';
const rangeSchema = z.object({ from: daySchema, to: daySchema });

export function FilterChips({ filter, onChange }: FilterProps): ReactNode {
  const jobTypes = useDevice((state) => state.ledger.jobTypes);
  const today = useToday();
  const { status, jobTypeId, payoutStatus, dates } = filter;
  const labels: Record<keyof JobFilter, string | undefined> = {
    status: status && STATUS_LABELS[status],
    jobTypeId: jobTypeId === undefined ? undefined : jobTypeName(jobTypes, jobTypeId),
    payoutStatus: payoutStatus && PAYOUT_LABELS[payoutStatus],
    dates: dates && (typeof dates === 'string' ? PRESET_LABELS[dates] : describeRange(dates, today)),
  };
  const chips = Object.entries(labels).flatMap(([name, label]) =>
    label ? (
      <Chip key={name} label={label} isRemovable onPress={() => onChange({ ...filter, [name]: undefined })} />
    ) : (
      []
    ),
  );
  return chips.length > 0 && <View style={layout.wrap}>{chips}</View>;
}

function readRange(from: string, to: string): DayRange {
  const range = readForm(rangeSchema, { from, to });
  if (to < from) throw invalid({ to: "Can't be before the first day" });
  return range;
}

export function FilterSheet({ filter, onChange, onClose }: FilterProps & { onClose(): void }): ReactNode {
  const jobTypes = useDevice((state) => state.ledger.jobTypes);
  const thisMonth = monthRange(monthOf(useToday()));
  const form = useTextForm<Record<keyof JobFilter | keyof DayRange, string>>({
    status: filter.status ?? '',
    payoutStatus: filter.payoutStatus ?? '',
    jobTypeId: filter.jobTypeId === null ? UNTYPED : (filter.jobTypeId ?? ''),
    ...(typeof filter.dates === 'object'
      ? { dates: CUSTOM, ...filter.dates }
      : { dates: filter.dates ?? '', ...thisMonth }),
  });
  const isCustom = useWatch({ control: form.control, name: 'dates' }) === CUSTOM;
  const { submit } = useSubmit(form, async ({ status, payoutStatus, jobTypeId, dates, from, to }) => {
    onChange({
      status: (status as JobStatus) || undefined,
      payoutStatus: (payoutStatus as PayoutStatus) || undefined,
      jobTypeId: jobTypeId === UNTYPED ? null : jobTypeId || undefined,
      dates: isCustom ? readRange(from, to) : (dates as DatePreset) || undefined,
    });
    onClose();
  });

  return (
    <Sheet title="Filter jobs" onClose={onClose} footer={<Button label="Show jobs" onPress={submit} />}>
      <View style={layout.pair}>
        <View style={layout.grow}>
          <FormChoice
            form={form}
            name="status"
            label="Status"
            choices={[ANY, ...Object.entries(STATUS_LABELS)]}
          />
        </View>
        <View style={layout.grow}>
          <FormChoice
            form={form}
            name="payoutStatus"
            label="Payout"
            choices={[ANY, ...Object.entries(PAYOUT_LABELS)]}
          />
        </View>
      </View>
      <FormChoice
        form={form}
        name="jobTypeId"
        label="Job type"
        choices={[ANY, ...typeChoices(jobTypes), [UNTYPED, UNTYPED]]}
      />
      <FormChoice
        form={form}
        name="dates"
        label="Dates"
        choices={[ANY, ...Object.entries(PRESET_LABELS), [CUSTOM, 'Custom']]}
      />
      {isCustom && <FormDate form={form} name="from" label="From" />}
      {isCustom && <FormDate form={form} name="to" label="To" />}
    </Sheet>
  );
}
