import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps = FieldProps & Omit<InputBoxProps, 'isInvalid' | 'inputRef'>;

export function TextField({ label, hint, error, ref, ...input }: TextFieldProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  return (
    <Field {...{ label, hint, error, ref }} onFocusRequest={() => inputRef.current?.focus()}>
      <InputBox {...input} label={label} isInvalid={error !== undefined} inputRef={inputRef} />
    </Field>
  );
}
