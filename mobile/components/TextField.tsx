import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';
import { RevealContext } from './Page';

export type TextFieldProps = FieldProps & Omit<InputBoxProps, 'isInvalid' | 'inputRef'>;

export function TextField({ label, hint, error, isLocked, ref, ...input }: TextFieldProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const reveal = useContext(RevealContext);
  // iOS keeps a one-line field clear of the keyboard by itself, but not one of several lines.
  useEffect(() => {
    if (!input.multiline) return undefined;
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      if (inputRef.current?.isFocused()) reveal(inputRef.current);
    });
    return () => shown.remove();
  }, [input.multiline, reveal]);
  return (
    <Field {...{ label, hint, error, isLocked, ref }} onFocusRequest={() => inputRef.current?.focus()}>
      <InputBox
        {...input}
        readOnly={isLocked}
        label={label}
        isInvalid={error !== undefined}
        inputRef={inputRef}
      />
    </Field>
  );
}
