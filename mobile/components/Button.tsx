import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { controlSurface, themed, usePalette } from '@/styles/theme';
import { SIZE, type Tone } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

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
  return (
    <Pressable
      role="button"
      aria-label={props.spokenLabel ?? label}
      aria-busy={busy}
      disabled={props.disabled}
      onPress={() => busy || props.onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[kind],
        small && styles.small,
        iconOnly && styles.round,
        props.style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    >
      {busy && <ActivityIndicator aria-label="Working" color={palette.ink[tone]} />}
      {icon && !busy && <Icon name={icon} size={iconOnly ? 22 : 18} tone={tone} />}
      {!iconOnly && (
        <AppText variant={small ? 'label' : 'strong'} tone={tone} style={styles.label}>
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const useStyles = themed((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZE.control,
    minWidth: SIZE.target,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: SIZE.controlRadius,
  },
  solid: { backgroundColor: palette.solid.brand },
  outline: controlSurface(palette),
  text: {},
  danger: { backgroundColor: palette.solid.bad },
  dangerOutline: controlSurface(palette),
  small: { minHeight: SIZE.target, paddingHorizontal: 12 },
  round: { minHeight: SIZE.target, width: SIZE.target, paddingHorizontal: 0, borderRadius: SIZE.target / 2 },
  label: { flexShrink: 1, textAlign: 'center' },
  pressed: { opacity: 0.8, transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.4 },
}));
