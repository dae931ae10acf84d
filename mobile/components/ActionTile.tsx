import type { ReactNode } from 'react';

import { controlSurface, layout, themed } from '@/styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';

interface ActionTileProps {
  label: string;
  icon: IconName;
  /** Makes it a link in a browser. */
  href?: string;
  onPress(): void;
}

/** An icon over a word. Four fit side by side on the narrowest phone. */
export function ActionTile({ label, icon, href, onPress }: ActionTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap {...(href && { role: 'link', href })} aria-label={label} style={styles.tile} onPress={onPress}>
      <Icon name={icon} size={20} />
      <AppText variant="label" tone="brand" style={layout.centered}>
        {label}
      </AppText>
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  tile: {
    ...controlSurface(palette),
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 6,
    paddingHorizontal: 8,
  },
}));
