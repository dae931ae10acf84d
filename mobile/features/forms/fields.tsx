import { fieldOf } from '@tracker/core/records/collections';
import { useState, type ReactNode } from 'react';
import { useFormState, type Path } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ChoiceField, type ChoiceFieldProps } from '@/components/ChoiceField';
import type { DateFieldProps } from '@/components/date-field-props';
import { DateField } from '@/components/DateField';
import { Notice } from '@/components/Notice';
import { NumberField } from '@/components/NumberField';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { TimeField } from '@/components/TimeField';

import { useBinding, type Bound } from './use-binding';
import type { Form, FormValues } from './use-form';

interface TextProps<V extends FormValues> extends Bound<V>, Omit<TextFieldProps, 'label'> {
  /** Where the keyboard's Next key goes. */
  next?: Path<V>;
}

function useTextBinding<V extends FormValues>({
  form,
  name,
  label,
  of,
  onEdit,
  next,
  ...input
}: TextProps<V>): TextFieldProps {
  const { onChange, ...binding } = useBinding({ form, name, label, of, onEdit });
  const moveOn = next && {
    enterKeyHint: 'next' as const,
    submitBehavior: 'submit' as const,
    onSubmitEditing: (): void => form.setFocus(next),
  };
  return { ...moveOn, ...input, ...binding, onChangeText: onChange };
}

export function FormText<V extends FormValues>(props: TextProps<V>): ReactNode {
  return <TextField {...useTextBinding(props)} />;
}

/** An amount, or a percentage if that is what the field is in `of`. */
export function FormNumber<V extends FormValues>(props: TextProps<V>): ReactNode {
  const field = props.of && fieldOf(props.of, props.name);
  return (
    <NumberField
      {...useTextBinding(props)}
      percent={field?.kind === 'percent' ? field.decimals : undefined}
    />
  );
}

export function FormSwitch<V extends FormValues>(bound: Bound<V>): ReactNode {
  const { label, value, isLocked, onChange } = useBinding(bound);
  return (
    <SwitchRow
      label={label}
      isOn={value !== ''}
      disabled={isLocked}
      onChange={(isOn) => onChange(isOn ? 'true' : '')}
    />
  );
}

export function FormTime<V extends FormValues>(bound: Bound<V>): ReactNode {
  return <TimeField {...useBinding(bound)} />;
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
  isOpenWhenLocked,
  ...bound
}: Bound<V> & Pick<ChoiceFieldProps, 'hint' | 'choices' | 'isOpenWhenLocked'>): ReactNode {
  return <ChoiceField {...{ hint, choices, isOpenWhenLocked }} {...useBinding(bound)} />;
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
