import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { controlSurface, inputText, lockedSurface, themed, usePalette } from '@/styles/theme';
import { SIZE, WEB_FONT } from '@/styles/tokens';

import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';
import { Sheet } from './Sheet';
import { spokenName } from './spoken-name';

/** Values are strings because the web's picker gives back nothing else. */
export type Choices = readonly (readonly [value: string, label: string])[];

export interface ChoiceFieldProps extends FieldProps {
  choices: Choices;
  /** It only looks locked, so that picking another choice can be answered with the reason. */
  isOpenWhenLocked?: boolean;
  value: string;
  onChange(value: string): void;
}

export function ChoiceField({
  choices,
  value,
  onChange,
  isOpenWhenLocked,
  ...field
}: ChoiceFieldProps): ReactNode {
  const styles = useStyles();
  const { ink } = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const isDialog = Platform.OS === 'android';
  const isEnabled = !field.isLocked || !!isOpenWhenLocked;
  const chosenLabel = choices.find(([choice]) => choice === value)?.[1] ?? '';
  const picker = (
    <Picker
      // TalkBack reads the name in place of the choice.
      {...spokenName(isDialog ? `${field.label}, ${chosenLabel}` : field.label)}
      enabled={isEnabled}
      prompt={field.label}
      selectedValue={value}
      onValueChange={(chosen) => chosen !== value && onChange(chosen)}
      dropdownIconColor={ink.quiet}
      style={isWheel ? undefined : [styles.picker, field.isLocked && styles.locked]}
      itemStyle={styles.wheelItem}
    >
      {choices.map(([choice, label]) => (
        <Picker.Item
          key={choice}
          value={choice}
          label={label}
          style={isDialog ? styles.dialogItem : undefined}
        />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <Field {...field}>
        <View style={[styles.box, field.isLocked && styles.locked]}>{picker}</View>
      </Field>
    );
  }
  const close = (): void => setIsOpen(false);
  return (
    <Field {...field}>
      <PickerButton
        label={field.label}
        text={chosenLabel}
        icon="chevron-down"
        onPress={() => setIsOpen(isEnabled)}
      />
      {isOpen && (
        <Sheet title={field.label} onClose={close} footer={<Button label="Done" onPress={close} />}>
          {picker}
        </Sheet>
      )}
    </Field>
  );
}

const useStyles = themed((palette) => ({
  box: {
    ...controlSurface(palette),
    justifyContent: 'center',
    ...Platform.select({ web: { paddingRight: 8 }, android: { overflow: 'hidden' as const } }),
  },
  locked: lockedSurface(palette),
  picker: {
    ...inputText(palette),
    ...Platform.select({
      web: {
        height: SIZE.control - 2,
        width: '100%' as const,
        paddingLeft: 8,
        borderWidth: 0,
        borderRadius: SIZE.controlRadius,
        backgroundColor: palette.card,
        fontFamily: WEB_FONT,
      },
    }),
  },
  // Android would take the rows' colours from the theme that the app started in.
  dialogItem: { ...inputText(palette), backgroundColor: palette.card },
  wheelItem: { color: palette.ink.plain },
}));
