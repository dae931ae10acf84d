import { useEffect, type ComponentType, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { create } from 'zustand';

import { ErrorScreen } from '@/components/ErrorScreen';
import { runWhenIdle } from '@/services/idle';
import { layout } from '@/styles/theme';

import { importScreens } from './import-screens';

type Screens = Awaited<ReturnType<typeof importScreens>>;

// Not React.lazy: Suspense holds a screen back for 300 ms once its fallback has shown.
const useScreens = create<{ screens?: Screens; hasFailed?: boolean }>(() => ({}));

export async function loadScreens(): Promise<void> {
  if (useScreens.getState().screens) return;
  try {
    useScreens.setState({ screens: await importScreens() });
  } catch {
    useScreens.setState({ hasFailed: true });
  }
}

export function warmUpScreens(): void {
  const { screens } = useScreens.getState();
  if (screens) runWhenIdle(screens.warmUp(), 0);
}

export function onDemand(name: Exclude<keyof Screens, 'warmUp'>): ComponentType<object> {
  return function OnDemandScreen(props: object): ReactNode {
    const { screens, hasFailed } = useScreens();
    useEffect(() => void loadScreens(), []);
    if (!screens)
      return hasFailed ? <ErrorScreen /> : <ActivityIndicator aria-label="Loading" style={layout.fill} />;
    const Screen = screens[name] as ComponentType<object>;
    return <Screen {...props} />;
  };
}
