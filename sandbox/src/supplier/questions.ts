import { METER_LOOKUP_CODE } from '../catalogue/demoCatalogue';
import { QUESTION_PREFIX } from '../catalogue/otherProducts';
import { describeBill, describeMeter } from './inventSn';
import type { Call } from './orderBook';
import { scriptFor } from './scripts';
import type { Script } from './scripts';
import type { BillLabels, Telling } from './wordings';

const CAUSES: Partial<Record<Script, string>> = {
  unknownCustomer: 'ID pelanggan tidak terdaftar',
  noBill: 'Tagihan belum tersedia',
  alreadyPaid: 'Tagihan sudah lunas',
  questionsDown: 'Produk sedang gangguan',
};

export function isQuestion({ product }: Call): boolean {
  return product.startsWith(QUESTION_PREFIX);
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
  const detail =
    product === METER_LOOKUP_CODE
      ? describeMeter(destination)
      : describeBill(
          product.slice(QUESTION_PREFIX.length),
          destination,
          labels,
          now
        );
  return { ...call, status: 'success', code: 20, detail, cost: 0 };
}
