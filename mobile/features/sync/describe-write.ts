/** A write that didn't sync, in the user's words. */
import type { Ledger } from '@tracker/core/ledger/ledger';
import { definitionOf, fieldOf } from '@tracker/core/records/collections';
import { defaultsOf } from '@tracker/core/records/fields';
import type { Job } from '@tracker/core/records/job';
import { receivedOf } from '@tracker/core/records/payout';
import { fieldText } from '@tracker/core/reports/field-text';
import { recordTypeOf, verbOf } from '@tracker/core/rules/commands';
import { findRecord } from '@tracker/core/rules/context';
import { payOf } from '@tracker/core/rules/pay';
import type { Review } from '@tracker/core/sync/review';
import { editableOf, inputOf, type Write } from '@tracker/core/sync/write';
import { formatDay } from '@tracker/core/values/days';
import type { MoneyFormat } from '@tracker/core/values/money';
import { changedFields, type Values } from '@tracker/core/values/objects';
import type { ErrorBody } from '@tracker/core/values/refusal';
import { capitalized } from '@tracker/core/values/text';
import isEqual from 'fast-deep-equal';

import type { Comparison } from '@/components/ComparisonRows';
import type { FigureData } from '@/components/Figure';

const NOTHING = 'None';

/** A payout's own title is only its date, and the profile's an email. */
export function headingOf({ command, title }: Write): string {
  const type = recordTypeOf(command.type);
  return type === 'profile' ? 'Settings' : type === 'payouts' ? `Payout of ${title}` : title;
}

function kindOf({ command: { type, body } }: Write): string {
  if (type === 'profile.update') return 'Change of settings';
  if (type === 'job.revertPayout') return 'Job back to pending';
  const { noun } = definitionOf(recordTypeOf(type));
  if (verbOf(type) === 'update' && Object.keys(body).length === 0) return capitalized(noun);
  return `${{ create: 'New', update: 'Edited', delete: 'Deleted' }[verbOf(type) as 'create']} ${noun}`;
}

/** Tells it from others of the same name: "New job · Mar 10, 2026 · $500.00". */
export function descriptionOf(write: Write, money: MoneyFormat): string {
  const { command, record, title } = write;
  if (!record) return kindOf(write);
  const day = definitionOf(recordTypeOf(command.type)).dateOf?.(record);
  const amount =
    'total' in record
      ? record.total
      : 'expected' in record
        ? receivedOf(record)
        : 'amount' in record && record.amount;
  const parts = [kindOf(write), day && formatDay(day), amount && money.format(amount)];
  return parts.filter((part) => part && part !== title).join(' · ');
}

/** A refusal names fields as the API does; this names them as the forms do. */
export function reasonText({ command }: Write, { code, message, fields = {} }: ErrorBody): string {
  if (code !== 'invalid') return message;
  const known = definitionOf(recordTypeOf(command.type)).fields;
  const complaints = Object.entries(fields).flatMap(([name, complaint]) =>
    known[name] ? `${known[name].label}: ${complaint}` : [],
  );
  return complaints.join('. ') || "The server doesn't understand this change. It may need an upgrade";
}

function typedValues(card: Write, { state, commands: [command] }: Review): Values {
  return state === 'deleted' || !command ? card.command.body : command.body;
}

export function typedRows(card: Write, outcome: Review, ledger: Ledger, money: MoneyFormat): FigureData[] {
  const type = recordTypeOf(card.command.type);
  const isNew = verbOf(card.command.type) === 'create';
  return Object.entries(inputOf(type, typedValues(card, outcome))).flatMap(([name, typed]) => {
    const field = fieldOf(type, name);
    if (isNew && field.access !== 'required' && isEqual(typed, field.default)) return [];
    return [{ label: field.label, value: fieldText(field, typed, ledger, money) || NOTHING }];
  });
}

/** What the user's version has, beside what is there now. */
export function clashRows(card: Write, outcome: Review, ledger: Ledger, money: MoneyFormat): Comparison[] {
  const type = recordTypeOf(card.command.type);
  const theirs: Values = findRecord(ledger, type, card.command.id) ?? {};
  const mine = verbOf(card.command.type) === 'delete' ? undefined : typedValues(card, outcome);
  const filled = Object.keys(changedFields(defaultsOf(definitionOf(type).fields), editableOf(type, theirs)));
  const names = mine ? Object.keys(mine) : outcome.clashing.length > 0 ? outcome.clashing : filled;
  const row = (label: string, textOf: (values: Values) => string, name?: string): Comparison => ({
    name,
    label,
    values: [mine ? textOf({ ...theirs, ...mine }) : name === names[0] ? 'Deleted' : '', textOf(theirs)],
  });
  const rows = names.map((name) =>
    row(
      fieldOf(type, name).label,
      (values) => fieldText(fieldOf(type, name), values[name], ledger, money) || NOTHING,
      name,
    ),
  );
  if (type !== 'jobs') return rows;
  const earned = row('Commission earned', (job) =>
    money.format(job.status === 'completed' ? payOf(job as Job).commissionAmount : 0),
  );
  return earned.values[0] === earned.values[1] || (!mine && theirs.status !== 'completed')
    ? rows
    : [...rows, earned];
}
