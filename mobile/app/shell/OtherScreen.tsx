import type { ComponentType, ReactNode } from 'react';
import { z } from 'zod';

import { ImportResumer } from '@/features/import/PastImports';

import { AdjustmentEditorScreen } from '../adjustment-editor';
import { AnalyticsScreen } from '../analytics';
import { CompanyEditorScreen } from '../company-editor';
import { CompareScreen } from '../compare';
import { EntryEditorScreen } from '../entry-editor';
import { ForgotPasswordScreen } from '../forgot-password';
import { ImportScreen } from '../import';
import { JobEditorScreen } from '../job-editor';
import { JobsScreen } from '../jobs';
import { NotSyncedScreen } from '../not-synced';
import { PayTermsScreen } from '../pay-terms';
import { PayoutScreen } from '../payout';
import { PayoutsScreen } from '../payouts';
import { RegisterScreen } from '../register';
import { ResetPasswordScreen } from '../reset-password';
import { SettingsScreen } from '../settings';
import { SignInScreen } from '../sign-in';
import { TrackerScreen } from '../tracker';

const SCREENS = {
  adjustmentEditor: AdjustmentEditorScreen,
  analytics: AnalyticsScreen,
  companyEditor: CompanyEditorScreen,
  compare: CompareScreen,
  entryEditor: EntryEditorScreen,
  forgotPassword: ForgotPasswordScreen,
  import: ImportScreen,
  jobEditor: JobEditorScreen,
  jobs: JobsScreen,
  notSynced: NotSyncedScreen,
  payout: PayoutScreen,
  payouts: PayoutsScreen,
  payTerms: PayTermsScreen,
  register: RegisterScreen,
  resetPassword: ResetPasswordScreen,
  settings: SettingsScreen,
  signIn: SignInScreen,
  tracker: TrackerScreen,
};

export type ScreenName = keyof typeof SCREENS;

/** Any screen but the Dashboard. With no name it draws nothing, which serves to load it ahead of need. */
export default function OtherScreen({ name, ...props }: { name?: ScreenName }): ReactNode {
  if (!name) return <ImportResumer />;
  const Screen = SCREENS[name] as ComponentType<object>;
  return <Screen {...props} />;
}

// Otherwise zod soon tries to compile its checks with eval, which the web app's security policy forbids.
z.config({ jitless: true });
