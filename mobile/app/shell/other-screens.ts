/** Every screen but the Dashboard. On the web they are a script of their own, fetched after it shows. */
export { AnalyticsScreen as analytics } from '../analytics';
export { EntryEditorScreen as entryEditor } from '../entry-editor';
export { ForgotPasswordScreen as forgotPassword } from '../forgot-password';
export { JobEditorScreen as jobEditor } from '../job-editor';
export { JobsScreen as jobs } from '../jobs';
export { NotSyncedScreen as notSynced } from '../not-synced';
export { PayoutScreen as payout } from '../payout';
export { PayoutsScreen as payouts } from '../payouts';
export { RegisterScreen as register } from '../register';
export { ResetPasswordScreen as resetPassword } from '../reset-password';
export { SettingsScreen as settings } from '../settings';
export { SignInScreen as signIn } from '../sign-in';
export { TrackerScreen as tracker } from '../tracker';
export { warmUp } from './warm-up';
