import { definitionOf, type Collection } from '../records/collections';
import type { Field } from '../records/fields';
import { findRecord, type Records } from '../rules/context';
import { formatDay } from '../values/days';
import type { MoneyFormat } from '../values/money';
import { formatCount } from '../values/text';

/** A field's value in the user's words, or empty text if it has none. */
export function fieldText(field: Field, value: unknown, records: Records, money: MoneyFormat): string {
  if (value === null || value === undefined) return '';
  switch (field.kind) {
    case 'cents':
      return money.format(Number(value));
    case 'percent':
      return `${money.rateText(Number(value))}%`;
    case 'day':
      return formatDay(String(value));
    case 'flag':
      return value ? 'Yes' : 'No';
    case 'choice':
      return field.labels[String(value)] ?? String(value);
    case 'id': {
      const type = field.to as Collection;
      const record = findRecord(records, type, String(value));
      return record ? definitionOf(type).titleOf(record) : `A deleted ${definitionOf(type).noun}`;
    }
    case 'list': {
      const items = value as unknown[];
      if (field.item.kind === 'id') return formatCount(items.length);
      return items.map((item) => fieldText(field.item, item, records, money)).join(', ');
    }
    default:
      return String(value);
  }
}
