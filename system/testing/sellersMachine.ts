import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { runProgram, startProgram } from '../../sandbox/src/testing/programs';
import { ordinaryAccount } from './ordinaryAccount';
import { postgresProgram, startPostgres } from './postgres';

/** Debian's: a socket knows its caller, and TCP wants a password. The map stands for `sudo -u postgres`. */
const ACCESS = `local all all peer map=sudo
host all all 127.0.0.1/32 scram-sha-256
`;

export type SellersMachine = Awaited<ReturnType<typeof prepareSellersMachine>>;

/** What step 1 of the go-live page leaves: an ordinary user with a role, and here the package in their home. */
export async function prepareSellersMachine() {
  const account = ordinaryAccount();
  const name = String(execFileSync('id', ['-un'], account)).trim();
  const home = mkdtempSync(join(tmpdir(), 'topup-live-'));
  if (account) chownSync(home, account.uid, account.gid);
  const [hba, ident] = [join(home, 'hba.conf'), join(home, 'ident.conf')];
  writeFileSync(hba, ACCESS);
  writeFileSync(ident, `sudo ${name} ${name}\nsudo ${name} postgres\n`);
  const postgres = await startPostgres({
    hba_file: hba,
    ident_file: ident,
    unix_socket_directories: home,
  });
  const env = {
    HOME: home,
    USER: name,
    PATH: [
      join(home, '.local/bin'),
      dirname(postgresProgram('psql')),
      dirname(process.execPath),
      '/usr/bin',
      '/bin',
    ].join(delimiter),
    PGHOST: home,
    PGPORT: new URL(postgres.url).port,
  };
  const shell = (script: string, cwd: string, more = {}) =>
    [
      'sh',
      ['-ec', script],
      { ...account, cwd, env: { ...more, ...env } },
    ] as Parameters<typeof startProgram>;
  const run = (script: string, cwd = home) => runProgram(...shell(script, cwd));
  const npm = (...args: string[]) => runProgram('npm', args, {});

  await run('createuser -U postgres --createdb "$USER"');
  await npm('pack', '--ignore-scripts', '--pack-destination', home);
  return {
    account,
    home,
    env,
    units: join(home, '.config/systemd/user'),
    run,
    start: (script: string, cwd: string) => startProgram(...shell(script, cwd)),
    /** Runs it with this machine's way to the registry, and nothing else of npm's. */
    async install(script: string) {
      const network = Object.entries(process.env).filter(([key]) =>
        /^(https?_proxy|no_proxy|NODE_EXTRA_CA_CERTS)$/i.test(key)
      );
      const registry = String(
        execFileSync('npm', ['config', 'get', 'registry'])
      );
      return runProgram(
        ...shell(script, home, {
          ...Object.fromEntries(network),
          npm_config_registry: registry.trim(),
          npm_config_audit: 'false',
        })
      );
    },
    stop() {
      postgres.stop();
      rmSync(home, { recursive: true });
    },
  };
}
