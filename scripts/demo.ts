import { withPayTerms } from '@tracker/core/testing/sample-terms';
import { sampleWork } from '@tracker/core/testing/sample-work';
import { dayOf } from '@tracker/core/values/days';

import { seedAccount, withDataFolder } from '../server/testing/seed';
import { makeTempFolder, removeFolder } from '../server/testing/temp-folder';
import { BUILT_COMMAND } from './builds';
import { runScript, runTogether } from './foreground';

const SIGN_IN = { email: 'demo@example.com', password: 'harbor-lock-demo' };

runScript(async () => {
  const dataDir = makeTempFolder();
  try {
    const history = withPayTerms(sampleWork({ seed: 1, jobs: 600, months: 12, today: dayOf(new Date()) }), 1);
    await withDataFolder(dataDir, (db) => seedAccount(db, { ...SIGN_IN, history }));
    process.stdout.write(
      `A year of a locksmith's work, thrown away when you stop it. Sign in with\n\n` +
        `  Email:    ${SIGN_IN.email}\n  Password: ${SIGN_IN.password}\n\n`,
    );
    const env = { ...process.env, DATA_DIR: dataDir, BACKUP_DIR: '', DATABASE_URL: '', SMTP_URL: '' };
    await runTogether([{ command: BUILT_COMMAND, options: { env } }]);
  } finally {
    removeFolder(dataDir);
  }
});
