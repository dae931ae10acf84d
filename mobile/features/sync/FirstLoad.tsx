import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { syncNow } from '@/store/actions';
import { useAppState } from '@/store/hooks';

/** Stands in for the app while an account's records first arrive, so that no wrong total is shown. */
export function FirstLoad({ onSkip }: { onSkip(): void }): ReactNode {
  const progress = useAppState((state) => state.progress);
  const isStuck = useAppState((state) => state.syncError !== null);
  return (
    <Screen>
      <Page>
        <EmptyState
          icon="cloud-download-outline"
          title="Loading your records"
          hint={`${Math.floor(progress * 100)}% so far. If the connection drops, it goes on from there.`}
        />
        <View>
          <ProgressBar progress={progress} />
        </View>
        {isStuck && (
          <>
            <Notice
              signal="waiting"
              message="The server can't be reached."
              action={{ label: 'Retry', onPress: () => void syncNow() }}
            />
            <Button label="Continue offline" kind="outline" onPress={onSkip} />
          </>
        )}
      </Page>
    </Screen>
  );
}
