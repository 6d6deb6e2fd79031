import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { rootCertificates } from 'node:tls';
import { promisify } from 'node:util';
import pg from 'pg';
import { SetupError } from '../util/errors';
import { withPlainSslMode } from './database';

type Tool = 'pg_dump' | 'pg_restore';

/** Its output. Throws a SetupError with its own words. */
export async function runTool(
  tool: Tool,
  args: string[],
  env: NodeJS.ProcessEnv = {}
): Promise<string> {
  try {
    const options = { env: { ...process.env, ...env } };
    return (await promisify(execFile)(tool, args, options)).stdout;
  } catch (error) {
    const { code, stderr } = error as { code: unknown; stderr?: string };
    throw new SetupError(
      code === 'ENOENT'
        ? `${tool} is not installed. On Debian it is in postgresql-client.`
        : stderr?.trim() || `${tool} was cut short.`
    );
  }
}

/**
 * Runs it on the database that our own driver finds at `url`, whose defaults and
 * trusted roots differ from libpq's. No password goes on a command line.
 */
export async function runToolOn(url: string, tool: Tool, args: string[]) {
  const address = withPlainSslMode(url);
  const { host, port, user, password, database } = new pg.Client(address);
  const query = new URLSearchParams(address.split('?')[1]);
  const given = (name: string) => query.get(name) ?? undefined;
  const mode = given('sslmode')?.replace('no-verify', 'require');
  const folder = await mkdtemp(join(tmpdir(), 'topup-roots-'));
  try {
    const roots = join(folder, 'roots.pem');
    await writeFile(roots, rootCertificates.join('\n'));
    const env = Object.entries({
      PGHOST: host,
      PGPORT: String(port),
      PGUSER: user,
      PGPASSWORD: password,
      PGSSLMODE: mode,
      PGSSLCERT: given('sslcert'),
      PGSSLKEY: given('sslkey'),
      PGSSLROOTCERT:
        given('sslrootcert') ??
        (mode === 'verify-full' && (process.env.NODE_EXTRA_CA_CERTS ?? roots)),
    }).filter(([, value]) => value);
    await runTool(
      tool,
      ['--no-password', `--dbname=${database}`, ...args],
      Object.fromEntries(env) as NodeJS.ProcessEnv
    );
  } finally {
    await rm(folder, { recursive: true });
  }
}
