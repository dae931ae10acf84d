import type { LinkingOptions } from '@react-navigation/native';
import { getInitialURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { StackRoutes } from '@/features/routes';

/** `home` stays behind a screen that is opened by its address, so Back always has somewhere to go. */
export function linkingFor(home: 'tabs' | 'signIn'): LinkingOptions<StackRoutes> {
  return {
    // The second is how Expo Go passes a link on.
    prefixes: ['commissiontracker://', 'exp://*/--/'],
    // The default gives up after 150 ms, which a cold start can exceed.
    ...(Platform.OS !== 'web' && { getInitialURL }),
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
        analytics: 'analytics',
        notSynced: 'not-synced',
        signIn: 'sign-in',
        register: 'register',
        forgotPassword: 'forgot-password',
        resetPassword: 'reset-password',
      },
    },
  };
}
