import { execFileSync } from 'node:child_process';
import { sandboxClient } from './client';
import { startProgram } from './programs';

type Environment = Record<string, string | undefined>;

/** Found through npm, since Jest, Playwright and vitest each load this file differently. */
let root: string | undefined;
export function projectRoot(): string {
  root ??= execFileSync('npm prefix', { shell: true, encoding: 'utf8' }).trim();
  return root;
}

/** Runs `topup` from the source in `cwd`. Settings of the machine itself never reach it. */
export function spawnTopup(
  args: string[],
  env: Environment = {},
  cwd = projectRoot()
) {
  const program = startProgram(
    process.execPath,
    ['--import', 'tsx', 'cli/main.ts', ...args],
    {
      cwd,
      env: {
        ...process.env,
        DATABASE_URL: '',
        DATA_DIR: '',
        WORKERS: '',
        PORT: '0',
        ...env,
      },
    }
  );
  program.child.stdin.end();
  return program;
}

/** Starts a `topup` server as a child process, and waits for its address. */
export async function launchServer(
  args: string[],
  env?: Environment,
  cwd?: string
) {
  const { child, exited, output, stop } = spawnTopup(args, env, cwd);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const address = /https?:\/\/[\d.]+:\d+(?=\D)/.exec(output())?.[0];
      if (!address) return;
      child.stdout.off('data', findAddress);
      resolve(address);
    });
    void exited.then(() =>
      reject(new Error(`topup ended early:\n${output()}`))
    );
  });
  return {
    url,
    pid: child.pid as number,
    output,
    async stop(signal?: NodeJS.Signals) {
      await stop(signal);
    },
  };
}

export type LaunchedSandbox = Awaited<ReturnType<typeof launchSandbox>>;

/** A sandbox in its own process: in memory unless DATA_DIR or DATABASE_URL is given. */
export async function launchSandbox({
  env = {},
  cwd,
}: { env?: Environment; cwd?: string } = {}) {
  const isStored = env.DATA_DIR ?? env.DATABASE_URL;
  const server = await launchServer(
    isStored ? ['sandbox'] : ['sandbox', '--memory'],
    env,
    cwd
  );
  const client = sandboxClient(server.url);
  await client.avoidMidnight();
  return { ...client, ...server };
}
