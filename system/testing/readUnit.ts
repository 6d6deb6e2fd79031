import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

/** A systemd unit's directives with their % specifiers filled in, and its command. */
export function readUnit(path: string, specifiers: Record<string, string>) {
  const text = readFileSync(path, 'utf8')
    .replace(/^\[.*$/gm, '')
    .replace(/%(\w)/g, (whole, letter: string) => specifiers[letter] ?? whole);
  const directives = parseEnv(text) as Record<string, string>;
  const [command = '', ...args] = directives.ExecStart?.split(' ') ?? [];
  return { ...directives, command, args };
}
