import {
  EVERY_LABELS,
  PAY_SCHEDULE_FIELDS,
  PAY_TERM_FIELDS,
  type PaySchedule,
} from '@tracker/core/records/pay-terms';
import { inputSchema } from '@tracker/core/records/schemas';
import { payPeriodOf } from '@tracker/core/reports/pay-periods';
import { describeRange, formatDay, monthOf, monthRange, weekRange } from '@tracker/core/values/days';
import type { ReactNode } from 'react';

import { ChoiceField, type Choices } from '@/components/ChoiceField';
import { DateField } from '@/components/DateField';
import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { useToday } from '@/store/today';

import { readTexts } from '../forms/record-texts';
import { usePartsBinding } from '../forms/use-binding';
import type { Form } from '../forms/use-form';
import type { TermsValues } from './TermsQuestions';

type ScheduleTexts = Record<keyof PaySchedule, string>;

const CHOICES: Choices = [['', 'No fixed payday'], ...Object.entries(EVERY_LABELS)];
const { every: EVERY, startDate: START, daysUntilPaid: DAYS } = PAY_SCHEDULE_FIELDS;

export function ScheduleFields({ form }: { form: Form<TermsValues> }): ReactNode {
  const money = useMoney();
  const today = useToday();
  const {
    value: texts,
    ref,
    error,
    onChange,
  } = usePartsBinding<ScheduleTexts | null, TermsValues>({ form, name: 'paySchedule' });
  const change = (edit: Partial<ScheduleTexts>): void =>
    onChange({ every: '', startDate: '', daysUntilPaid: '', ...texts, ...edit });
  const reading = texts && readTexts(PAY_SCHEDULE_FIELDS, texts, money);
  const schedule = reading?.ok
    ? inputSchema(PAY_TERM_FIELDS.paySchedule).safeParse(reading.value).data
    : undefined;
  const period = schedule ? payPeriodOf(schedule as PaySchedule, today) : undefined;

  function choose(every: string): void {
    const usualStart = every.includes('month') ? monthRange(monthOf(today)).from : weekRange(today).from;
    if (every) change({ every, startDate: usualStart });
    else onChange(null);
  }

  return (
    <>
      <ChoiceField
        {...{ ref, error }}
        label={EVERY.label}
        choices={CHOICES}
        value={texts?.every ?? ''}
        onChange={choose}
      />
      {texts && texts.every !== 'half_month' && (
        <DateField
          label={START.label}
          value={texts.startDate}
          onChange={(startDate) => change({ startDate })}
        />
      )}
      {texts && (
        <TextField
          label={DAYS.label}
          hint="Counted from a period's last day."
          inputMode="numeric"
          placeholder="0"
          value={texts.daysUntilPaid}
          onChangeText={(daysUntilPaid) => change({ daysUntilPaid })}
        />
      )}
      {period?.payday && (
        <Notice
          signal="brand"
          message={`${describeRange(period, today)} is paid on ${formatDay(period.payday, 'EEEE, MMM d')}.`}
        />
      )}
    </>
  );
}
