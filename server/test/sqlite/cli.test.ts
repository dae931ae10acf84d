import { version } from '../../../package.json';
import { readSettings } from '../../src/settings';
import { runCli } from '../../testing/spawn-server';
import { serverFor, tempFolder } from '../fixtures';

const DEFAULTS = { DATA_DIR: '/data', WEB_DIR: '/web' };

test('--help and --version', async () => {
  expect(await runCli(['--version'])).toEqual({ code: 0, stdout: `${version}\n`, stderr: '' });
  expect((await runCli(['--help'])).stdout).toContain('restore FILE');
});

test('a mistake gives one clear line', async () => {
  const { port } = new URL((await serverFor()).url);
  const cases = [
    [[], { PORT: port }, `Port ${port} is in use`],
    [[], { PORT: 'eighty' }, 'PORT must be a number'],
    [
      [],
      { DATABASE_URL: `postgres://sam:hidden@localhost/pay?host=${tempFolder()}` },
      "Can't open DATABASE_URL",
    ],
    [['backup'], {}, 'See --help'],
  ];
  for (const [args, env, message] of cases) {
    const { code, stderr } = await runCli(args, { env });
    expect([code, ...stderr.split('\n')]).toEqual([1, expect.stringContaining(message), '']);
    expect(stderr).not.toContain('hidden');
  }
});

test('by default it listens on loopback only, with limits on and backups beside the data', () => {
  expect(readSettings({ HOST: '' }, DEFAULTS)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    rateLimits: true,
    backupDir: '/data/backups',
  });
});

test.each([
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://localhost/pay'],
  ['PUBLIC_URL', 'pay.example.com'],
  ['PUBLIC_URL', 'https://example.com/pay'],
  ['SMTP_URL', 'mail.example.com'],
  ['SMTP_URL', 'smtp://mail.example.com'],
  ['TRUST_PROXY', 'yes please'],
  ['RATE_LIMITS', 'no'],
  ['REGISTRATION', 'shut'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value }, DEFAULTS)).toThrow(name);
});
