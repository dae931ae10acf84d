import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { controlSurface, layout, themed } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tap } from './Tap';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** Stands for a filter in force; tapping it takes the filter off. */
  isRemovable?: boolean;
}

export function Chip({ label, onPress, isSelected, isRemovable }: ChipProps): ReactNode {
  const styles = useStyles();
  const isLit = isSelected || isRemovable;
  return (
    <Tap
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={isRemovable ? `Remove filter: ${label}` : label}
      onPress={onPress}
      style={[styles.chip, isLit && styles.lit]}
    >
      {isSelected && <Icon name="checkmark" size={16} tone="onTint" />}
      <AppText variant="label" tone={isLit ? 'onTint' : 'plain'} numberOfLines={1} style={layout.shrink}>
        {label}
      </AppText>
      {isRemovable && <Icon name="close" size={16} tone="onTint" />}
    </Tap>
  );
}

/** One line of chips that scrolls sideways from edge to edge. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themed((palette) => ({
  chip: {
    ...controlSurface(palette),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    maxWidth: 280,
    paddingHorizontal: 12,
  },
  lit: { backgroundColor: palette.tint.brand, borderColor: palette.mark.brand },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: 8, paddingHorizontal: SIZE.gutter },
}));
