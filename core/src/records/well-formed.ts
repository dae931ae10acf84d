import type { Values } from '../values/objects';
import type { Field, Fields } from './fields';

function fits(field: Field, value: unknown): boolean {
  if (value === null) return field.isNullable;
  switch (field.kind) {
    case 'list':
      return Array.isArray(value) && value.every((item) => fits(field.item, item));
    case 'group':
      return isWellFormed(field.fields, value, true);
    case 'choice':
      return String(value) in field.labels;
    case 'day':
      return /^\d{4}-\d\d-\d\d$/.test(String(value));
    case 'flag':
      return typeof value === 'boolean';
    case 'cents':
    case 'count':
      return Number.isInteger(value);
    default:
      return typeof value === (field.kind === 'percent' ? 'number' : 'string');
  }
}

/** Whether each value is of its field's kind, so that the rules can run on it. Start-up has no time for the schemas. */
export function isWellFormed(fields: Fields, values: unknown, isCreation: boolean): boolean {
  if (typeof values !== 'object' || values === null) return false;
  return Object.entries(fields).every(([name, field]) => {
    const value = (values as Values)[name];
    return value === undefined ? !isCreation || field.access !== 'required' : fits(field, value);
  });
}
