import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themed } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

interface BandProps {
  /** At the foot of the screen, rather than under the header. */
  isFooter?: boolean;
  /** Names the band for screen readers. */
  label?: string;
  children: ReactNode;
}

/** The grey band that holds a screen's fixed controls. */
export function Band({ isFooter, label, children }: BandProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      role={label ? 'region' : undefined}
      aria-label={label}
      style={[styles.band, isFooter ? styles.footer : styles.header]}
    >
      {children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  band: {
    gap: 6,
    paddingHorizontal: SIZE.gutter,
    paddingVertical: 8,
    backgroundColor: palette.band,
    borderColor: palette.hairline,
  },
  header: { borderBottomWidth: 1 },
  footer: { borderTopWidth: 1 },
}));
