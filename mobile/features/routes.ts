import { useNavigation, useRoute, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Day } from '@tracker/core/values/days';
import { useEffectEvent, useLayoutEffect } from 'react';

/** The id in an editor's address while its record has none. */
export const NEW = 'new';

/** A tab's params are a one-off request: the screen acts on them and clears them. */
export type TabRoutes = {
  dashboard: undefined;
  jobs: { show?: 'all' | 'completed' } | undefined;
  tracker: undefined;
  payouts: { show?: 'pending'; refusedKey?: string } | undefined;
  settings: undefined;
};

/** `refusedKey` is the key of a refused write whose typing the screen starts from. */
export type StackRoutes = {
  tabs: NavigatorScreenParams<TabRoutes> | undefined;
  jobEditor: { id: string; copyOf?: string; refusedKey?: string };
  entryEditor: { id: string; date?: Day; refusedKey?: string };
  adjustmentEditor: { id: string; jobId?: string; companyId?: string; refusedKey?: string };
  payTerms: undefined;
  companyEditor: { id: string; refusedKey?: string };
  payout: { id: string };
  analytics: undefined;
  import: undefined;
  compare: { companyId?: string } | undefined;
  notSynced: undefined;
  signIn: undefined;
  register: undefined;
  forgotPassword: undefined;
  resetPassword: { token?: string } | undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useStack(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}

/** Back to the tabs, or to Sign In when nobody is signed in. */
export function useGoHome(): () => void {
  const navigation = useStack();
  return () => navigation.popTo(navigation.getState().routeNames.includes('tabs') ? 'tabs' : 'signIn');
}

export function useTabRequest<Name extends 'jobs' | 'payouts'>(
  onRequest: (request: NonNullable<TabRoutes[Name]>) => void,
): void {
  const navigation = useStack();
  const { params } = useRoute();
  const answer = useEffectEvent(onRequest);
  useLayoutEffect(() => {
    if (!params || Object.keys(params).length === 0) return;
    answer(params);
    navigation.replaceParams({});
  }, [navigation, params]);
}
