import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { toE164 } from '@topup/contract';
import { startProgram } from '../../sandbox/src/testing/programs';
import { goLiveBlock } from './goLivePage';
import { listening } from './listening';
import { freePort } from './postgres';
import { readUnit } from './readUnit';

const FAKE_SMSC = '/usr/lib/kannel/test/fakesmsc';

/** Debian's Kannel on loopback, set up as the go-live page says, delivering to fakesmsc. */
export async function startKannel(
  cwd: string,
  account?: { uid: number; gid: number }
) {
  if (!existsSync(FAKE_SMSC)) {
    throw new Error('This needs the Debian packages kannel and kannel-extras');
  }
  const [admin, box, smsc, sendsms] = [
    await freePort(),
    await freePort(),
    await freePort(),
    await freePort(),
  ];
  const ports = { 13000: admin, 13001: box, 10000: smsc, 13013: sendsms };
  writeFileSync(join(cwd, 'kannel.conf'), goLiveBlock('kannel.conf', ports));
  const start = (name: string) => {
    const { command, args } = readUnit('deploy/kannel@.service', { i: name });
    return startProgram(command, args, { ...account, cwd });
  };

  const bearerbox = start('bearerbox');
  await listening(box);
  const smsbox = start('smsbox');
  await listening(sendsms);
  const phones = startProgram(
    FAKE_SMSC,
    ['-H', '127.0.0.1', '-r', String(smsc), '-m', '0', '1 2 text unused'],
    { cwd }
  );
  return {
    sendsmsPort: sendsms,
    codeSentTo: (localNumber: string) =>
      phones.printed(new RegExp(`\\+62${localNumber.slice(1)} text (\\d{6})`)),
    /** Every message that has reached this number. */
    textsTo: (localNumber: string) =>
      [...phones.output().matchAll(/Got message \d+: <\S+ (\S+) text (.*)>/g)]
        .filter(([, to]) => to === toE164(localNumber))
        .map(([, , text]) => text),
    logs: () =>
      ['bearerbox.log', 'smsbox.log']
        .map((name) => readFileSync(join(cwd, name), 'utf8'))
        .concat(bearerbox.output(), smsbox.output())
        .join('\n'),
    stop: () =>
      Promise.all([phones, smsbox, bearerbox].map((it) => it.stop('SIGKILL'))),
  };
}
