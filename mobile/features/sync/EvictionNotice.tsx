import { useEffect, useState, type ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { keepStorage } from '@/services/installed-app';

/** Safari erases a site's storage after seven days unused, and other browsers may when they want room. */
export function EvictionNotice({ isWorkWaiting }: { isWorkWaiting: boolean }): ReactNode {
  const [isKept, setIsKept] = useState(true);
  const [isRead, setIsRead] = useState(false);
  useEffect(() => {
    if (isWorkWaiting) void keepStorage().then(setIsKept);
  }, [isWorkWaiting]);

  if (!isWorkWaiting || isKept || isRead) return null;
  return (
    <Notice
      isBanner
      signal="waiting"
      message="This browser may erase unsent work"
      // In that order: on an iPhone, the Home Screen's copy starts with storage of its own.
      detail="Open this page online within 7 days. Then add it to your Home Screen."
      action={{ label: 'Got it', onPress: () => setIsRead(true) }}
    />
  );
}
