import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { onSpaceBar } from './space-bar';
import { usePressSpring } from './use-press-spring';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

const SpringyPressable = Animated.createAnimatedComponent(Pressable);

/** Anything that can be tapped and isn't a plain button. */
export function Tap({ role = 'button', style, onPress, ...rest }: TapProps): ReactNode {
  const press = usePressSpring(rest.disabled);
  return (
    <SpringyPressable
      {...rest}
      {...press.handlers}
      {...(role !== 'button' && onSpaceBar(onPress))}
      role={role}
      onPress={() => onPress()}
      style={[style, press.style]}
    />
  );
}
