import { companyName } from '@tracker/core/records/company';
import { PAYOUT_LABELS, STATUS_LABELS, type JobStatus, type PayoutStatus } from '@tracker/core/records/job';
import { jobTypeName, UNTYPED } from '@tracker/core/records/job-type';
import { daySchema } from '@tracker/core/records/schemas';
import type { JobFilter } from '@tracker/core/reports/job-search';
import { PRESET_LABELS, type DatePreset } from '@tracker/core/values/date-presets';
import { describeRange, monthOf, monthRange } from '@tracker/core/values/days';
import { omit } from '@tracker/core/values/objects';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { useLedger } from '@/store/hooks';
import { useToday } from '@/store/today';
import { layout } from '@/styles/theme';

import { FormChoice, FormDate } from '../forms/fields';
import { useSubmit, useTextForm } from '../forms/use-form';
import { companyChoices } from '../pay-terms/CompanyField';
import { typeChoices } from './job-type-choices';

interface FilterProps {
  filter: JobFilter;
  onChange(filter: JobFilter): void;
}

const ANY = ['', 'Any'] as const;
const ANY_COMPANY = 'any';
const CUSTOM = 'custom';
const STATUS_CHOICES = { open: 'Open', ...STATUS_LABELS };

const QUICK_FILTERS = [
  ['Today', 'dates', 'today'],
  ['Open', 'status', 'open'],
  ['Unpaid', 'payoutStatus', 'pending'],
] as const;

export function FilterChips({ filter, onChange }: FilterProps): ReactNode {
  const ledger = useLedger();
  const today = useToday();
  const { status, jobTypeId, companyId, payoutStatus, dates } = filter;
  const labels: Record<keyof JobFilter, string | undefined> = {
    status: status && STATUS_CHOICES[status],
    jobTypeId: jobTypeId === undefined ? undefined : jobTypeName(ledger.jobTypes, jobTypeId),
    companyId: companyId === undefined ? undefined : companyName(ledger, companyId),
    payoutStatus: payoutStatus && PAYOUT_LABELS[payoutStatus],
    dates: dates && (typeof dates === 'string' ? PRESET_LABELS[dates] : describeRange(dates, today)),
  };
  const quickNames = QUICK_FILTERS.flatMap(([, name, value]) => (filter[name] === value ? name : []));
  const others = Object.entries(omit(labels, quickNames));
  return (
    <View style={layout.wrap}>
      {QUICK_FILTERS.map(([label, name, value]) => (
        <Chip
          key={label}
          label={label}
          isSelected={quickNames.includes(name)}
          onPress={() =>
            onChange({ ...omit(filter, quickNames), ...(filter[name] !== value && { [name]: value }) })
          }
        />
      ))}
      {others.map(
        ([name, label]) =>
          label && (
            <Chip
              key={name}
              label={label}
              isRemovable
              onPress={() => onChange({ ...filter, [name]: undefined })}
            />
          ),
      )}
    </View>
  );
}

const filterSchema = z
  .record(z.enum(['status', 'payoutStatus', 'jobTypeId', 'companyId', 'dates', 'from', 'to']), z.string())
  .superRefine(({ dates, from, to }, context) => {
    if (dates !== CUSTOM) return;
    const complain = (name: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message });
    for (const [name, day] of Object.entries({ from, to })) {
      for (const { message } of daySchema.safeParse(day).error?.issues ?? []) complain(name, message);
    }
    if (to < from) complain('to', "Can't be before the first day");
  })
  .transform(({ status, payoutStatus, jobTypeId, companyId, dates, from, to }): JobFilter => ({
    status: (status as JobStatus) || undefined,
    payoutStatus: (payoutStatus as PayoutStatus) || undefined,
    jobTypeId: jobTypeId === UNTYPED ? null : jobTypeId || undefined,
    companyId: companyId === ANY_COMPANY ? undefined : companyId || null,
    dates: dates === CUSTOM ? { from, to } : (dates as DatePreset) || undefined,
  }));

export function FilterSheet({ filter, onChange, onClose }: FilterProps & { onClose(): void }): ReactNode {
  const ledger = useLedger();
  const thisMonth = monthRange(monthOf(useToday()));
  const form = useTextForm(filterSchema, {
    status: filter.status ?? '',
    payoutStatus: filter.payoutStatus ?? '',
    jobTypeId: filter.jobTypeId === null ? UNTYPED : (filter.jobTypeId ?? ''),
    companyId: filter.companyId === undefined ? ANY_COMPANY : (filter.companyId ?? ''),
    ...(typeof filter.dates === 'object'
      ? { dates: CUSTOM, ...filter.dates }
      : { dates: filter.dates ?? '', ...thisMonth }),
  });
  const isCustom = useWatch({ control: form.control, name: 'dates' }) === CUSTOM;
  const submit = useSubmit(form, async (chosen) => {
    onChange(chosen);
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
            choices={[ANY, ...Object.entries(STATUS_CHOICES)]}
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
        choices={[ANY, ...typeChoices(ledger.jobTypes), [UNTYPED, UNTYPED]]}
      />
      {ledger.companies.size > 0 && (
        <FormChoice
          form={form}
          of="jobs"
          name="companyId"
          choices={[[ANY_COMPANY, 'Any'], ...companyChoices(ledger)]}
        />
      )}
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
