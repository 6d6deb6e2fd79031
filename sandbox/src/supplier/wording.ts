import { METER_LOOKUP_CODE } from '../catalogue/demoCatalogue';
import { QUESTION_PREFIX } from '../catalogue/otherProducts';
import type { Purchase } from '../store';
import { describeBill, describeMeter } from './inventSn';
import { scriptFor } from './scripts';
import type { Script } from './scripts';

export type Call = Pick<Purchase, 'reference' | 'product' | 'destination'>;

export const BALANCE = 'Saldo 25.000.000';

const CAUSES: Partial<Record<Script, string>> = {
  wrongDestination: 'Nomor tujuan salah',
  outOfStock: 'Stok sedang kosong/ditutup',
};

const QUESTION_CAUSES: Partial<Record<Script, string>> = {
  unknownCustomer: 'ID pelanggan tidak terdaftar',
  noBill: 'Tagihan belum tersedia',
  alreadyPaid: 'Tagihan sudah lunas',
  questionsDown: 'Produk sedang gangguan',
};

function subject({ reference, product, destination }: Call): string {
  return `T#${reference + 4_000_000} R#${reference} ${product}.${destination}`;
}

function succeeded(sn: string | null): string {
  return sn ? `SUKSES. SN/Ref: ${sn}` : 'SUKSES';
}

function stateOf({ status, sn, destination }: Purchase): string {
  if (status === 'pending') return 'akan diproses';
  if (status === 'success') return succeeded(sn);
  const script = scriptFor(destination);
  return `GAGAL. ${(script && CAUSES[script]) ?? 'Ditolak operator'}`;
}

export function reportOn(purchase: Purchase): string {
  return `${subject(purchase)} ${stateOf(purchase)}. ${BALANCE}`;
}

export function reportAgainOn(purchase: Purchase): string {
  return `${subject(purchase)} sdh pernah, status ${stateOf(purchase)}. ${BALANCE}`;
}

export function answerQuestion(call: Call, now: Date): string {
  const { product, destination } = call;
  const script = scriptFor(destination);
  const cause = script && QUESTION_CAUSES[script];
  if (cause) return `${subject(call)} GAGAL. ${cause}. ${BALANCE}`;
  const sn =
    product === METER_LOOKUP_CODE
      ? describeMeter(destination)
      : describeBill(product.slice(QUESTION_PREFIX.length), destination, now);
  return `${subject(call)} ${succeeded(sn)}. ${BALANCE}`;
}
