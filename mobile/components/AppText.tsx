import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { themed } from '@/styles/theme';
import { TYPE, type Tone } from '@/styles/tokens';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
}

export function AppText({ variant = 'body', tone = 'plain', style, ...rest }: AppTextProps): ReactNode {
  const tones = useTones();
  return <Text {...rest} style={[variants[variant], tones[tone], style]} />;
}

const variants = StyleSheet.create(TYPE);

const useTones = themed(
  ({ ink }) =>
    Object.fromEntries(Object.entries(ink).map(([tone, color]) => [tone, { color }])) as Record<
      Tone,
      { color: string }
    >,
);
