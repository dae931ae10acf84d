import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout, themed, usePalette } from '@/styles/theme';
import type { Signal } from '@/styles/tokens';

import { AppText } from './AppText';

export function Badge({ label, signal }: { label: string; signal: Signal }): ReactNode {
  const styles = useStyles();
  const { tint, mark } = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: tint[signal] }]}>
      <View style={[styles.dot, { backgroundColor: mark[signal] }]} />
      <AppText
        variant="badge"
        numberOfLines={1}
        style={layout.shrink}
        tone={signal === 'brand' ? 'onTint' : signal}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = themed(() => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 6,
    paddingVertical: 1,
    maxWidth: 140,
    borderRadius: 9,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
}));
