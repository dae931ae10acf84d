import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';

interface LinkRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  onPress(): void;
}

/** A row that opens something. */
export function LinkRow({ title, detail, icon, onPress }: LinkRowProps): ReactNode {
  return (
    <Tap aria-label={detail ? `${title}, ${detail}` : title} style={styles.row} onPress={onPress}>
      {icon && <Icon name={icon} size={20} />}
      <View style={layout.grow}>
        <AppText numberOfLines={2}>{title}</AppText>
        {detail ? (
          <AppText variant="caption" tone="quiet" numberOfLines={3}>
            {detail}
          </AppText>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={18} tone="quiet" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: SIZE.target },
});
