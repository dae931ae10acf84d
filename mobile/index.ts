import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from '@/app/shell/App';
import { notifier } from '@/services/notifier';
import { ignoreStrayClicks } from '@/services/stray-clicks';

void preventAutoHideAsync();
notifier.handleBackgroundEvents();
ignoreStrayClicks();
registerRootComponent(App);
