import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { z } from 'zod';

import { App } from '@/app/shell/App';
import { notifier } from '@/services/notifier';
import { ignoreStrayClicks } from '@/services/stray-clicks';

// Otherwise zod soon tries to compile its checks with eval, which the web app's security policy forbids.
z.config({ jitless: true });
void preventAutoHideAsync();
notifier.handleBackgroundEvents();
ignoreStrayClicks();
registerRootComponent(App);
