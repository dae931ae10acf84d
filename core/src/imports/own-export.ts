/** Our own CSV also holds the fields that no other file has, each under its label. */
import { definitionOf } from '../records/collections';
import { isEditable, type Field } from '../records/fields';
import { inGroupsOf } from '../values/lists';
import type { Values } from '../values/objects';
import { countHeadings, headingKey, type ImportKind } from './headings';
import { readHundredths } from './numbers';
import type { Row, Table } from './tables';

export function isOwnExport({ headings }: Table): boolean {
  const keys = headings.map(headingKey);
  return (
    keys.includes('jobid') &&
    (keys.includes('payoutid') || (keys.includes('source') && keys.includes('kind')))
  );
}

/** Undoes the export's writing of a field. What it can't read is left for validation to name. */
function valueOf(field: Field, text: string): unknown {
  if (text === '') return field.default;
  switch (field.kind) {
    case 'cents':
      return readHundredths(text, '.') ?? text;
    case 'percent':
    case 'count':
      return Number(text.replace(',', '.'));
    case 'flag':
      return /^(true|yes|1)$/i.test(text);
    case 'choice':
      return text.toLowerCase();
    case 'time':
      return text.replace(/^(?:\S+ )?(\d\d?:\d\d)(:00)?$/, '$1').padStart(5, '0');
    case 'list':
      return text.split(' + ').map((item) => valueOf(field.item, item));
    case 'group': {
      const words = text.toLowerCase().split(' ');
      const named = new Map(inGroupsOf(words, 2) as [string, string][]);
      return Object.fromEntries(
        Object.entries(field.fields).map(([name, part], index) => [
          name,
          valueOf(part, (part.access === 'required' ? words[index] : named.get(name)) ?? ''),
        ]),
      );
    }
    default:
      return text;
  }
}

export interface OwnColumns {
  text(row: Row, headingKey: string): string;
  /** The fields that have no column to choose. */
  values(row: Row): Values;
}

export function ownColumns(table: Table, kind: ImportKind): OwnColumns | undefined {
  if (!isOwnExport(table)) return undefined;
  const keys = table.headings.map(headingKey);
  const others = Object.entries(definitionOf(kind).fields)
    .map(([name, field]) => ({ name, field, index: keys.indexOf(headingKey(field.label)) }))
    .filter(
      ({ field, index }) =>
        index >= 0 && isEditable(field) && (field.kind === 'group' || countHeadings([field.label]) === 0),
    );
  return {
    text: ({ cells }, key) => String(cells[keys.indexOf(key)] ?? ''),
    values: ({ cells }) =>
      Object.fromEntries(
        others.map(({ name, field, index }) => [name, valueOf(field, String(cells[index] ?? ''))]),
      ),
  };
}
