import type { EditableOf, RecordOf, RecordType } from '@tracker/core/records/collections';
import { useMemo } from 'react';

import { useMoney } from '@/components/money-context';

import { textsOf, textsSchema, type FieldName } from './record-texts';
import { useTextForm, type Form } from './use-form';

/** A form for some of a record's fields. `names` must be a constant. */
export function useRecordForm<T extends RecordType, Name extends FieldName<T>>(
  type: T,
  names: readonly Name[],
  record: Partial<RecordOf[T]>,
): Form<Record<Name, string>, Pick<EditableOf<T>, Name>> {
  const money = useMoney();
  const schema = useMemo(() => textsSchema(type, money, names), [type, money, names]);
  return useTextForm(schema, textsOf(type, record, money, names));
}
