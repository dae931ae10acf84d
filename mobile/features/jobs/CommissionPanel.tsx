import { fieldOf } from '@tracker/core/records/collections';
import { JOB_FIELDS } from '@tracker/core/records/job';
import { PAY_INPUTS, payComplaints, type PayInput } from '@tracker/core/rules/pay';
import type { MoneyFormat } from '@tracker/core/values/money';
import { fromKeys } from '@tracker/core/values/objects';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useMoney } from '@/components/money-context';

import { readTexts } from '../forms/record-texts';
import type { JobFieldProps } from './job-form';
import { PayPanel } from './PayPanel';

/** The job's figures as typed so far, or what stands in their way. */
function readJob(texts: readonly string[], money: MoneyFormat): PayInput | string {
  const reading = readTexts(
    JOB_FIELDS,
    fromKeys(PAY_INPUTS, (name) => texts[PAY_INPUTS.indexOf(name)] ?? ''),
    money,
  );
  if (!reading.ok) return reading.message;
  const job = reading.value as PayInput;
  const [complaint] = Object.entries(payComplaints(job));
  return complaint ? `${fieldOf('jobs', complaint[0]).label}: ${complaint[1]}` : job;
}

export function CommissionPanel({ form }: JobFieldProps): ReactNode {
  return (
    <PayPanel
      label="Commission summary"
      job={readJob(useWatch({ control: form.control, name: PAY_INPUTS }), useMoney())}
    />
  );
}
