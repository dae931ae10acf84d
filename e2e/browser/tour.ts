import type { Command } from '@tracker/core/rules/commands';
import {
  addCompletedJob,
  addEntry,
  addJob,
  addJobType,
  editProfile,
  pay,
  testId,
} from '@tracker/core/testing/commands';

import { API_HEADERS } from '../../server/src/http/api';
import type { App } from './app';
import type { Account } from './fixtures';

/** Looks at whatever is in front. */
export type Look = (place: string) => Promise<void>;

const LONG_NAME = 'Wolfeschlegelsteinhausenbergerdorff Property Management and Facilities Group Inc';
const LARGEST = 1_000_000_000;

/** Every status, beside the longest names and the largest amounts. */
export const TOUR_HISTORY: readonly Command[] = [
  addJobType(20, { name: 'W'.repeat(40), commissionRate: 40 }),
  ...[10, 20, 30].map((dollars, index) =>
    addCompletedJob(1 + index, { total: dollars * 1_000, completedDate: '2026-03-03' }),
  ),
  addCompletedJob(4, {
    client: LONG_NAME,
    total: LARGEST,
    materialCost: LARGEST - 1,
    commissionRate: 99.99,
    jobTypeId: testId(20),
  }),
  pay(21, [4]),
  addJob(5, { status: 'in_progress', client: 'W'.repeat(80), address: '12 Main St' }),
  addJob(6, { status: 'cancelled' }),
  addJob(7),
  addEntry(22, { category: 'W'.repeat(40), note: LONG_NAME, distance: 100_000_000 }),
  editProfile({ monthlyGoal: LARGEST }),
];

/** Each step is the buttons to tap; the place they lead to is named after the last. */
async function visit(app: App, look: Look, ...steps: (string | RegExp)[][]): Promise<void> {
  for (const names of steps) {
    await app.tap(...names);
    await look(String(names.at(-1)));
  }
}

export async function tourSignedOut(app: App, look: Look): Promise<void> {
  app.faults.allowStatus(400);
  await app.page.goto('/reset-password?token=any');
  await app.expectText('This link no longer works');
  await look('A spent link');
  const email = `${'w'.repeat(60)}@example.com`;
  await app.page.route(/check-reset-link/, (route) =>
    route.fulfill({ headers: API_HEADERS, json: { email } }),
  );
  await app.page.goto('/reset-password?token=any');
  await visit(app, look, ['Save password'], ['Back', 'Sign in'], ['Register', 'Register']);
  await visit(app, look, ['I have an account', 'Forgot password?']);
}

async function tourJobs(app: App, look: Look): Promise<void> {
  await look('Dashboard');
  await visit(app, look, ['Analytics'], ['Back', 'Add job', 'Mark completed']);
  await app.fill({ 'Job total': '1.250', 'Other cost': '12abc' });
  await visit(app, look, ['Save'], ['New type', 'Save type'], ['Close', 'Back']);
  await app.tap('Keep editing');
  await app.fill({ 'Job total': '10000000', 'Other cost': '9999999', Client: 'w' });
  await app.choose({ 'Commission basis': 'Profit' });
  await look('Suggestions');
  await app.tap('Back', 'Discard');
  await app.tab('Jobs');
  await look('Jobs');
  await visit(app, look, [/^Actions for WW/], ['Delete job'], ['Cancel', /^Wolfe/]);
  await app.tap('Back', 'Filters');
  await app.choose({ Status: 'In progress', Dates: 'Custom' });
  await look('Filters');
  await visit(app, look, ['Show jobs']);
}

async function tourTracker(app: App, look: Look): Promise<void> {
  await app.tab('Tracker');
  await look('Tracker');
  await app.pick('Year');
  await look('Year');
  await visit(app, look, ['Categories']);
  await app.tick(/^WW/);
  await app.pick('Month');
  await visit(app, look, ['Calendar']);
  await app.tap('Add entry');
  await app.pick('Refund');
  await app.fill({ Category: 'Tip', Date: '2026-03-09' });
  await visit(app, look, ['Save']);
}

async function tourPayouts(app: App, look: Look): Promise<void> {
  await app.tab('Payouts');
  await visit(app, look, ['Show earned'], ['Select through…'], ['Select 3 jobs']);
  await app.tap('Mark paid');
  await app.fill({ 'Amount received': '30' });
  await app.expectText(/^That leaves you/);
  await look('Pay check');
  await app.pick('Leave out jobs');
  await look('Leaving out jobs');
  await visit(app, look, [/^Mark paid/], [/^Owed to you/], ['Add adjustment'], ['Back']);
  await app.pick('Paid');
  await visit(app, look, [/^Payout of.*1 job,/], ['Edit']);
}

async function tourSettings(app: App, look: Look): Promise<void> {
  await app.tab('Settings');
  await look('Settings');
  await visit(
    app,
    look,
    [/^My pay terms/, 'Other fees', 'Try cash'],
    ['Back', 'Add another company'],
    ['Back'],
  );
}

async function tourAccount(app: App, look: Look): Promise<void> {
  await app.tab('Settings');
  await visit(app, look, [/^Default rate,/], ['Close', /^Monthly goal,/]);
  await visit(app, look, ['Close', /^Change email/, 'Save email']);
  await visit(app, look, ['Close', 'Change password', 'Save password'], ['Close', 'Delete account']);
}

async function tourImport(app: App, look: Look): Promise<void> {
  const rows = [
    'Date,Customer,Total,Tip,%,Tech',
    `3/2/2026,${'W'.repeat(80)},10000000,,0.5`,
    '3/3/2026,Client 1,90',
    '3/3/2026,Walk-in,200',
    '3/4/2026,Chen,TBD',
  ];
  await app.tab('Payouts');
  await visit(app, look, ["Compare with the office's list"]);
  await app.fill({ 'Or paste rows': rows.join('\n') });
  await visit(app, look, ['Read rows']);
  await app.tap('Use another file', 'Back');
  await app.tab('Settings');
  await app.tap(/^Import,/);
  await app.fill({ 'Or paste rows': rows.join('\n') });
  await visit(app, look, ['Read rows', 'Change columns'], ['Import 3 jobs']);
}

async function tourSync(app: App, look: Look, account: Account): Promise<void> {
  app.faults.allowStatus(409);
  await app.tab('Payouts');
  await app.goOffline();
  await app.tap('Select all', 'Mark paid', 'Mark paid');
  await account.send(pay(23, [1]));
  await app.goOnline();
  await app.expectText(/^Not synced/);
  await app.goOffline();
  await app.button('Retry').waitFor();
  await look('Banners');
  await visit(app, look, ['Review']);
}

/** Between them they show every signed-in screen and sheet. Each starts from the Dashboard. */
export const TOURS = {
  jobs: tourJobs,
  tracker: tourTracker,
  payouts: tourPayouts,
  settings: tourSettings,
  account: tourAccount,
  import: tourImport,
  sync: tourSync,
};
