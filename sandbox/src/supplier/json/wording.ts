import { createHmac } from 'node:crypto';
import type { Answer } from '../../serveLocally';
import type { CallbackRequest, Telling } from '../telling';
import { billOf, customerName, demoProductOf, monthsBefore } from '../inventSn';

/** For each of OtomaX's causes. */
const FAILURES: Partial<Record<number, [rc: string, message: string]>> = {
  43: ['44', 'Saldo tidak cukup'],
  45: ['53', 'Produk Seller Sedang Tidak Tersedia'],
  52: ['54', 'Nomor Tujuan Salah'],
};

const ENDINGS = {
  pending: ['Pending', '03', 'Transaksi Pending'],
  success: ['Sukses', '00', 'Transaksi Sukses'],
  failed: ['Gagal', '02', 'Transaksi Gagal'],
};

export function isBiller(product: string): boolean {
  return demoProductOf(product.replace(/^CEK/i, ''))?.categoryCode === 'bills';
}

function billFields({ destination }: Telling, now: Date) {
  const { months, penalty, billed, fee, total } = billOf(destination);
  const periods = monthsBefore(now, months);
  return {
    customer_name: customerName(destination),
    admin: fee,
    periode: periods.join(','),
    selling_price: total,
    desc: {
      tarif: 'R1',
      daya: 900,
      lembar_tagihan: months,
      detail: periods.map((periode, at) => ({
        periode,
        nilai_tagihan: String(billed / months),
        admin: String(fee / months),
        denda: String(at === 0 ? penalty : 0),
      })),
    },
  };
}

export function jsonData(it: Telling, now: Date) {
  const [status, ...usual] = ENDINGS[it.status];
  const worded = it.detail && it.code === 40 ? ['02', it.detail] : undefined;
  const [rc, message] =
    (it.status === 'failed' && (FAILURES[it.code] ?? worded)) || usual;
  const isDone = it.status === 'success';
  const isBill = isBiller(it.product);
  const sn = isBill ? it.detail?.split(':').at(-1) : it.detail;
  return {
    ref_id: String(it.reference),
    customer_no: it.destination,
    buyer_sku_code: it.product,
    message,
    status,
    rc,
    sn: (isDone && sn) || '',
    buyer_last_saldo: it.balance,
    price: it.cost,
    ...(isDone && isBill && billFields(it, now)),
  };
}

/** Failures come as HTTP 400, in the same wrapper. */
export function jsonAnswer(data: object): Answer {
  const isFailure = 'status' in data && data.status === 'Gagal';
  return { status: isFailure ? 400 : 200, text: JSON.stringify({ data }) };
}

export function jsonRefusal(
  rc: string,
  message: string,
  more: object = {}
): Answer {
  return jsonAnswer({ ...more, message, status: 'Gagal', rc });
}

export function jsonWebhook(
  it: Telling,
  now: Date,
  secret?: string | null
): CallbackRequest {
  const body = JSON.stringify({ data: jsonData(it, now) });
  const signature =
    secret && createHmac('sha1', secret).update(body).digest('hex');
  return {
    type: 'application/json',
    body,
    headers: {
      'user-agent': isBiller(it.product)
        ? 'Digiflazz-Pasca-Hookshot'
        : 'Digiflazz-Hookshot',
      'x-digiflazz-event': 'update',
      ...(signature && { 'x-hub-signature': `sha1=${signature}` }),
    },
  };
}
