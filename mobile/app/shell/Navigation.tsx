import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { TAB_LABELS, TABS } from '@tracker/core/records/profile';
import { useMemo, useState, type ComponentType, type ReactNode } from 'react';

import { dismissQuestion } from '@/components/ConfirmDialog';
import { withdrawUndo } from '@/components/toast-messages';
import type { StackRoutes, TabRoutes } from '@/features/routes';
import { currentLedger } from '@/store/actions';
import { navigationTheme } from '@/styles/library-themes';
import { usePalette } from '@/styles/theme';

import { DashboardScreen } from '../dashboard';
import { LazyScreen } from './LazyScreen';
import { linkingFor, type WaitingLink } from './linking';
import type { ScreenName } from './OtherScreen';
import { screenLayer, STACK_PRESENTATION } from './ScreenLayer';
import { shownTabs, TabBar } from './TabBar';

type StackScreen = [name: keyof StackRoutes, title: string, component: ComponentType<object>];

const Stack = createNativeStackNavigator<StackRoutes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

function lazyScreen(name: ScreenName): ComponentType<object> {
  return function NamedScreen(props: object): ReactNode {
    return <LazyScreen {...props} name={name} />;
  };
}

const TAB_SCREENS = TABS.map(
  (tab) => [tab, tab === 'dashboard' ? DashboardScreen : lazyScreen(tab)] as const,
);

function TabsScreen(): ReactNode {
  const [firstTab] = useState(() => shownTabs(currentLedger().profile)[0]);
  return (
    <Tabs.Navigator
      initialRouteName={firstTab}
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={screenLayer}
      screenOptions={{ headerShown: false }}
    >
      {TAB_SCREENS.map(([tab, component]) => (
        <Tabs.Screen key={tab} name={tab} component={component} options={{ title: TAB_LABELS[tab] }} />
      ))}
    </Tabs.Navigator>
  );
}

function screen(name: Exclude<keyof StackRoutes, 'tabs'>, title: string): StackScreen {
  return [name, title, lazyScreen(name)];
}

// A reset link has to open whether or not someone is signed in.
const RECOVERY = [screen('forgotPassword', 'Forgot password'), screen('resetPassword', 'Reset password')];
const SIGNED_OUT = [screen('signIn', 'Sign in'), screen('register', 'Register'), ...RECOVERY];
const SIGNED_IN: StackScreen[] = [
  ['tabs', '', TabsScreen],
  screen('jobEditor', 'Job'),
  screen('entryEditor', 'Entry'),
  screen('adjustmentEditor', 'Adjustment'),
  screen('payTerms', "How I'm paid"),
  screen('companyEditor', 'Company'),
  screen('payout', 'Payout'),
  screen('analytics', 'Analytics'),
  screen('import', 'Import'),
  screen('compare', 'Compare'),
  screen('notSynced', 'Not synced'),
  ...RECOVERY,
];

/** Over another screen, a question or an Undo would seem to be about that one. */
function dismissOffers(): void {
  dismissQuestion();
  withdrawUndo();
}

export function Navigation({ uid, link }: { uid: string | null; link: WaitingLink }): ReactNode {
  const palette = usePalette();
  const theme = useMemo(() => navigationTheme(palette), [palette]);
  const linking = useMemo(() => linkingFor(uid ? 'tabs' : 'signIn', link), [uid, link]);
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      onStateChange={dismissOffers}
      documentTitle={{
        formatter: (options) => [options?.title, 'Commission Tracker'].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator
        screenLayout={screenLayer}
        screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }}
      >
        {/* Keyed by account, so that nothing on screen outlives a change of user. */}
        <Stack.Group navigationKey={uid ?? 'nobody'}>
          {(uid ? SIGNED_IN : SIGNED_OUT).map(([name, title, component]) => (
            <Stack.Screen key={name} name={name} component={component} options={{ title }} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
