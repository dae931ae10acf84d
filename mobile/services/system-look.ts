import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Makes what the system draws (pickers, the keyboard, the window behind a transition) match the app. */
export function tellSystem(appearance: 'system' | 'light' | 'dark', pageColor: string): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  void setBackgroundColorAsync(pageColor);
}
