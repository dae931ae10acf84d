import { fieldOf, type RecordType } from '@tracker/core/records/collections';
import { useState, type ReactNode, type Ref } from 'react';
import { useController, useFormState, type Path } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ChoiceField, type ChoiceFieldProps } from '@/components/ChoiceField';
import type { DateFieldProps } from '@/components/date-field-props';
import { DateField } from '@/components/DateField';
import type { FieldHandle } from '@/components/Field';
import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { TextField, type TextFieldProps } from '@/components/TextField';

import type { Form, FormValues } from './use-form';

interface Bound<V extends FormValues> {
  form: Form<V>;
  name: Path<V>;
  /** By default the label that the field has in `of`. */
  label?: string;
  of?: RecordType;
  /** Hears the user's own changes, after the form has. */
  onEdit?(value: string): void;
}

interface TextProps<V extends FormValues> extends Bound<V>, Omit<TextFieldProps, 'label'> {
  /** Where the keyboard's Next key goes. */
  next?: Path<V>;
}

interface Binding {
  ref: Ref<FieldHandle>;
  label: string;
  value: string;
  error: string | undefined;
  onChange(value: string): void;
}

function useBinding<V extends FormValues>({ form, name, label, of, onEdit }: Bound<V>): Binding {
  const { field, fieldState } = useController({ control: form.control, name });
  const error = fieldState.error?.message;
  return {
    ref: field.ref,
    label: label ?? (of ? fieldOf(of, name).label : name),
    value: field.value,
    error,
    onChange(value) {
      field.onChange(value);
      onEdit?.(value);
    },
  };
}

export function FormText<V extends FormValues>({
  form,
  name,
  label,
  of,
  onEdit,
  next,
  ...input
}: TextProps<V>): ReactNode {
  const { onChange, error, ...binding } = useBinding({ form, name, label, of, onEdit });
  const moveOn = next && {
    enterKeyHint: 'next' as const,
    submitBehavior: 'submit' as const,
    onSubmitEditing: (): void => form.setFocus(next),
  };
  return (
    <TextField {...moveOn} {...input} {...binding} error={error ?? input.error} onChangeText={onChange} />
  );
}

/** An amount, or with `isRate` a percentage. What can't be read is explained once the field is left. */
export function FormNumber<V extends FormValues>({
  isRate,
  ...props
}: TextProps<V> & { isRate?: boolean }): ReactNode {
  const money = useMoney();
  const [leftAs, setLeftAs] = useState<{ text: string; complaint: string }>();
  const unit = (
    <AppText aria-hidden tone="quiet" style={isRate && { paddingRight: 12 }}>
      {isRate ? '%' : money.symbol}
    </AppText>
  );
  const text: string = props.form.getValues(props.name);
  return (
    <FormText
      inputMode="decimal"
      autoComplete="off"
      placeholder={isRate ? undefined : money.amountText(0)}
      {...(isRate ? { after: unit } : { before: unit })}
      {...props}
      error={leftAs?.text === text ? leftAs.complaint : undefined}
      onEdit={(value) => {
        setLeftAs(undefined);
        props.onEdit?.(value);
      }}
      onBlur={() => {
        const typed: string = props.form.getValues(props.name);
        const reading = isRate ? money.readRate(typed) : money.readAmount(typed);
        if (!reading.ok) setLeftAs({ text: typed, complaint: reading.message });
      }}
    />
  );
}

export function FormPassword<V extends FormValues>({
  isNew,
  ...props
}: TextProps<V> & { label: string; isNew?: boolean }): ReactNode {
  const [isShown, setIsShown] = useState(false);
  return (
    <FormText
      {...props}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      after={
        <Button
          label={`${isShown ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          iconOnly
          kind="text"
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}

export function FormChoice<V extends FormValues>({
  hint,
  choices,
  ...bound
}: Bound<V> & Pick<ChoiceFieldProps, 'hint' | 'choices'>): ReactNode {
  return <ChoiceField {...{ hint, choices }} {...useBinding(bound)} />;
}

export function FormDate<V extends FormValues>({
  latest,
  ...bound
}: Bound<V> & Pick<DateFieldProps, 'latest'>): ReactNode {
  const { error, ...binding } = useBinding(bound);
  // The API's complaint names a format, which a picker never shows.
  const complaint = error && binding.value === '' ? 'Choose a date' : error;
  return <DateField latest={latest} {...binding} error={complaint} />;
}

/** What went wrong with the last submit, unless it is shown beside a field. */
export function FormError<V extends FormValues>({
  form,
  isBanner,
}: {
  form: Form<V>;
  isBanner?: boolean;
}): ReactNode {
  const { errors } = useFormState({ control: form.control });
  return <Notice signal="bad" isBanner={isBanner} message={errors.root?.message} />;
}
