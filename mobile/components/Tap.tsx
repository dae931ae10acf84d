import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** Anything that can be tapped and isn't a plain button. It dims while pressed. */
export function Tap({ role = 'button', style, onPress, ...rest }: TapProps): ReactNode {
  // On the web only buttons answer the space bar by themselves.
  const keys = role !== 'button' && {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...rest}
      {...keys}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
