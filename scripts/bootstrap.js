// Installs the dependencies if they are missing. It runs before any of them exist, so it is plain JavaScript.
const { spawnSync } = require('node:child_process');
const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const ROOT = join(__dirname, '..');
const INSTALLED = join(ROOT, 'node_modules/.package-lock.json');

function packagesIn(lockFile) {
  return JSON.parse(readFileSync(lockFile, 'utf8')).packages;
}

function isUpToDate() {
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn(join(ROOT, 'package-lock.json'))).every(
    ([path, { version, optional, devOptional }]) =>
      !path.includes('node_modules/') || optional || devOptional || installed[path]?.version === version,
  );
}

function npm(command) {
  // The flags undo what an outer npm may have put in the environment, as in a global install from git.
  const line = `npm ${command} --global=false --dry-run=false --no-audit --no-fund`;
  const { status } = spawnSync(line, { cwd: ROOT, shell: true, stdio: ['inherit', 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
}

function bootstrap() {
  if (existsSync(INSTALLED) && isUpToDate()) return;
  process.stderr.write('Installing dependencies. The first time takes a few minutes.\n');
  npm(`${existsSync(INSTALLED) ? 'install' : 'ci'} --include=dev --install-links=false --package-lock`);
}

if (require.main === module) bootstrap();

module.exports = { ROOT, npm };
