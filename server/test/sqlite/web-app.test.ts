import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { serverFor, tempFolder } from '../fixtures';

const PAGE = '<!doctype html><title>App</title>';
const NAVIGATION = { accept: 'text/html,*/*' };

async function webServer(env = {}) {
  const webDir = tempFolder();
  mkdirSync(join(webDir, '_expo'));
  writeFileSync(join(webDir, 'index.html'), PAGE);
  writeFileSync(join(webDir, 'sw.js'), '');
  writeFileSync(join(webDir, '_expo/app-1a2b.js'), 'run();'.repeat(1_000));
  const { url } = await serverFor({ WEB_DIR: webDir, ...env });
  return (path, headers = {}) => fetch(url + path, { headers });
}

test('any screen loads the app, but a missing file or call is a JSON 404', async () => {
  const get = await webServer();
  for (const path of ['/', '/jobs/new', '/reset-password?token=abc']) {
    const page = await get(path, NAVIGATION);
    expect([await page.text(), page.headers.get('cache-control')]).toEqual([PAGE, 'no-cache']);
  }
  for (const missing of [
    get('/old.js'),
    get('/_expo/old.js', NAVIGATION),
    get('/api/v1/other', NAVIGATION),
  ]) {
    expect(await (await missing).json()).toMatchObject({ code: 'not_found' });
  }
});

test('hashed files are compressed and kept, and nothing else is kept', async () => {
  const get = await webServer();
  const headersOf = async (path) =>
    Object.fromEntries((await get(path, { 'accept-encoding': 'gzip' })).headers);
  expect(await headersOf('/_expo/app-1a2b.js')).toMatchObject({
    'cache-control': expect.stringContaining('immutable'),
    'content-encoding': 'gzip',
  });
  expect(await headersOf('/sw.js')).toMatchObject({ 'cache-control': 'no-cache' });
  for (const path of ['/health', '/api/v1/health', '/api/v1/jobs', '/api/v1/other', '/api/v1/jobs/%zz']) {
    expect(await headersOf(path)).toMatchObject({
      'cache-control': 'no-store',
      'commission-tracker-api': '1',
    });
  }
});

test.each([
  ['http://pay.example.com', false],
  ['https://pay.example.com', true],
])(
  'at %s the policy allows only our own origin, and HTTPS is enforced: %s',
  async (PUBLIC_URL, isEnforced) => {
    const { headers } = await (await webServer({ PUBLIC_URL }))('/');
    const policy = headers.get('content-security-policy');
    expect(policy).toContain("default-src 'self';");
    expect(policy).not.toMatch(/https?:|\*|unsafe-eval/);
    expect([policy.includes('upgrade-insecure-requests'), headers.has('strict-transport-security')]).toEqual([
      isEnforced,
      isEnforced,
    ]);
    expect(headers.get('referrer-policy')).toBe('no-referrer');
  },
);
