export default function stopPostgres() {
  if (globalThis.postgresCluster) return globalThis.postgresCluster.remove();
  const rule = '!'.repeat(80);
  process.stderr.write(
    `\n${rule}\nTHE POSTGRESQL TESTS WERE SKIPPED. Install PostgreSQL and put pg_ctl on PATH.\n${rule}\n`,
  );
}
