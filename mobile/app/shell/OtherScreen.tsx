import type { ComponentType, ReactNode } from 'react';

import { AnalyticsScreen } from '../analytics';
import { EntryEditorScreen } from '../entry-editor';
import { ForgotPasswordScreen } from '../forgot-password';
import { JobEditorScreen } from '../job-editor';
import { JobsScreen } from '../jobs';
import { NotSyncedScreen } from '../not-synced';
import { PayoutScreen } from '../payout';
import { PayoutsScreen } from '../payouts';
import { RegisterScreen } from '../register';
import { ResetPasswordScreen } from '../reset-password';
import { SettingsScreen } from '../settings';
import { SignInScreen } from '../sign-in';
import { TrackerScreen } from '../tracker';

const SCREENS = {
  analytics: AnalyticsScreen,
  entryEditor: EntryEditorScreen,
  forgotPassword: ForgotPasswordScreen,
  jobEditor: JobEditorScreen,
  jobs: JobsScreen,
  notSynced: NotSyncedScreen,
  payout: PayoutScreen,
  payouts: PayoutsScreen,
  register: RegisterScreen,
  resetPassword: ResetPasswordScreen,
  settings: SettingsScreen,
  signIn: SignInScreen,
  tracker: TrackerScreen,
};

export type ScreenName = keyof typeof SCREENS;

/** Any screen but the Dashboard. With no name it draws nothing, which serves to load it ahead of need. */
export default function OtherScreen({ name, ...props }: { name?: ScreenName }): ReactNode {
  if (!name) return null;
  const Screen = SCREENS[name] as ComponentType<object>;
  return <Screen {...props} />;
}
