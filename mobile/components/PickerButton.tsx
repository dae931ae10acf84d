import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { controlSurface, layout, themed } from '@/styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';

interface PickerButtonProps {
  label: string;
  text: string;
  icon: IconName;
  onPress(): void;
}

/** Looks like a field, and opens one of the phone's pickers. */
export function PickerButton({ label, text, icon, onPress }: PickerButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      aria-label={label}
      aria-valuetext={text}
      style={styles.button}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <AppText numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.75} style={layout.grow}>
        {text}
      </AppText>
      <Icon name={icon} size={18} tone="quiet" />
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  button: {
    ...controlSurface(palette),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
  },
}));
