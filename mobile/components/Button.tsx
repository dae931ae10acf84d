import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton, Button as PaperButton } from 'react-native-paper';
import Animated from 'react-native-reanimated';

import { controlSurface, themed, usePalette } from '@/styles/theme';
import { SIZE, type Tone } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { usePressSpring } from './use-press-spring';

type ButtonKind = 'solid' | 'outline' | 'text' | 'danger' | 'dangerOutline';

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: ButtonKind;
  icon?: IconName;
  /** Round, with the label for screen readers only. */
  iconOnly?: boolean;
  /** For headers, banners and rows. */
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, where the label alone wouldn't tell several buttons apart. */
  spokenLabel?: string;
  /** Places the button among its neighbours, and may give its least height. */
  style?: StyleProp<ViewStyle>;
}

const TONES: Record<ButtonKind, Tone> = {
  solid: 'onSolid',
  outline: 'brand',
  text: 'brand',
  danger: 'onSolid',
  dangerOutline: 'bad',
};

export function Button({
  label,
  kind = 'solid',
  icon,
  iconOnly,
  small,
  busy,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[kind];
  const press = usePressSpring(props.disabled);
  const { minHeight = small ? SIZE.target : SIZE.control } = StyleSheet.flatten([props.style]);
  const shared = {
    ...press.handlers,
    accessibilityLabel: props.spokenLabel ?? label,
    'aria-busy': busy,
    disabled: props.disabled,
    rippleColor: 'transparent',
    onPress: () => busy || props.onPress(),
  };
  const symbol = busy ? (
    <ActivityIndicator aria-label="Working" color={palette.ink[tone]} />
  ) : (
    icon && <Icon name={icon} size={iconOnly ? 22 : 18} tone={tone} />
  );

  return (
    <Animated.View style={[props.style, press.style]}>
      {iconOnly ? (
        <IconButton
          {...shared}
          icon={() => symbol}
          hitSlop={0}
          style={styles.roundFrame}
          contentStyle={[styles[kind], styles.round]}
        />
      ) : (
        <PaperButton
          {...shared}
          mode="contained"
          style={styles.frame}
          contentStyle={[styles.button, styles[kind], small && styles.small, { minHeight }]}
          // Paper cuts its own label to one line. In the icon's place, ours wraps when text is large.
          labelStyle={styles.hidden}
          icon={() => (
            <View style={styles.face}>
              {symbol}
              <AppText variant={small ? 'label' : 'strong'} tone={tone} style={styles.label}>
                {label}
              </AppText>
            </View>
          )}
        >
          {null}
        </PaperButton>
      )}
    </Animated.View>
  );
}

// How far Paper moves a contained button's icon to the right.
const ICON_SHIFT = 16;

const useStyles = themed((palette) => ({
  frame: { minWidth: SIZE.target, borderRadius: SIZE.controlRadius, backgroundColor: 'transparent' },
  roundFrame: { width: SIZE.target, height: SIZE.target, margin: 0, overflow: 'visible' },
  button: {
    flexDirection: 'column',
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: SIZE.controlRadius,
  },
  solid: { backgroundColor: palette.solid.brand },
  outline: controlSurface(palette),
  text: {},
  danger: { backgroundColor: palette.solid.bad },
  dangerOutline: controlSurface(palette),
  small: { paddingHorizontal: 12 },
  round: { minHeight: SIZE.target, borderRadius: SIZE.target / 2 },
  face: { flexDirection: 'row', alignItems: 'center', gap: 6, left: -ICON_SHIFT },
  label: { flexShrink: 1, textAlign: 'center' },
  hidden: { display: 'none' },
}));
