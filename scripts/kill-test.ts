import { formatCount } from '@tracker/core/values/text';

import { killRepeatedly } from '../server/testing/kill-rounds';
import { makeTempFolder, removeFolder } from '../server/testing/temp-folder';
import { buildServer, BUILT_COMMAND } from './builds';
import { runScript } from './foreground';

const ROUNDS = 100;

runScript(async () => {
  buildServer();
  const dataDir = makeTempFolder();
  const options = { command: BUILT_COMMAND, env: { DATA_DIR: dataDir } };
  const writes = await killRepeatedly(ROUNDS, options).finally(() => removeFolder(dataDir));
  process.stdout.write(
    `Killed the server ${ROUNDS} times. All ${formatCount(writes)} acknowledged writes are there.\n`,
  );
});
