import { describe, expect, test } from 'vitest';
import { sendCallback } from '../../../sandbox/src/testing/supplierLink';
import { useShop } from './testing/useShop';

const again = ({ id, destination }) => ({ destination, repeatOf: id });

describe('at a supplier that takes a repeat number', async () => {
  const { sandbox, sent, stateOf, callsFor } = await useShop();

  test("a day's repeats are numbered across users, and checks keep their numbers", async () => {
    const first = await sent();
    const second = await sent(again(first));
    await sent(
      { destination: first.destination },
      await sandbox.signUp({ balance: 50_000 })
    );
    await sandbox.advance(61);
    await sandbox.advanceToMidnight(1);
    await sent(again(second));

    const numbers = (calls) =>
      calls.map(({ refID, counter }) => `${refID} ${counter}`).sort();
    const calls = callsFor(first);
    expect(
      calls.filter(({ check }) => !check).map(({ counter }) => counter)
    ).toEqual(['1', '2', '3', '1']);
    expect(numbers(calls.slice(3, 6))).toEqual(numbers(calls.slice(0, 3)));
    expect(await stateOf(second)).toEqual(['pending', 25_000, 1]);
  });
});

describe('at a supplier that takes none', async () => {
  const { link, sandbox, user, sent, stateOf, callsFor, alertsFor } =
    await useShop({ repeatField: null });

  test.each(['pending', 'success'])(
    'a repeat of our own %s sale is refunded, with the cause',
    async (status) => {
      const first = await sent();
      if (status === 'success') await sandbox.sendResult(first.id, status);
      const second = await sent(again(first));
      expect(await stateOf(second)).toEqual(['refunded', 75_000, 0]);
      expect(await user.transaction(second.id)).toMatchObject({
        failReason: 'repeat_refused',
        sn: null,
      });
      expect(await stateOf(first)).toEqual([status, 75_000, 1]);
    }
  );

  test('a notice about an order that is not ours goes to staff, and only a callback settles it', async () => {
    link.meddle = ({ refID }) =>
      `R#${refID} sdh Terjadi Pada:09.41.07, sts SUKSES SN: OLD`;
    const sale = await sent();
    await sandbox.advance(600);
    expect(await stateOf(sale)).toEqual(['pending', 75_000, 0]);
    expect(await alertsFor(sale)).toEqual(['duplicate_notice']);
    await sendCallback(sandbox.url, {
      refid: callsFor(sale)[0].refID,
      message: 'SUKSES. SN: NEW',
    });
    expect((await user.transaction(sale.id)).sn).toBe('NEW');
  });

  test.each([true, false])(
    "when that notice is lost, a check does not hand over the earlier sale's SN (known yet: %s)",
    async (notify) => {
      const first = await sent();
      const sn = `FIRST${first.reference}`;
      await sandbox.sendResult(first.id, 'success', { sn, notify });
      link.meddle = () => undefined;
      const second = await sent(again(first));
      link.meddle = ({ product, dest }) =>
        `${product}.${dest} sdh pernah, status Sukses. SN: ${sn}`;
      await sandbox.advance(61);
      await sandbox.advance(121);
      expect((await user.transaction(first.id)).sn).toBe(sn);
      expect(await user.transaction(second.id)).toMatchObject({
        status: 'pending',
        sn: null,
      });
      expect(await alertsFor(second)).toEqual(['duplicate_notice']);
    }
  );
});
