import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { layout } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

import { AppText } from './AppText';
import { spokenName } from './spoken-name';

interface SwitchRowProps {
  label: string;
  spokenLabel?: string;
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

/** The words toggle the switch too, which makes the whole row the target. */
export function SwitchRow({ label, spokenLabel, isOn, disabled, onChange }: SwitchRowProps): ReactNode {
  return (
    <View style={layout.row}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!isOn)}
        style={styles.words}
      >
        <AppText>{label}</AppText>
      </Pressable>
      <Switch
        {...spokenName(spokenLabel ?? label)}
        value={isOn}
        disabled={disabled}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, justifyContent: 'center', minHeight: SIZE.target },
});
