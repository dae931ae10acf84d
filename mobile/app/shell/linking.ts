import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL, getInitialURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { StackRoutes, TabRoutes } from '@/features/routes';

const LISTS: Record<string, keyof TabRoutes> = {
  jobEditor: 'jobs',
  entryEditor: 'tracker',
  payout: 'payouts',
  adjustmentEditor: 'payouts',
  compare: 'payouts',
  import: 'settings',
  payTerms: 'settings',
  companyEditor: 'settings',
};

/** A record that is opened by its address has its own list behind it. */
const stateWithList: typeof getStateFromPath = (path, options) => {
  const state = getStateFromPath(path, options);
  const [home, opened] = state?.routes ?? [];
  const list = opened && LISTS[opened.name];
  if (home?.name !== 'tabs' || !list) return state;
  return { ...state, routes: [{ ...home, state: { routes: [{ name: list }] } }, opened] };
};

export type TakeLink = () => Promise<string | null>;

/**
 * Gives the link that launched the app, once: the navigator starts again after signing in, and would reopen
 * a spent reset link. React Navigation's own also gives up after 150 ms, which a cold start can exceed.
 */
export function launchLinkOnce(): TakeLink {
  let isTaken = false;
  return async () => {
    if (isTaken) return null;
    isTaken = true;
    return getInitialURL();
  };
}

/** `home` stays behind a screen that is opened by its address, so Back always has somewhere to go. */
export function linkingFor(home: 'tabs' | 'signIn', takeLaunchLink: TakeLink): LinkingOptions<StackRoutes> {
  return {
    prefixes: [],
    // In Expo Go the second is the dev server's address.
    ...(Platform.OS !== 'web' && {
      prefixes: ['commissiontracker://', createURL('/')],
      getInitialURL: takeLaunchLink,
    }),
    getStateFromPath: stateWithList,
    config: {
      initialRouteName: home,
      screens: {
        tabs: {
          screens: {
            dashboard: 'dashboard',
            jobs: 'jobs',
            tracker: 'tracker',
            payouts: 'payouts',
            settings: 'settings',
          },
        },
        jobEditor: 'jobs/:id',
        entryEditor: 'entries/:id',
        payout: 'payouts/:id',
        adjustmentEditor: 'adjustments/:id',
        payTerms: 'pay-terms',
        companyEditor: 'companies/:id',
        analytics: 'analytics',
        import: 'import',
        compare: 'compare',
        notSynced: 'not-synced',
        signIn: 'sign-in',
        register: 'register',
        forgotPassword: 'forgot-password',
        resetPassword: 'reset-password',
      },
    },
  };
}
