import { spawn } from 'node:child_process';
import type { SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { eventually } from './client';

export function startProgram(
  command: string,
  args: string[],
  options: SpawnOptions
) {
  const child = spawn(command, args, { ...options, stdio: 'pipe' });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }
  const exited = once(child, 'close').then(([code]) => code as number | null);
  return {
    child,
    exited,
    output: () => output,
    /** The pattern's first group, once the program has printed it. */
    printed: (pattern: RegExp): Promise<string> =>
      eventually(() => {
        const found = pattern.exec(output)?.[1];
        if (found || child.exitCode === null) return found;
        throw new Error(`${command} ended early:\n${output}`);
      }, 60_000),
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

/** Its output. Throws unless it succeeds. */
export async function runProgram(...call: Parameters<typeof startProgram>) {
  const { exited, output } = startProgram(...call);
  if ((await exited) === 0) return output();
  throw new Error(`${call[0]} ${call[1].join(' ')} failed:\n${output()}`);
}
