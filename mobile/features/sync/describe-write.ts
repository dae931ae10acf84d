import type { CommandType } from '@tracker/core/commands';
import { formatDay } from '@tracker/core/days';
import { jobTypeName } from '@tracker/core/figures';
import { BASIS_LABELS, KIND_LABELS, STATUS_LABELS } from '@tracker/core/labels';
import type { Ledger } from '@tracker/core/ledger';
import type { MoneyFormat } from '@tracker/core/money';

import type { FigureData } from '@/components/Figure';
import type { Write } from '@/store/queue';

export const WRITE_TITLES: Record<CommandType, string> = {
  'profile.update': 'Change of settings',
  'jobType.create': 'New job type',
  'jobType.update': 'Edit of a job type',
  'jobType.delete': 'Deletion of a job type',
  'job.create': 'New job',
  'job.update': 'Edit of a job',
  'job.delete': 'Deletion of a job',
  'job.revertPayout': 'Job back to pending',
  'entry.create': 'New entry',
  'entry.update': 'Edit of an entry',
  'entry.delete': 'Deletion of an entry',
  'payout.create': 'Payout',
  'payout.update': 'Edit of a payout',
  'payout.delete': 'Payout reverted',
};

/** What the user typed, as label and value rows. */
export function typedRows(
  { command }: Write,
  jobTypes: Ledger['jobTypes'],
  money: MoneyFormat,
): FigureData[] {
  const text = String;
  const amount = (value: unknown): string => money.format(Number(value));
  const day = (value: unknown): string => formatDay(String(value));
  const rate = (value: unknown): string => `${money.rateText(Number(value))}%`;
  const oneOf = (labels: Record<string, string>) => (value: unknown) => labels[String(value)] ?? '';
  const fields: Record<string, [label: string, show: (value: unknown) => string]> = {
    client: ['Client', text],
    address: ['Address', text],
    jobTypeId: ['Job type', (id) => jobTypeName(jobTypes, String(id))],
    status: ['Status', oneOf(STATUS_LABELS)],
    scheduledDate: ['Scheduled date', day],
    completedDate: ['Completed on', day],
    total: ['Job total', amount],
    materialCost: ['Material cost', amount],
    otherCost: ['Other cost', amount],
    commissionBasis: ['Commission basis', oneOf(BASIS_LABELS)],
    commissionRate: ['Commission rate', rate],
    notes: ['Notes', text],
    date: ['Date', day],
    kind: ['Kind', oneOf(KIND_LABELS)],
    category: ['Category', text],
    amount: ['Amount', amount],
    note: ['Note', text],
    paidDate: ['Paid on', day],
    jobIds: ['Jobs', (ids) => String((ids as string[]).length)],
    name: ['Name', text],
    businessName: ['Business name', text],
    currency: ['Currency', text],
    defaultRate: ['Default rate', rate],
    defaultBasis: ['Default basis', oneOf(BASIS_LABELS)],
  };
  return Object.entries(command.body).flatMap(([name, value]) => {
    const field = fields[name];
    return field && value !== null && value !== '' ? [{ label: field[0], value: field[1](value) }] : [];
  });
}
