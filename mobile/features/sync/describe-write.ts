/** A write that didn't sync, in the user's words. */
import type { Ledger } from '@tracker/core/ledger/ledger';
import { definitionOf, fieldOf } from '@tracker/core/records/collections';
import { defaultsOf } from '@tracker/core/records/fields';
import type { Job } from '@tracker/core/records/job';
import { fieldText } from '@tracker/core/reports/field-text';
import { recordTypeOf, verbOf } from '@tracker/core/rules/commands';
import { commissionOf } from '@tracker/core/rules/commission';
import { findRecord } from '@tracker/core/rules/context';
import type { Review } from '@tracker/core/sync/review';
import { editableOf, inputOf, type Write } from '@tracker/core/sync/write';
import { formatDay } from '@tracker/core/values/days';
import type { MoneyFormat } from '@tracker/core/values/money';
import { changedFields, type Values } from '@tracker/core/values/objects';
import type { ErrorBody } from '@tracker/core/values/refusal';
import isEqual from 'fast-deep-equal';

import type { Comparison } from '@/components/ComparisonRows';
import type { FigureData } from '@/components/Figure';

const NOTHING = 'None';

function kindOf({ command: { type } }: Write): string {
  if (type === 'profile.update') return 'Change of settings';
  if (type === 'job.revertPayout') return 'Job back to pending';
  const { noun } = definitionOf(recordTypeOf(type));
  return `${{ create: 'New', update: 'Edited', delete: 'Deleted' }[verbOf(type) as 'create']} ${noun}`;
}

/** Tells it from others of the same name: "New job · Mar 10, 2026 · $500.00". */
export function descriptionOf(write: Write, money: MoneyFormat): string {
  const { command, record, title } = write;
  if (!record) return kindOf(write);
  const day = definitionOf(recordTypeOf(command.type)).dateOf?.(record);
  const amount = 'total' in record ? record.total : 'amount' in record && record.amount;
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
    if (isNew && field.access === 'optional' && isEqual(typed, field.default)) return [];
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
  const row = (label: string, textOf: (values: Values) => string): Comparison => ({
    label,
    values: [mine ? textOf({ ...theirs, ...mine }) : 'Deleted', textOf(theirs)],
  });
  const rows = names.map((name) =>
    row(
      fieldOf(type, name).label,
      (values) => fieldText(fieldOf(type, name), values[name], ledger, money) || NOTHING,
    ),
  );
  if (type !== 'jobs') return rows;
  const earned = row('Commission earned', (job) =>
    money.format(job.status === 'completed' ? commissionOf(job as Job) : 0),
  );
  return earned.values[0] === earned.values[1] || (!mine && theirs.status !== 'completed')
    ? rows
    : [...rows, earned];
}
