import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themed, usePalette } from '@/styles/theme';
import { SIZE, type Signal } from '@/styles/tokens';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  signal: Exclude<Signal, 'quiet'>;
  /** Nothing is shown without one. */
  message: string | null | undefined;
  detail?: string;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'spokenLabel' | 'busy'>;
  /** Runs from edge to edge. */
  isBanner?: boolean;
}

const ICONS: Record<NoticeProps['signal'], IconName> = {
  brand: 'information-circle',
  good: 'checkmark-circle',
  waiting: 'alert-circle',
  bad: 'alert-circle',
};

export function Notice({ signal, message, detail, icon, action, isBanner }: NoticeProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  if (!message) return null;
  return (
    <View
      role={signal === 'bad' ? 'alert' : 'status'}
      style={[styles.notice, isBanner && styles.banner, { backgroundColor: palette.tint[signal] }]}
    >
      <Icon name={icon ?? ICONS[signal]} size={20} tone={signal} />
      <View style={styles.words}>
        <AppText variant="secondary">{message}</AppText>
        {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
      </View>
      {action && <Button {...action} kind="text" small style={styles.action} />}
    </View>
  );
}

const useStyles = themed((palette) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: SIZE.controlRadius,
  },
  banner: {
    paddingHorizontal: SIZE.gutter,
    borderRadius: 0,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  words: { flex: 1, paddingVertical: 8 },
  action: { marginRight: -12, maxWidth: '45%' },
}));
