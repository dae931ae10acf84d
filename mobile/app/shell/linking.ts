import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { addEventListener, createURL, getInitialURL } from 'expo-linking';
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

const VISITOR_PATH = /^\/*(?:$|sign-in|register|forgot-password|reset-password)/;

/** Holds a link until there is a navigator that can open it. */
export class WaitingLink {
  private isLaunchTaken = false;
  private url: string | null = null;
  /** It was opened while nobody was signed in. */
  private path?: string;

  /** For while there is no navigator to listen. Gives the function that stops it. */
  listen(): () => void {
    const listener = addEventListener('url', ({ url }) => (this.url = url));
    return () => listener.remove();
  }

  /**
   * The launch link is given once, or the navigator would reopen a spent reset link after signing in.
   * React Navigation's own also gives up after 150 ms, which a cold start can exceed.
   */
  async takeUrl(): Promise<string | null> {
    const { url, path, isLaunchTaken } = this;
    [this.url, this.isLaunchTaken] = [null, true];
    // The later link wins.
    if (url) this.path = undefined;
    return url ?? (path ? createURL('/') : isLaunchTaken ? null : getInitialURL());
  }

  pathToOpen(asked: string, isSignedIn: boolean): string {
    if (!isSignedIn && VISITOR_PATH.test(asked)) return asked;
    const { path = asked } = this;
    this.path = isSignedIn ? undefined : asked;
    return isSignedIn ? path : '/sign-in';
  }
}

/** `home` stays behind a screen that is opened by its address, so Back always has somewhere to go. */
export function linkingFor(home: 'tabs' | 'signIn', link: WaitingLink): LinkingOptions<StackRoutes> {
  return {
    prefixes: [],
    // In Expo Go the second is the dev server's address.
    ...(Platform.OS !== 'web' && {
      prefixes: ['commissiontracker://', createURL('/')],
      getInitialURL: () => link.takeUrl(),
    }),
    getStateFromPath: (path, options) => stateWithList(link.pathToOpen(path, home === 'tabs'), options),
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
