import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { controlSurface, themed } from '@/styles/theme';
import { SIZE, TYPE } from '@/styles/tokens';

import { Icon } from './Icon';
import { Tap } from './Tap';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** Stands for a filter in force; tapping it takes the filter off. */
  isRemovable?: boolean;
}

/** The Tap around it takes the press, since Paper's chip can't tell a browser that it is checked. */
export function Chip({ label, onPress, isSelected, isRemovable }: ChipProps): ReactNode {
  const styles = useStyles();
  const isLit = isSelected || isRemovable;
  return (
    <Tap
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={isRemovable ? `Remove filter: ${label}` : label}
      onPress={onPress}
    >
      <View style={styles.face}>
        <PaperChip
          mode="outlined"
          pointerEvents="none"
          accessibilityRole="none"
          icon={isSelected ? () => <Icon name="checkmark" size={16} tone="onTint" /> : undefined}
          style={[styles.chip, isLit && styles.lit, isSelected && styles.checked]}
          textStyle={[
            styles.label,
            isLit && styles.litLabel,
            isSelected && styles.afterCheck,
            isRemovable && styles.beforeCross,
          ]}
        >
          {label}
        </PaperChip>
        {isRemovable && (
          <View style={styles.cross}>
            <Icon name="close" size={16} tone="onTint" />
          </View>
        )}
      </View>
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
  face: { justifyContent: 'center', pointerEvents: 'none' },
  chip: { ...controlSurface(palette), minHeight: SIZE.target, minWidth: SIZE.target, maxWidth: 280 },
  lit: { backgroundColor: palette.tint.brand, borderColor: palette.mark.brand },
  checked: { paddingLeft: 4 },
  label: {
    ...TYPE.label,
    flexShrink: 1,
    color: palette.ink.plain,
    marginLeft: 12,
    marginRight: 12,
    marginVertical: (SIZE.target - TYPE.label.lineHeight) / 2 - 1,
  },
  litLabel: { color: palette.ink.onTint },
  afterCheck: { marginLeft: 4 },
  beforeCross: { marginRight: 32 },
  cross: { position: 'absolute', right: 13 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: 8, paddingHorizontal: SIZE.gutter },
}));
