import { useNavigation } from '@react-navigation/native';
import type { Ledger } from '@tracker/core/ledger/ledger';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { DeviceState } from './state';
import { device } from './this-device';

export function useAppState<T>(select: (state: DeviceState) => T): T {
  return useStore(device.state, select);
}

/** Like useAppState, but a screen that is out of sight does no work until it is back. */
export function useWhileFocused<T>(select: (state: DeviceState) => T): T {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify: () => void) => {
      const stopFocus = navigation.addListener('focus', notify);
      const stopState = device.state.subscribe(() => navigation.isFocused() && notify());
      return () => {
        stopFocus();
        stopState();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => select(device.state.getState()));
}

export function useLedger(): Ledger {
  return useWhileFocused((state) => state.ledger);
}

export function useIsUnsynced(id: string): boolean {
  return useWhileFocused((state) => state.unsyncedIds.has(id));
}

/** Who was last signed in here, if this device still knows. */
export function useLastEmail(): string {
  return useAppState((state) => (state.endedSignIn ?? state.copies[0])?.email ?? '');
}
