import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from '@/app/shell/App';
import { notifier } from '@/services/notifier';

void preventAutoHideAsync();
notifier.handleBackgroundEvents();
registerRootComponent(App);
