import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { bcaStatement } from '../sandbox/src/bank/transfers';
import { customerClient } from '../sandbox/src/testing/client';
import { launchSandbox, spawnTopup } from '../sandbox/src/testing/launch';

const SAMPLE = 'server/src/banks/testing/statements/bca-business.csv';
const folder = mkdtempSync(join(tmpdir(), 'topup-payments-'));
const env = { DATA_DIR: join(folder, 'data') };
afterAll(() => rmSync(folder, { recursive: true }));

async function load(...args) {
  const run = spawnTopup(['payments', 'import', ...args], env);
  return { code: await run.exited, output: run.output() };
}

test('a dry run prints every credit row as JSON, with no database', async () => {
  const rows = JSON.parse((await load(SAMPLE, '--dry-run', '--json')).output);
  expect(rows).toHaveLength(6);
  expect([rows[0], rows[5]]).toEqual([
    { method: 'bank_bca', date: '2026-12-30', amount: 2_000_145 },
    { method: 'bank_bca', date: null, amount: 125_309 },
  ]);
});

test('an import credits by the sandbox’s clock, and refuses another account’s file', async () => {
  const first = await launchSandbox({ env });
  await first.advanceToMidnight(3600);
  const { token, phone, deposit } = await first.signUp();
  const { accountNumber, payAmount: amount } = await deposit(50_000);
  const file = join(folder, 'mutasi.csv');
  writeFileSync(
    file,
    bcaStatement(accountNumber, [{ amount, paidAt: await first.now() }])
  );
  await first.stop();

  expect(await load(SAMPLE)).toEqual({
    code: 1,
    output: expect.stringContaining('another account'),
  });
  expect((await load(file, '--dry-run')).output).toContain(
    '1 credited.\nNothing was changed.'
  );
  expect(await load(file)).toEqual({
    code: 0,
    output: 'BCA personal: 1 credited.\n',
  });

  const second = await launchSandbox({ env });
  const balance = await customerClient(second.url, token, phone).balance();
  await second.stop();
  expect(balance).toBe(amount);
});
