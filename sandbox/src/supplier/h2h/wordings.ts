import { groupThousands } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import type { BillLabels, CallbackRequest, Telling } from '../telling';

interface Wording {
  reply(telling: Telling): string;
  callback(telling: Telling): CallbackRequest;
  /** Words that are about no order. */
  notice(words: string, code: number): string;
  balance(balance: Rupiah): string;
  bill: BillLabels;
}

const dots = (amount: Rupiah) => groupThousands(amount, 'id');
const commas = (amount: Rupiah) => groupThousands(amount, 'en');
const ownNumber = ({ reference }: Telling) =>
  4_000_000 + (reference % 1_000_000);

function sum({ status, cost, balance }: Telling, write = dots, space = ' ') {
  const figures = [
    write(balance + cost),
    '-',
    write(cost),
    '=',
    write(balance),
  ];
  return status === 'failed' ? write(balance) : figures.join(space);
}

function state(
  { status, detail }: Telling,
  [pending, success, snLabel, failed]: [string, string, string, string]
): string {
  if (status === 'pending') return pending;
  if (status === 'failed') return `${failed} ${detail}`;
  return detail ? `${success}. ${snLabel} ${detail}` : success;
}

function plainText(it: Telling): string {
  const subject = `T#${ownNumber(it)} R#${it.reference} ${it.product}.${it.destination}`;
  return it.isRepeat
    ? `${subject} sdh pernah jam 10:15, status ${state(it, ['Menunggu Jawaban', 'Sukses', 'SN/Ref:', 'Gagal.'])}. Hrg ${dots(it.cost)} Trx ke-2/hr: ${it.product}.2.${it.destination}.pin. Saldo ${dots(it.balance)}`
    : `${subject} ${state(it, ['akan diproses', 'SUKSES', 'SN/Ref:', 'GAGAL.'])}. Saldo ${sum(it)} @10:15`;
}

function formText(it: Telling): string {
  const again = it.isRepeat ? 'sdh Terjadi Pada:10.15.09, sts ' : '';
  const words = state(it, ['masih dalam proses', 'SUKSES', 'SN :', 'GAGAL.']);
  return `Yth Sukses Makmur Cell,Trx ${it.product}.${it.destination} ${again}${words}.. Sld ${sum(it, commas, '')} Trx ke-1! ~ Sukses selalu & terima kasih`;
}

function json(it: Telling): string {
  const words = state(it, [
    'sedang diproses',
    'BERHASIL @10:15',
    'SN:',
    'GAGAL.',
  ]);
  return JSON.stringify({
    refid: it.reference,
    double: it.isRepeat ?? false,
    kode_produk: it.product,
    tujuan: it.destination,
    status: it.code,
    message: `${it.product} ke ${it.destination} ${words}. Stok: ${sum(it)} #R${it.reference} #*Transaksi Lancar`,
    ...(it.status === 'success' && { sn: it.detail ?? '' }),
    harga: it.cost,
    saldo: it.balance,
  });
}

function nestedJson(it: Telling): string {
  const again = it.isRepeat ? 'sudah pernah, status ' : '';
  const words = state(it, ['PENDING', 'SUKSES', 'SN:', 'GAGAL. ket:']);
  return JSON.stringify({
    tujuan: it.destination,
    trxid: String(it.reference),
    status: { pending: 'Pending', success: 'Success', failed: 'Gagal' }[
      it.status
    ],
    message: `R#${it.reference} Transaksi ${it.product} ke ${it.destination} Harga:${dots(it.cost)} ${again}${words}. M-Bal : ${dots(it.balance)}#@06/01 10:15:09`,
  });
}

function englishText(it: Telling): string {
  const again = it.isRepeat ? 'DUPLICATE TRANSACTION, STATUS ' : '';
  const words = state(it, ['INPROGRESS', 'SUCCESS', 'SN:', 'FAILED. REASON:']);
  return `R#${it.reference} ${it.product}. ${it.destination} ${again}${words}. TRXID: ${ownNumber(it)}. SISA SALDO: ${sum(it)} @10:15:09.120044`;
}

const TAG_LABELS: BillLabels = {
  name: '',
  billed: 'TAG:',
  fee: 'ADMIN:',
  total: 'TTAG:',
  months: 'JMLBLN:',
  period: 'PERIODE:',
  meter: 'MET:',
};

const JSON_TYPE = 'application/json';

/** Each follows a shape that H2H suppliers' manuals show. */
export const WORDINGS = {
  text: {
    reply: plainText,
    callback: (it) => ({
      query: { refid: String(it.reference), message: plainText(it) },
    }),
    notice: (words) => words,
    balance: (balance) => `Saldo ${dots(balance)}`,
    bill: TAG_LABELS,
  },
  form: {
    reply: (it) => `status=${it.code}&message=${formText(it)}`,
    callback: (it) => ({
      query: {
        t: '101509',
        refid: String(it.reference),
        status: String(it.code),
        price: '0',
        message: formText(it),
      },
    }),
    notice: (words, code) => `status=${code}&message=${words}`,
    balance: (balance) =>
      `Yth Sukses Makmur Cell\nSisa Saldo Anda Rp. ${commas(balance)}\nDlm proses 0`,
    bill: { ...TAG_LABELS, billed: 'RP:', total: 'TOTALTAG:', meter: 'STAND:' },
  },
  json: {
    reply: json,
    callback: (it) => ({ type: JSON_TYPE, body: json(it) }),
    notice: (message, status) => JSON.stringify({ status, message }),
    balance: (saldo) => JSON.stringify({ status: 20, saldo }),
    bill: {
      ...TAG_LABELS,
      name: 'NAMA:',
      fee: 'ADM::',
      months: 'JBLN:',
      period: 'PTAG:',
      meter: 'SM:',
    },
  },
  nested_json: {
    reply: nestedJson,
    callback: (it) => ({
      type: JSON_TYPE,
      body: JSON.stringify({
        refid: String(it.reference),
        message: nestedJson(it),
      }),
    }),
    notice: (message) => JSON.stringify({ status: 'Gagal', message }),
    balance: (balance) => JSON.stringify({ status: 'Success', balance }),
    bill: {
      ...TAG_LABELS,
      billed: 'Data Tag:Rp',
      fee: 'Adm:Rp',
      total: 'Total Tag:Rp',
      period: 'BLTH:',
      meter: 'St MTR:',
    },
  },
  english: {
    reply: (it) => `${englishText(it)}&refid=${it.reference}`,
    callback: (it) => ({
      type: 'application/x-www-form-urlencoded',
      body: `refid=${it.reference}&message=${encodeURIComponent(englishText(it))}`,
    }),
    notice: (words) => `FAILED. REASON: ${words}`,
    balance: (balance) => `SISA SALDO: ${dots(balance)}`,
    bill: {
      ...TAG_LABELS,
      name: 'NAMA:',
      billed: 'RP.TAGIHAN:',
      total: 'TTL.TAGIHAN:',
    },
  },
} satisfies Record<string, Wording>;

export type WordingName = keyof typeof WORDINGS;

export const WORDING_NAMES = Object.keys(WORDINGS) as WordingName[];

export function wordingOf({ wording }: { wording: WordingName }): Wording {
  return WORDINGS[wording];
}
