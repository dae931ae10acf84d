import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';

import { usePalette } from '@/styles/theme';
import type { Tone } from '@/styles/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function loadIcons(): Promise<void> {
  return Ionicons.loadFont();
}

/** Decoration only: the control around it carries the name. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'brand' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette().ink[tone]} />;
});
