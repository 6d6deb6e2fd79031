import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { spawnTopup } from '../sandbox/src/testing/launch';
import { openDatabase } from '../server/src/db/open';

const folder = mkdtempSync(join(tmpdir(), 'topup-staff-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function staff(line) {
  const run = spawnTopup(['staff', ...line.split(' ')], { DATA_DIR: folder });
  expect(await run.exited).toBe(0);
  return run.output();
}

async function inFolder(work) {
  const { db, close } = await openDatabase({ folder }, { mode: 'sandbox' });
  return work(db).finally(close);
}

it('adds an owner unless told otherwise, changes a role and resets a factor', async () => {
  await inFolder(async () => {});
  await staff('add ani');
  await staff('add budi --role support');
  expect(await staff('list')).toBe('ani\nbudi (support)\n');

  await inFolder((db) =>
    db.updateTable('staff').set({ factorSeed: 'x' }).execute()
  );
  await staff('role budi owner');
  await staff('reset-factor ani');
  const members = await inFolder((db) =>
    db
      .selectFrom('staff')
      .select(['role', 'factorSeed'])
      .orderBy('username')
      .execute()
  );
  expect(members).toEqual([
    { role: 'owner', factorSeed: null },
    { role: 'owner', factorSeed: 'x' },
  ]);
});
