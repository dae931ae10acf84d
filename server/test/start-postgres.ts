import { obtainPostgres, startCluster } from '../testing/postgres';

export default function startPostgres() {
  delete process.env.TEST_POSTGRES_URL;
  if (obtainPostgres()) {
    globalThis.postgresCluster = startCluster();
    process.env.TEST_POSTGRES_URL = globalThis.postgresCluster.url;
  } else if (process.env.CI) {
    throw new Error('PostgreSQL is not installed, and under CI its tests are never skipped');
  }
}
