import { strict as assert } from 'node:assert';
import type { Deposit } from '@topup/contract';
import { withKey } from '../../sandbox/src/testing/client';
import { isWaiting } from './model';
import type { ModelDeposit } from './model';
import { SOURCES } from './sighting';
import type { Actor, World } from './world';

const LIFETIME_MS = {
  bank_bca: 86_400_000,
  bank_bri: 86_400_000,
  qris: 1_800_000,
  store_cash: 86_400_000,
};

/** The money moves now. Any set of sources sees it, in any order, late and more than once. */
async function pay(world: World, deposit: Deposit, modelled: ModelDeposit) {
  const { dice, bank, delayed } = world;
  const isBookedLate = deposit.method === 'bank_bca' && dice.chance(40);
  const payment = {
    deposit,
    modelled,
    amount: dice.chance(90)
      ? deposit.payAmount
      : deposit.requestedAmount - 1000,
    paidAt: new Date(world.now()),
    bookedAt: new Date(world.now() + (isBookedLate ? dice.below(2e8) : 0)),
    payer: `PAYER ${String(bank.payments.length).replace(/\d/g, (digit) => 'ABCDEFGHIJ'.charAt(Number(digit)))}`,
    seenBy: new Set<string>(),
  };
  bank.payments.push(payment);
  const sources = [...SOURCES[deposit.method as keyof typeof SOURCES]];
  for (let left = 1 + dice.below(sources.length); left > 0; left -= 1) {
    const [source] = sources.splice(dice.below(sources.length), 1);
    const report = async () => source?.(world, payment);
    if (dice.chance(65)) await report();
    else delayed.push(report);
    if (dice.chance(20)) delayed.push(report);
  }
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
  if (dice.chance(70)) await pay(world, body, modelled);
  if (dice.chance(30)) {
    // Once the hold on an amount has run out, a transfer of it may be anybody's.
    const heldUntil = world.now() + 71 * 3_600_000;
    delayed.push(async () => {
      if (world.now() < heldUntil) await pay(world, body, modelled);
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
