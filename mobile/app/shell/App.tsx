import { moneyFormat } from '@tracker/core/values/money';
import { hide as hideSplash } from 'expo-splash-screen';
import { startTransition, Suspense, useEffect, useMemo, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { CrashGuard, ErrorScreen } from '@/components/ErrorScreen';
import { loadIcons } from '@/components/Icon';
import { MoneyContext } from '@/components/money-context';
import { NextFrame } from '@/components/NextFrame';
import { FirstLoad } from '@/features/sync/FirstLoad';
import { forgetDocuments } from '@/services/documents';
import { afterPaint } from '@/services/idle';
import { keepAvailableOffline } from '@/services/installed-app';
import { deviceLocale, deviceMarks } from '@/services/locale';
import { followTimeZone } from '@/services/time-zone';
import { stayAboveKeyboard } from '@/services/viewport';
import { useAppState } from '@/store/hooks';
import { keepRemindersPlanned } from '@/store/reminders';
import { loadStore, startSyncing } from '@/store/start';
import { layout } from '@/styles/theme';

import { LazyScreen } from './LazyScreen';
import { WaitingLink } from './linking';
import { Navigation } from './Navigation';
import { Theme } from './Theme';

type Start = 'starting' | 'ready' | 'failed';

function useStart(): Start {
  const [start, setStart] = useState<Start>('starting');
  useEffect(() => {
    // Words alone carry the app until the icons arrive, so nothing waits for them.
    loadIcons().catch(() => undefined);
    loadStore().then(
      // In a transition, a first screen that is lazy shows as soon as it arrives, with no fallback held.
      () => startTransition(() => setStart('ready')),
      () => setStart('failed'),
    );
    return keepRemindersPlanned();
  }, []);
  useEffect(() => {
    if (start !== 'starting') void afterPaint().then(hideSplash).then(keepAvailableOffline);
  }, [start]);
  return start;
}

function Screens(): ReactNode {
  const uid = useAppState((state) => (state.phase === 'signedIn' ? state.ledger.profile.uid : null));
  const currency = useAppState((state) => state.ledger.profile.currency);
  const isFirstLoad = useAppState((state) => state.isFirstLoad);
  const money = useMemo(() => moneyFormat(deviceLocale(), currency, deviceMarks()), [currency]);
  const [skippedBy, setSkippedBy] = useState<string | null>(null);
  const [link] = useState(() => new WaitingLink());
  // A navigator reads a link as it starts, so each sign-in gets a new one.
  const [signIn, setSignIn] = useState({ uid, count: 0 });
  if (uid !== signIn.uid) setSignIn({ uid, count: signIn.count + (uid ? 1 : 0) });
  const isLoading = uid !== null && isFirstLoad && skippedBy !== uid;
  useEffect(() => (isLoading ? link.listen() : undefined), [isLoading, link]);
  useEffect(() => (uid ? startSyncing() : forgetDocuments()), [uid]);

  if (isLoading) return <FirstLoad onSkip={() => setSkippedBy(uid)} />;
  return (
    <MoneyContext value={money}>
      <Navigation key={signIn.count} uid={uid} link={link} />
    </MoneyContext>
  );
}

/** Fetches the other screens once the first shows. A failure is reported when one of them is opened. */
function PreloadScreens(): ReactNode {
  return (
    <NextFrame>
      <CrashGuard fallback={null}>
        <Suspense>
          <LazyScreen />
        </Suspense>
      </CrashGuard>
    </NextFrame>
  );
}

export function App(): ReactNode {
  const start = useStart();
  useEffect(() => followTimeZone(), []);
  useEffect(() => stayAboveKeyboard(), []);
  return (
    <SafeAreaProvider>
      <Theme>
        <CrashGuard fallback={<ErrorScreen />}>
          <Suspense fallback={<ActivityIndicator aria-label="Loading" style={layout.fill} />}>
            {start === 'ready' && <Screens />}
          </Suspense>
          {start === 'ready' && <PreloadScreens />}
          {start === 'failed' && <ErrorScreen />}
          <ConfirmDialog />
        </CrashGuard>
      </Theme>
    </SafeAreaProvider>
  );
}
