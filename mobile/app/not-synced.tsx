import { counted } from '@tracker/core/values/text';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/features/routes';
import { RefusedCard } from '@/features/sync/RefusedCard';
import { useAppState } from '@/store/hooks';

// They are dealt with oldest first, and each one dealt with brings up the next.
const MOST_SHOWN = 30;

export function NotSyncedScreen({ navigation }: ScreenProps<'notSynced'>): ReactNode {
  const refused = useAppState((state) => state.refused);
  const unreadable = useAppState((state) => state.unreadable);
  return (
    <Screen title="Not synced" onBack={navigation.goBack}>
      <Page>
        {unreadable > 0 && (
          <Notice
            signal="waiting"
            message={`This version of the app can't read ${counted(unreadable, 'stored change')}. Update the app; nothing is deleted meanwhile.`}
          />
        )}
        {refused.length > 0 && (
          <AppText tone="quiet">
            The server refused {counted(refused.length, 'change')}, usually because another device got there
            first.
          </AppText>
        )}
        {refused.slice(0, MOST_SHOWN).map((write) => (
          <RefusedCard key={write.key} write={write} />
        ))}
        {refused.length + unreadable === 0 && (
          <EmptyState
            icon="cloud-done-outline"
            title="Nothing to fix"
            hint="A change that the server refuses waits here with what you typed."
            action={{ label: 'Done', kind: 'outline', onPress: navigation.goBack }}
          />
        )}
      </Page>
    </Screen>
  );
}
