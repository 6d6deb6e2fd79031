import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { eventually } from '../sandbox/src/testing/client';
import { launchServer } from '../sandbox/src/testing/launch';
import { startReceiver } from '../server/src/alarms/testing/startReceiver';
import { startKannel } from './testing/kannel';
import { startLiveShop, waitOutMidnight } from './testing/liveShop';
import { query } from './testing/postgres';
import { usePostgres } from './testing/usePostgres';

const OWNER = '081200000001';
const postgres = usePostgres();

it(
  'wakes the owner once when the supplier’s deposit runs out, and sells again after a refill',
  { timeout: 300_000 },
  async () => {
    await waitOutMidnight();
    const folder = mkdtempSync(join(tmpdir(), 'topup-night-'));
    const [kannel, hook] = [await startKannel(folder), await startReceiver()];
    onTestFinished(async () => {
      await Promise.all([kannel.stop(), hook.setOpen(false)]);
      rmSync(folder, { recursive: true });
    });
    const shop = await startLiveShop(await postgres.createDatabase(), {
      SMS_URL: `http://127.0.0.1:${kannel.sendsmsPort}/cgi-bin/sendsms`,
      SMS_PASSWORD: 'KANNEL-PASSWORD',
      ALERT_PHONES: '0812-0000-0001',
      ALERT_WEBHOOK_URL: hook.url,
      ALERT_WEBHOOK_SECRET: hook.secret,
    });
    onTestFinished(shop.stop);
    const second = await launchServer(['serve'], shop.env);
    onTestFinished(() => second.stop('SIGKILL'));
    const user = await shop.signUp(2_000_000, kannel.codeSentTo);
    const buy = async () => {
      const { code, body } = await user.order();
      return code === 'ok' ? (await user.settled(body.id)).status : code;
    };
    const countDebits = async () =>
      (
        await query(
          shop.env.DATABASE_URL,
          "select from ledger_entries where type = 'purchase'"
        )
      ).length;
    expect(await buy()).toBe('success');
    const evening = await user.balance();

    await shop.supplier.set({ balance: 0 });
    // Until the breaker opens, an order is debited and refunded.
    await eventually(async () => (await buy()) === 'service_busy');
    await eventually(() => kannel.textsTo(OWNER).length > 0);
    const debits = await countDebits();
    expect([await buy(), await buy()]).toEqual(Array(2).fill('service_busy'));
    expect([await countDebits(), await user.balance()]).toEqual([
      debits,
      evening,
    ]);

    // The first process has kept the watch so far, and now the second takes it.
    await shop.restartOn(shop.env.DATABASE_URL);
    await shop.supplier.set({ balance: 50_000_000 });
    await eventually(async () => (await buy()) === 'success');
    expect(await user.balance()).toBe(evening - 25_000);

    await eventually(
      () => kannel.textsTo(OWNER).length > 1 && hook.received.length > 1,
      90_000
    );
    expect(kannel.textsTo(OWNER)).toEqual([
      'Toko Contoh: Saldo di supplier main tidak cukup (Rp0). Isi sekarang.',
      expect.stringMatching(/^Toko Contoh: PULIH: Saldo di supplier main ada/),
    ]);
    expect(hook.received).toMatchObject([
      { type: 'alert.raised', data: { cause: 'supplier_empty', figure: 0 } },
      { type: 'alert.cleared', data: { cause: 'supplier_empty' } },
    ]);
  }
);
