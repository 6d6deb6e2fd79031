// Installs, and with --build also builds, whatever a checkout is missing.
import { execSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const SOURCES = [
  'app/src',
  'app/assets',
  'browser',
  'cli',
  'contract',
  'sandbox',
  'server',
];

/** Prints to stderr, so that a command's own output stays clean. */
function run(message, command) {
  console.error(message);
  execSync(command, { stdio: ['ignore', process.stderr, process.stderr] });
}

function packagesIn(lockfile) {
  return existsSync(lockfile)
    ? JSON.parse(readFileSync(lockfile, 'utf8')).packages
    : {};
}

function isInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) =>
      optional ||
      !path.startsWith('node_modules/') ||
      installed[path]?.version === version
  );
}

function isBuilt() {
  const builtAt =
    statSync('dist/topup.js', { throwIfNoEntry: false })?.mtimeMs ?? 0;
  const files = SOURCES.flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((file) => join(folder, file))
  );
  return [...files, 'package-lock.json']
    .filter((file) => !file.includes('node_modules'))
    .every((file) => statSync(file).mtimeMs <= builtAt);
}

if (!isInstalled()) {
  run(
    'Installing dependencies…',
    // A global install from git passes its --global on to this command.
    'npm ci --global=false --include=dev --ignore-scripts --no-audit --no-fund --loglevel=error'
  );
}
if (process.argv.includes('--build') && !isBuilt()) {
  run('Building…', 'node scripts/build.js');
}
