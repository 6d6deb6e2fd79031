import { execFile } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { usePostgres } from '../testing/usePostgres';
import { simulate } from './simulate';

const postgres = usePostgres();
const SEED = 'short';
const OPERATIONS = 1500;

test(
  'a short run agrees with the model, meets every outcome, and replays',
  { timeout: 600_000 },
  async () => {
    const run = async () =>
      simulate(await postgres.createDatabase(), SEED, OPERATIONS);
    const outcomes = await run();
    expect(Object.entries(outcomes).filter(([, count]) => count === 0)).toEqual(
      []
    );
    expect(await run()).toEqual(outcomes);
  }
);

function copyOfSource() {
  const copy = mkdtempSync(join(tmpdir(), 'topup-mutant-'));
  onTestFinished(() => rmSync(copy, { recursive: true }));
  for (const path of ['package.json', 'server', 'sandbox', 'system']) {
    cpSync(path, join(copy, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
  return copy;
}

test.each([
  [
    "the user's row lock",
    'accounts/lockUser.ts',
    'await lock(trx, id)',
    'await prepared(`select ${STANDING_COLUMNS} from users where id = $1`)(trx, id)',
  ],
  [
    'the refund',
    'fulfilment/settle.ts',
    "ruling.sale?.status === 'refunded'",
    'false',
  ],
  [
    'the resend',
    'fulfilment/schedule.ts',
    'RESENDS_MAX = 2',
    'RESENDS_MAX = 0',
  ],
  [
    'the rule that a time-out stays with its supplier',
    'fulfilment/judge.ts',
    "  'repeat_refused',\n]",
    "  'repeat_refused',\n  'timeout',\n]",
  ],
  [
    'payment de-duplication',
    'api/paymentHook.ts',
    'key: body.id',
    'key: crypto.randomUUID()',
  ],
  [
    'pairing',
    'payments/recordSightings.ts',
    'mayPair ? await readCandidates(db, fresh) : []',
    '[]',
  ],
])(
  'the run fails without %s',
  { timeout: 600_000 },
  async (_, file, original, damaged) => {
    const cwd = copyOfSource();
    const path = join(cwd, 'server/src', file);
    const source = readFileSync(path, 'utf8');
    expect(source).toContain(original);
    writeFileSync(path, source.replace(original, damaged));

    const args = [
      '--import',
      'tsx',
      'system/simulation/main.ts',
      '--seed',
      SEED,
      '--operations',
      String(OPERATIONS),
    ];
    await expect(
      promisify(execFile)(process.execPath, args, { cwd })
    ).rejects.toThrow(/left the model at step \d+.*AssertionError/s);
  }
);
