import { fieldOf, type RecordType } from '@tracker/core/records/collections';
import type { Ref } from 'react';
import { useController, type Path } from 'react-hook-form';

import type { FieldHandle } from '@/components/Field';

import { useIsLocked } from './locked-fields';
import type { Form, FormValues } from './use-form';

export interface Bound<V extends FormValues> {
  form: Form<V>;
  name: Path<V>;
  /** By default the label that the field has in `of`. */
  label?: string;
  of?: RecordType;
  /** Hears the user's own changes, after the form has. */
  onEdit?(value: string, before: string): void;
}

export interface Binding<T = string> {
  ref: Ref<FieldHandle>;
  label: string;
  value: T;
  error: string | undefined;
  isLocked: boolean;
  onChange(value: T): void;
}

export function useBinding<V extends FormValues>({ form, name, label, of, onEdit }: Bound<V>): Binding {
  const { field, fieldState } = useController({ control: form.control, name });
  return {
    ref: field.ref,
    label: label ?? (of ? fieldOf(of, name).label : name),
    value: field.value,
    error: fieldState.error?.message,
    isLocked: useIsLocked(name),
    onChange(value) {
      field.onChange(value);
      onEdit?.(value, field.value);
    },
  };
}

/** For a group or a list, whose text is the JSON of its parts' texts. */
export function usePartsBinding<Parts, V extends FormValues>(bound: Bound<V>): Binding<Parts> {
  const { value, onChange, ...binding } = useBinding(bound);
  return {
    ...binding,
    value: JSON.parse(value || 'null') as Parts,
    onChange: (parts) => onChange(parts ? JSON.stringify(parts) : ''),
  };
}
