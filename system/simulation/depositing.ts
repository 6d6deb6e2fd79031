import { strict as assert } from 'node:assert';
import type { Deposit } from '@topup/contract';
import { withKey } from '../../sandbox/src/testing/client';
import { isWaiting } from './model';
import type { ModelDeposit } from './model';
import type { Actor, World } from './world';

const LIFETIME_MS = {
  bank_bca: 86_400_000,
  qris: 1_800_000,
  store_cash: 86_400_000,
};

/** The money moves now. Its notice may come later, and more than once. */
async function pay(
  world: World,
  deposit: Deposit,
  modelled: ModelDeposit,
  id: string
) {
  const { dice, model, servers, delayed } = world;
  const paidAt = world.now();
  const amount = dice.chance(90)
    ? deposit.payAmount
    : deposit.requestedAmount - 1000;
  const notify = async () => {
    const expected = model.receive(id, modelled, amount, paidAt);
    const notice = { id, amount, paidAt: new Date(paidAt) };
    const targets = dice.chance(30) ? servers : [dice.pick(servers)];
    for (const { status } of await Promise.all(
      targets.map((server) => server.pay(deposit, notice))
    )) {
      assert.equal(status, expected);
    }
  };
  if (dice.chance(70)) await notify();
  else delayed.push(notify);
  if (dice.chance(20)) delayed.push(notify);
}

export async function deposit(
  world: World,
  { account, clients }: Actor
): Promise<void> {
  const { dice, delayed } = world;
  const [method, lifetimeMs] = dice.pick(Object.entries(LIFETIME_MS));
  const amount = 20_000 + 1000 * dice.below(200);
  account.deposits = account.deposits.filter((earlier) =>
    isWaiting(earlier, world.now())
  );
  const { code, body } = await dice
    .pick(clients)
    .send(
      'POST',
      '/deposits',
      { amount, method },
      withKey(`${dice.below(1e9)}-${world.now()}`)
    );
  assert.equal(code, account.deposits.length < 3 ? 'ok' : 'too_many_deposits');
  if (code !== 'ok') return;

  const modelled: ModelDeposit = {
    account,
    payAmount: body.payAmount,
    closesAt: world.now() + lifetimeMs,
  };
  account.deposits.push(modelled);
  if (dice.chance(70)) await pay(world, body, modelled, `${body.id} first`);
  if (dice.chance(30)) {
    // Once the hold on an amount has run out, a transfer of it may be anybody's.
    const heldUntil = world.now() + 71 * 3_600_000;
    delayed.push(async () => {
      if (world.now() < heldUntil)
        await pay(world, body, modelled, `${body.id} second`);
    });
  }
  if (dice.chance(25)) {
    delayed.push(async () => {
      const canCancel = isWaiting(modelled, world.now());
      const answer = await dice
        .pick(clients)
        .send('POST', `/deposits/${body.id}/cancel`);
      assert.equal(answer.code, canCancel ? 'ok' : 'not_cancellable');
      if (canCancel) modelled.cancelledAt = world.now();
    });
  }
}
