import { expect, onTestFinished, test } from 'vitest';
import { eventually } from '../sandbox/src/testing/client';
import { spawnTopup } from '../sandbox/src/testing/launch';
import { openDatabase } from '../server/src/db/open';
import { followLineage } from '../server/src/fulfilment/lineage';
import { startLiveShop, waitOutMidnight } from './testing/liveShop';
import { query, startPostgres } from './testing/postgres';
import { usePostgres } from './testing/usePostgres';

const primary = usePostgres();

test(
  'a lagging standby, once promoted, repeats no reference and sends nothing again',
  { timeout: 240_000 },
  async () => {
    const primaryUrl = await primary.createDatabase();
    const shop = await startLiveShop(primaryUrl);
    onTestFinished(shop.stop);
    const user = await shop.signUp(500_000);
    const sell = async () => user.settled((await user.buy()).id);
    await waitOutMidnight();
    await sell();

    // The standby knows these two as waiting to be sent.
    await shop.supplier.setOpen(false);
    const delivered = await user.buy();
    const failed = await user.buy({ destination: '081234599901' });
    const standby = await startPostgres({}, primary.url);
    onTestFinished(standby.stop);
    await shop.supplier.setOpen(true);
    await Promise.all([delivered, failed].map(({ id }) => user.settled(id)));
    const lost = [await sell(), await sell()];

    standby.promote();
    const { port } = new URL(standby.url);
    const url = Object.assign(new URL(primaryUrl), { port }).href;
    // One caught between its claim and its refused connection would wait a minute.
    await query(url, 'update attempts set due_at = now() where due_at > now()');
    await shop.restartOn(url);

    const fresh = await sell();
    expect(fresh.status).toBe('success');
    expect(lost.map(({ sn }) => sn)).not.toContain(fresh.sn);
    expect(Number(fresh.reference)).toBeGreaterThan(Number(lost[1].reference));
    expect((await user.settled(delivered.id)).status).toBe('success');

    const checksOf = `select from supplier_messages where source = 'check' and sale_id = $1`;
    await eventually(
      async () => (await query(url, checksOf, [failed.id])).length
    );
    expect((await user.transaction(failed.id)).status).toBe('pending');
    const purchases = await shop.supplier.purchases();
    expect(new Set(purchases.map(({ reference }) => reference)).size).toBe(6);
    expect(purchases.filter(({ sends }) => sends !== 1)).toEqual([]);
    expect(await spawnTopup(['audit'], shop.env).exited).toBe(0);
  }
);

test('a database that starts after a long silence is taken for a copy, and one that restarts is not', async () => {
  const url = await primary.createDatabase();
  async function follow() {
    const { db, close } = await openDatabase({ url }, { mode: 'live' });
    await followLineage(db).finally(close);
  }
  const state = async () =>
    (
      await query(
        url,
        "select database_lineage() as lineage, nextval('receipt_numbers')::integer as receipt"
      )
    )[0];
  async function restartAfter(silence) {
    await query(
      url,
      'update installation set heard_at = now() - $1::interval',
      [silence]
    );
    await query(url, 'checkpoint');
    primary.crash();
    primary.start();
  }
  await follow();
  const first = await state();

  await restartAfter('4 minutes');
  await follow();
  expect(await state()).toEqual({
    ...first,
    receipt: expect.closeTo(first.receipt, -3),
  });

  await restartAfter('6 minutes');
  const { lineage } = await state();
  expect(lineage).not.toBe(first.lineage);
  await follow();
  await follow();
  expect(await state()).toEqual({
    lineage,
    receipt: expect.closeTo(first.receipt + 1_000_000, -3),
  });
});
