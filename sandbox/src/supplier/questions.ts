import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@topup/contract';
import { customerName, describeBill, describeMeter } from './inventSn';
import {
  METER_CODE,
  QUESTION_PREFIX,
  WALLET_NAMES,
} from '../catalogue/otherProducts';
import type { BillLabels, Telling } from './telling';
import type { Call } from './orderBook';
import { scriptFor } from './scripts';
import type { Script } from './scripts';

const SLOW_ANSWER_MS = 12 * SECOND_MS;

const CAUSES: Partial<Record<Script, string>> = {
  unknownCustomer: 'ID pelanggan tidak terdaftar',
  noBill: 'Tagihan belum tersedia',
  alreadyPaid: 'Tagihan sudah lunas',
  questionsDown: 'Produk sedang gangguan',
};

export function isQuestion({ product }: Call): boolean {
  return product.toUpperCase().startsWith(QUESTION_PREFIX);
}

/** A code that it does not know is a biller's. */
function describe(
  code: string,
  destination: string,
  labels: BillLabels,
  now: Date
): string {
  const asked = code.toUpperCase();
  if (asked === METER_CODE) return describeMeter(destination);
  return asked in WALLET_NAMES
    ? `NOMOR:${destination}/NAMA:${customerName(destination)}`
    : describeBill(code, destination, labels, now);
}

export function answerQuestion(
  call: Call,
  labels: BillLabels,
  now: Date
): Omit<Telling, 'balance'> {
  const { product, destination } = call;
  const script = scriptFor(destination);
  const cause = script && CAUSES[script];
  if (cause)
    return { ...call, status: 'failed', code: 40, detail: cause, cost: 0 };
  const code = product.slice(isQuestion(call) ? QUESTION_PREFIX.length : 0);
  const detail = describe(code, destination, labels, now);
  return { ...call, status: 'success', code: 20, detail, cost: 0 };
}

/** What to reply now. Some destinations make the answer slow, or leave it to a callback. */
export async function inItsOwnTime(
  told: Telling,
  callBack: (told: Telling) => Promise<void>
): Promise<Telling> {
  const slowly = () => sleep(SLOW_ANSWER_MS, undefined, { ref: false });
  const script = scriptFor(told.destination);
  if (script === 'slowReply') await slowly();
  if (script !== 'slowCallback') return told;
  slowly()
    .then(() => callBack(told))
    // Like a real one, it does not call twice.
    .catch(() => {});
  return { ...told, status: 'pending', code: 2, detail: null };
}
