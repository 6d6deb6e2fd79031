import { DAY_MS, SECOND_MS, startOfJakartaDayMs } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import { later } from '../../../server/src/util/time';
import type { Purchase, Store } from '../store';
import type { BillLabels, Telling } from './telling';
import { costOf, inventSn } from './inventSn';
import { failureFor, scriptFor } from './scripts';

export type Call = Pick<
  Purchase,
  'reference' | 'product' | 'destination' | 'counter'
> & { amount?: Rupiah };

/** How a supplier tells a new order from an old one. */
export interface Habits {
  isCheck: boolean;
  /** Otherwise a known reference buys again. */
  remembers(known: Purchase): boolean;
  /** One product goes to one destination once a day, for each counter. */
  guardsRepeats: boolean;
}

export interface Result {
  status: 'success' | 'failed';
  /** Invented when absent; empty for a success without one. */
  sn?: string;
  cost?: Rupiah;
  notify?: boolean;
}

const STEP_MS = 1.2 * SECOND_MS;
const STEPS_PER_TICK = 100;

/** Like a real supplier's records, and shorter than the wait for erasure. */
const DETAILS_KEPT_MS = 7 * DAY_MS;

export const nextStep = () => later(new Date(), STEP_MS);

export function tell(purchase: Purchase, balance: Rupiah): Telling {
  const { status, sn, destination } = purchase;
  const [code, detail] =
    status === 'failed'
      ? failureFor(destination)
      : [status === 'success' ? 20 : 2, sn];
  return { ...purchase, code, detail, balance };
}

/** Also locks the account, so that its orders take turns. */
function addToBalance(store: Store, amount: Rupiah) {
  return store
    .updateTable('sandboxState')
    .set((eb) => ({ balance: eb('balance', '+', amount) }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findPurchase(store: Store, reference: number) {
  return store
    .selectFrom('sandboxPurchases')
    .selectAll()
    .where('reference', '=', reference)
    .orderBy('id', 'desc')
    .executeTakeFirst();
}

export function isFromToday({ boughtAt }: Purchase, now: Date): boolean {
  return boughtAt.getTime() >= startOfJakartaDayMs(now.getTime());
}

/** Nothing for a check of a reference that it has never seen. */
export function takeOrder(
  store: Store,
  call: Call,
  { isCheck, remembers, guardsRepeats }: Habits,
  now: Date
) {
  const today = new Date(startOfJakartaDayMs(now.getTime()));
  const { reference, amount, ...repeat } = call;
  return store
    .transaction()
    .execute(async (trx): Promise<Telling | undefined> => {
      const { balance, supplierMode } = await addToBalance(trx, 0);
      const known = await findPurchase(trx, reference);
      if (!known && isCheck) return undefined;
      if (known && remembers(known)) {
        await trx
          .updateTable('sandboxPurchases')
          .set({ sends: known.sends + (isCheck ? 0 : 1) })
          .where('id', '=', known.id)
          .execute();
        return { ...tell(known, balance), isRepeat: true };
      }
      const earlier = await trx
        .selectFrom('sandboxPurchases')
        .selectAll()
        .where((eb) => eb.and(repeat))
        .where('boughtAt', '>=', today)
        .where('status', '<>', 'failed')
        .executeTakeFirst();
      if (earlier && guardsRepeats)
        return { ...tell(earlier, balance), reference, isRepeat: true };

      const cost = costOf(call.product, call.destination, amount);
      const refuse = (code: number, detail: string): Telling => ({
        ...call,
        status: 'failed',
        code,
        detail,
        cost,
        balance,
      });
      if (supplierMode === 'sold_out') return refuse(45, 'Stok sedang kosong');
      if (cost > balance) return refuse(43, 'Saldo tidak cukup');
      const waits =
        supplierMode === 'hold' || scriptFor(call.destination) === 'stall';
      const purchase = await trx
        .insertInto('sandboxPurchases')
        .values({
          ...repeat,
          reference,
          cost,
          status: 'pending',
          sends: 1,
          boughtAt: now,
          nextStepAt: waits ? null : nextStep(),
        })
        .returningAll()
        .executeTakeFirstOrThrow();
      return tell(purchase, (await addToBalance(trx, -cost)).balance);
    });
}

/** Gives a purchase its result, even against an earlier one. */
export function conclude(
  store: Store,
  { id }: Purchase,
  { status, ...given }: Result,
  labels: BillLabels,
  nextStepAt: Date | null
): Promise<Telling> {
  return store.transaction().execute(async (trx) => {
    await addToBalance(trx, 0);
    const before = await trx
      .selectFrom('sandboxPurchases')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const { cost = before.cost, sn = before.sn ?? inventSn(before, labels) } =
      given;
    const after = await trx
      .updateTable('sandboxPurchases')
      .set({
        status,
        cost,
        sn: (status === 'success' && sn) || null,
        nextStepAt,
      })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    const charged = (it: Purchase) => (it.status === 'failed' ? 0 : it.cost);
    const { balance } = await addToBalance(
      trx,
      charged(before) - charged(after)
    );
    return tell(after, balance);
  });
}

/** A step that a crash cuts short is taken again when its time comes round. */
export function claimDueSteps(store: Store): Promise<Purchase[]> {
  return store
    .updateTable('sandboxPurchases')
    .set({ nextStepAt: later(new Date(), 4 * STEP_MS) })
    .where('id', 'in', (eb) =>
      eb
        .selectFrom('sandboxPurchases')
        .select('id')
        .where('nextStepAt', '<=', new Date())
        .limit(STEPS_PER_TICK)
        .forUpdate()
        .skipLocked()
    )
    .returningAll()
    .execute();
}

export async function forgetOldDetails(store: Store, now: Date): Promise<void> {
  await store
    .updateTable('sandboxPurchases')
    .set({ destination: '', sn: null })
    .where('destination', '<>', '')
    .where('boughtAt', '<', later(now, -DETAILS_KEPT_MS))
    .execute();
}
