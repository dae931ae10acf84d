import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout, themed } from '@/styles/theme';

import { AppText } from './AppText';

export function Progress({ label, share }: { label: string; share: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.floor(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={layout.tightStack}
    >
      <AppText variant="strong">{`${label}… ${percent}%`}</AppText>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  track: { borderRadius: 4, overflow: 'hidden', backgroundColor: palette.hairline },
  done: { height: 8, backgroundColor: palette.ink.brand },
}));
