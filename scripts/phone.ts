import { join } from 'node:path';

import { buildServer, BUILT_COMMAND, EXPO_ENV, ROOT } from './builds';
import { runScript, runTogether } from './foreground';

runScript(async () => {
  buildServer();
  const mobile = join(ROOT, 'mobile');
  const port = process.env.PORT || '3000';
  // A phone reaches this computer over the local network, so loopback isn't enough.
  const host = process.env.HOST || '0.0.0.0';
  await runTogether([
    {
      command: BUILT_COMMAND,
      options: { env: { ...process.env, HOST: host, PORT: port }, stdio: ['ignore', 'inherit', 'inherit'] },
    },
    {
      command: [
        process.execPath,
        require.resolve('expo/bin/cli', { paths: [mobile] }),
        'start',
        ...process.argv.slice(2),
      ],
      options: { cwd: mobile, env: { ...EXPO_ENV, ...process.env, EXPO_PUBLIC_API_PORT: port } },
    },
  ]);
});
