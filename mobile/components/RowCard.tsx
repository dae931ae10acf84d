import type { ReactNode } from 'react';
import { View } from 'react-native';

import { cardSurface, layout, themed, usePalette } from '@/styles/theme';
import { SIZE, type Signal, type Tone } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';

interface RowCardProps extends Pick<TapProps, 'onPress' | 'role' | 'aria-checked'> {
  stripe: Signal;
  title: string;
  amount: string;
  amountTone?: Tone;
  /** Its money counts in no total. */
  isStruck?: boolean;
  detail: string;
  /** A further line, under the detail. */
  note?: string;
  /** Under the amount. */
  aside?: string;
  badges?: ReactNode;
  isUnsynced: boolean;
  spokenLabel: string;
  /** Part of what is tapped. */
  leading?: ReactNode;
  /** Buttons of their own. */
  trailing?: ReactNode;
}

/** The card that stands for a job, an entry or a payout in every list. */
export function RowCard({
  title,
  amount,
  amountTone = 'brand',
  detail,
  aside,
  ...props
}: RowCardProps): ReactNode {
  const styles = useStyles();
  const { mark } = usePalette();
  const isChecked = props['aria-checked'];
  return (
    <View style={[styles.card, isChecked && styles.checked]}>
      <View style={[styles.stripe, { backgroundColor: mark[props.stripe] }]} />
      <Tap
        role={props.role}
        aria-checked={isChecked}
        aria-label={props.spokenLabel + (props.isUnsynced ? ', not synced yet' : '')}
        onPress={props.onPress}
        style={[styles.body, !props.trailing && styles.bodyToEdge]}
      >
        {props.leading}
        <View style={layout.grow}>
          <View style={layout.row}>
            <AppText variant="strong" numberOfLines={1} style={layout.grow}>
              {title}
            </AppText>
            {props.isUnsynced && <Icon name="cloud-upload-outline" size={16} tone="quiet" />}
            <AppText variant="strong" tone={amountTone} style={props.isStruck && styles.struck}>
              {amount}
            </AppText>
          </View>
          <View style={layout.row}>
            <AppText variant="caption" tone="quiet" numberOfLines={2} style={layout.grow}>
              {detail}
            </AppText>
            {aside !== undefined && (
              <AppText variant="caption" tone="quiet" style={props.isStruck && styles.struck}>
                {aside}
              </AppText>
            )}
          </View>
          {props.note ? (
            <AppText variant="caption" tone="quiet" numberOfLines={2}>
              {props.note}
            </AppText>
          ) : null}
          {props.badges && <View style={styles.badges}>{props.badges}</View>}
        </View>
      </Tap>
      {props.trailing}
    </View>
  );
}

/** Opens a row's menu. Paper's icon button, built once a row, slows a list's opening. */
export function RowMenuButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  const styles = useStyles();
  return (
    <Tap aria-label={label} onPress={onPress} style={styles.menuButton}>
      <Icon name="ellipsis-vertical" />
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  card: {
    ...cardSurface(palette),
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: 3,
    overflow: 'hidden',
  },
  checked: { borderColor: palette.mark.brand },
  struck: { textDecorationLine: 'line-through' },
  stripe: { width: 5, alignSelf: 'stretch' },
  body: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZE.control + 4,
    paddingVertical: 6,
    paddingLeft: 10,
  },
  bodyToEdge: { paddingRight: 12 },
  menuButton: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.target,
    marginLeft: -8,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 2 },
}));
