import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { spawnTopup } from '../sandbox/src/testing/launch';
import { startTestSandbox } from '../sandbox/src/testing/startTestSandbox';

const folder = mkdtempSync(join(tmpdir(), 'topup-books-'));
afterAll(() => rmSync(folder, { recursive: true }));

beforeAll(async () => {
  const sandbox = await startTestSandbox({
    location: { folder },
    // 00:30 on 5 January in Jakarta.
    realNowMs: () => Date.parse('2026-01-04T17:30:00Z'),
  });
  await sandbox.setSupplier('hold');
  const user = await sandbox.signUp({ balance: 100_000 });
  await sandbox.sendResult((await user.buy()).id, 'success', { cost: 24_100 });
  await sandbox.stop();
});

async function books(...args) {
  const run = spawnTopup(['books', ...args], { DATA_DIR: folder });
  return { code: await run.exited, output: run.output() };
}

it("counts a sale on its day in Jakarta, and prints today's by default", async () => {
  const day = await books('--from', '2026-01-05', '--to', '2026-01-05');
  expect(day.output).toMatch(/^Total +1 +Rp25,000 +Rp24,100 +Rp900$/m);
  expect(JSON.parse((await books('--json')).output)).toMatchObject({
    sales: 0,
    cost: 0,
    margin: 0,
  });
});

it.each([
  [['--from', '05/01/2026'], '--from must be a day, year first'],
  [['--from', '2026-01-06', '--to', '2026-01-05'], 'is after the last'],
])('refuses %j', async (args, cause) => {
  expect(await books(...args)).toEqual({
    code: 1,
    output: expect.stringContaining(cause),
  });
});
