import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { controlSurface, inputText, lockedSurface, themed, usePalette } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  isInvalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  inputRef?: Ref<TextInput>;
}

/** A text input in its outline, with room for a unit, an icon or a button at either end. */
export function InputBox({ label, isInvalid, before, after, inputRef, ...input }: InputBoxProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        input.readOnly && styles.locked,
        isInvalid && styles.invalid,
        isFocused && (isInvalid ? styles.focusedInvalid : styles.focused),
      ]}
    >
      {before && <View style={styles.before}>{before}</View>}
      <TextInput
        {...input}
        ref={inputRef}
        aria-label={label}
        aria-invalid={isInvalid}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        placeholderTextColor={palette.ink.quiet}
        style={[styles.input, before ? styles.afterUnit : null, input.multiline && styles.multiline]}
        onFocus={(event) => {
          setIsFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          input.onBlur?.(event);
        }}
      />
      {after}
    </View>
  );
}

const useStyles = themed((palette) => ({
  box: { ...controlSurface(palette), flexDirection: 'row', alignItems: 'center' },
  focused: { borderColor: palette.mark.brand, boxShadow: `0px 0px 0px 1px ${palette.mark.brand}` },
  focusedInvalid: { boxShadow: `0px 0px 0px 1px ${palette.mark.bad}` },
  locked: lockedSurface(palette),
  invalid: { borderColor: palette.mark.bad },
  before: { paddingLeft: 12 },
  input: {
    ...inputText(palette),
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.control - 2,
    paddingHorizontal: 12,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  afterUnit: { paddingLeft: 6 },
  multiline: { minHeight: 88, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
}));
