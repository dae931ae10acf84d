import { definitionOf, type Collection } from '../records/collections';
import { companyName, type CompanyId } from '../records/company';
import type { Field } from '../records/fields';
import { findRecord, type Records } from '../rules/context';
import { formatDay, formatTime } from '../values/days';
import type { MoneyFormat } from '../values/money';
import type { Values } from '../values/objects';
import { formatCount } from '../values/text';

/** A field's value in the user's words, or empty text if it has none. */
export function fieldText(field: Field, value: unknown, records: Records, money: MoneyFormat): string {
  if (field.kind === 'id' && field.to === 'companies') return companyName(records, value as CompanyId);
  if (value === null || value === undefined) return '';
  switch (field.kind) {
    case 'cents':
      return money.format(Number(value));
    case 'percent':
      return `${money.rateText(Number(value))}%`;
    case 'count':
      return field.isDistance ? money.distance(Number(value)) : String(value);
    case 'day':
      return formatDay(String(value));
    case 'time':
      return formatTime(String(value));
    case 'flag':
      return value ? 'Yes' : 'No';
    case 'choice':
      return field.labels[String(value)] ?? String(value);
    case 'id': {
      const type = field.to as Collection;
      const record = findRecord(records, type, String(value));
      return record ? definitionOf(type).titleOf(record) : `A deleted ${definitionOf(type).noun}`;
    }
    case 'group': {
      const parts = Object.entries(field.fields).filter(([name]) => (value as Values)[name]);
      const textOf = ([name, part]: [string, Field]): string =>
        (['choice', 'cents', 'text'].includes(part.kind) ? '' : `${part.label} `) +
        fieldText(part, (value as Values)[name], records, money);
      return parts.map(textOf).join(' · ');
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
