import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { TAB_LABELS, type Profile, type Tab } from '@tracker/core/records/profile';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { SyncBanner } from '@/features/sync/SyncBanner';
import { useAppState } from '@/store/hooks';
import { themed } from '@/styles/theme';

const ICONS = {
  dashboard: 'home',
  jobs: 'key',
  tracker: 'calendar',
  payouts: 'wallet',
  settings: 'settings',
} as const satisfies Record<Tab, string>;

export function shownTabs({ navOrder, hiddenTabs }: Profile): Tab[] {
  return navOrder.filter((tab) => !hiddenTabs.includes(tab));
}

/** A hidden tab is only left out here. Its screen stays registered, so links to it still work. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const profile = useAppState(({ ledger }) => ledger.profile);
  const current = state.routes[state.index]?.name;
  return (
    <View>
      <SyncBanner />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {shownTabs(profile).map((tab) => {
          const isCurrent = tab === current;
          const tone = isCurrent ? 'brand' : 'quiet';
          return (
            <Tap
              key={tab}
              // iOS has no such role, and VoiceOver wouldn't say that a tab can be tapped.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-selected={isCurrent}
              aria-label={TAB_LABELS[tab]}
              style={styles.tab}
              onPress={() => navigation.navigate(tab)}
            >
              <Icon name={isCurrent ? ICONS[tab] : `${ICONS[tab]}-outline`} tone={tone} />
              <AppText
                variant={isCurrent ? 'badge' : 'caption'}
                tone={tone}
                numberOfLines={1}
                allowFontScaling={false}
              >
                {TAB_LABELS[tab]}
              </AppText>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: 52 },
}));
