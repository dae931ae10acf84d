import { Cards } from '@tracker/core/sync/cards';
import { isLost } from '@tracker/core/sync/not-synced';
import { counted } from '@tracker/core/values/text';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/features/routes';
import { LostCard } from '@/features/sync/LostCard';
import { RefusedCard } from '@/features/sync/RefusedCard';
import { StuckCard } from '@/features/sync/StuckCard';
import { useAppState, useLedger } from '@/store/hooks';

// They are dealt with oldest first, and each one dealt with brings up the next.
const MOST_SHOWN = 30;

export function NotSyncedScreen({ navigation }: ScreenProps<'notSynced'>): ReactNode {
  const ledger = useLedger();
  const cards = useAppState((state) => state.refused);
  const stuck = useAppState((state) => state.stuck);
  const unreadable = useAppState((state) => state.unreadable);
  const lost = cards.filter(isLost);
  const waiting = useAppState((state) => state.waiting.length);
  const listed = new Cards(cards);
  const refused = cards
    .filter((card) => !isLost(card))
    .map((card) => ({ card, awaited: listed.awaitedBy(card, ledger) }))
    .sort((a, b) => Math.sign(a.awaited.length) - Math.sign(b.awaited.length));
  return (
    <Screen title="Not synced" onBack={navigation.goBack}>
      <Page>
        {unreadable > 0 && (
          <Notice
            signal="waiting"
            message={`This version of the app can't read ${counted(unreadable, 'stored change')}. Update the app; nothing is deleted meanwhile.`}
          />
        )}
        {stuck && <StuckCard write={stuck} />}
        {lost.length > 0 && <LostCard cards={lost} ledger={ledger} />}
        {refused.slice(0, MOST_SHOWN).map(({ card, awaited }) => (
          <RefusedCard key={card.key} card={card} awaited={awaited} ledger={ledger} />
        ))}
        {cards.length + unreadable === 0 && !stuck && (
          <EmptyState
            icon={waiting > 0 ? 'cloud-upload-outline' : 'cloud-done-outline'}
            title="Nothing to fix"
            hint={
              waiting > 0
                ? `${counted(waiting, 'change is', 'changes are')} on the way to the server.`
                : 'If two devices disagree, or the server loses something, it waits here for you.'
            }
            action={{ label: 'Done', kind: 'outline', onPress: navigation.goBack }}
          />
        )}
      </Page>
    </Screen>
  );
}
