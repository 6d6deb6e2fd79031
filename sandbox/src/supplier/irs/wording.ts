import { groupThousands } from '@topup/contract';
import type { CallbackRequest, Telling } from '../telling';

const RC = { pending: '0068', success: '1', failed: '2' };

/** `done` is INQSUKSES for an inquiry, and PAYSUKSES for its payment. */
function messageOf(it: Telling, done: string): string {
  const subject = `REFF#${it.reference} ${it.product}.${it.destination.replace(/^08/, '628')}`;
  const [cost, balance] = [it.cost, it.balance].map((figure) =>
    groupThousands(figure, 'id')
  );
  const sum = `SISASALDO: ${groupThousands(it.balance + it.cost, 'id')} - ${cost} = ${balance}`;
  if (it.isRepeat) {
    const status = { pending: 'Pending', success: 'Sukses', failed: 'Gagal' }[
      it.status
    ];
    return `${subject} sudah pernah dilakukan, status ${status}. Gunakan counter berikutnya. SISA SALDO: ${balance}`;
  }
  if (it.status === 'pending')
    return `Trx ${it.product} ${it.destination} Under proses... HRG:${it.cost} Saldo=${it.balance}`;
  if (it.status === 'failed') {
    return `${subject} GAGAL, KET: ${it.detail?.toUpperCase()}, SISA SALDO: ${balance} @WAKTU:06/01/2027 21:10:42.`;
  }
  return done === 'INQSUKSES'
    ? `${done} ${subject} ${it.detail},${sum}, @WAKTU:2027/01/06 21:09:00.`
    : `${done} ${subject} BERHASIL. HARGA: ${cost}, ${sum}`.trim();
}

export function irsReply(it: Telling, done = ''): string {
  return JSON.stringify({
    // It says only that the request was taken.
    success: it.status !== 'failed',
    produk: it.product,
    tujuan: it.destination,
    reffid: String(it.reference),
    rc: RC[it.status],
    sn: (it.status === 'success' && it.detail) || '-',
    harga: it.cost,
    msg: messageOf(it, done),
    saldo: groupThousands(it.balance, 'id'),
  });
}

export function irsRefusal(rc: string, msg: string): string {
  return JSON.stringify({ success: false, rc, status: Number(rc), msg });
}

export function irsCallback(it: Telling, done = ''): CallbackRequest {
  return {
    query: {
      serverid: String(40_000_000 + (it.reference % 1_000_000)),
      clientid: String(it.reference),
      statuscode: RC[it.status],
      kp: it.product,
      msisdn: it.destination,
      // On a failure it holds the cause.
      sn: it.detail ?? '',
      msg: messageOf(it, done),
    },
  };
}
