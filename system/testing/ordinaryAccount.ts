import { execFileSync } from 'node:child_process';

/** For a program that must not run as root. Undefined when the tests themselves are not root. */
export function ordinaryAccount() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}
