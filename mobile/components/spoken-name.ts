import { Platform, type AccessibilityProps } from 'react-native';

/** Names a switch or a picker. Unlike a View, they don't turn `aria-label` into what a phone reads. */
export function spokenName(name: string): AccessibilityProps {
  return Platform.OS === 'web' ? { 'aria-label': name } : { accessibilityLabel: name };
}
