import { isLost } from '@tracker/core/sync/not-synced';
import { counted, formatCount } from '@tracker/core/values/text';
import { useState, type ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { syncNow } from '@/store/actions';
import { useAppState } from '@/store/hooks';
import type { SyncError } from '@/store/state';

import { useStack } from '../routes';
import { EvictionNotice } from './EvictionNotice';

const SYNC_ERRORS: Record<SyncError, string> = {
  offline: 'Offline — changes will sync',
  timeout: 'The server is slow to answer — changes will sync',
  server: 'The server has a problem — changes will sync',
  storage: "This device's storage is full, so it can't keep your records for offline use",
};

/** Sits over the tab bar, so it shows on every tab. */
export function SyncBanner(): ReactNode {
  const navigation = useStack();
  const syncError = useAppState((state) => state.syncError);
  const waiting = useAppState((state) => (state.syncError ? state.waiting.length : 0));
  const refused = useAppState((state) => state.refused.length + state.unreadable);
  const hasLost = useAppState((state) => state.refused.some(isLost));
  const stuck = useAppState((state) => state.stuck);
  const progress = useAppState((state) => state.progress);
  const [isRetrying, setIsRetrying] = useState(false);

  const reviewAction = { label: 'Review', onPress: (): void => navigation.navigate('notSynced') };

  function retry(): void {
    setIsRetrying(true);
    void syncNow().then(() => setIsRetrying(false));
  }

  return (
    <>
      {progress < 1 && (
        <Notice
          isBanner
          signal="brand"
          icon="cloud-download-outline"
          message={`${Math.floor(progress * 100)}% of your records are here, so totals are incomplete`}
        />
      )}
      {refused > 0 && (
        <Notice
          isBanner
          signal="bad"
          message={`Not synced: ${counted(refused, 'change')}`}
          detail={hasLost ? 'The server has lost work that this device can put back.' : undefined}
          action={reviewAction}
        />
      )}
      <EvictionNotice isWorkWaiting={waiting > 0} />
      {syncError && (
        <Notice
          isBanner
          signal="waiting"
          icon="cloud-offline-outline"
          message={stuck ? `The server keeps failing on “${stuck.title}”` : SYNC_ERRORS[syncError]}
          detail={waiting > 0 ? `${formatCount(waiting)} waiting` : undefined}
          action={stuck ? reviewAction : { label: 'Retry', onPress: retry, busy: isRetrying }}
        />
      )}
    </>
  );
}
