import type { Ledger } from '@tracker/core/ledger/ledger';
import { definitionOf } from '@tracker/core/records/collections';
import { fieldText } from '@tracker/core/reports/field-text';
import { recordTypeOf, type CommandType } from '@tracker/core/rules/commands';
import type { MoneyFormat } from '@tracker/core/values/money';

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
export function typedRows({ command }: Write, ledger: Ledger, money: MoneyFormat): FigureData[] {
  return Object.entries(command.body).flatMap(([name, typed]) => {
    const field = definitionOf(recordTypeOf(command.type)).fields[name];
    const value = field && fieldText(field, typed, ledger, money);
    return value && field.access !== 'derived' ? [{ label: field.label, value }] : [];
  });
}
