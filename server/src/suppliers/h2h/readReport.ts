import type { FailReason } from '@topup/contract';
import type { AlertKind, MessageSource } from '../../db/tables';

/** What is known about an order. Whatever is in doubt is pending. */
export interface Report {
  outcome: 'pending' | 'success' | 'failed';
  /** The supplier's own words, or a note. Only staff ever see it. */
  text: string;
  sn?: string;
  reason?: FailReason;
  supplierRef?: string;
  alert?: AlertKind;
}

type Outcome = Report['outcome'];

const TEXT_MAX_LENGTH = 2000;

const FAILURE_CODES = new Map<string, FailReason>([
  ['40', 'rejected'],
  ['44', 'unavailable'],
  ['45', 'out_of_stock'],
  ['47', 'unavailable'],
  ['50', 'rejected'],
  ['52', 'wrong_destination'],
  ['53', 'out_of_area'],
  ['55', 'unavailable'],
  ['56', 'wrong_destination'],
  ['61', 'rejected'],
  ['69', 'product_closed'],
]);

const STATUS_WORDS: [Outcome, RegExp][] = [
  ['success', /\b(sukses|berhasil|success)\b/i],
  ['failed', /\bgagal\b/i],
  [
    'pending',
    /\b((akan|sedang|dalam|masih) (di)?proses|menunggu|pending|antri(an)?|(tidak|tdk|belum|blm|not|jika|bila|apabila) (sukses|berhasil|success|gagal))\b/i,
  ],
];

const FAILURE_WORDS: [FailReason, RegExp][] = [
  ['bill_already_paid', /\b(sudah|sdh|telah) (lunas|(di|ter)bayar)/i],
  ['out_of_stock', /\bsto(k|ck)\b.{0,20}\b(kosong|habis)/i],
  ['product_closed', /\bcut[ -]?off\b/i],
  ['out_of_area', /\bluar (wilayah|area)\b/i],
  [
    'wrong_destination',
    /\b(nomor|no|tujuan|id ?pel\w*)\b.{0,25}\b(salah|(tidak|tdk) (valid|aktif|terdaftar|dikenal|ditemukan))/i,
  ],
  ['unavailable', /\bgangguan\b/i],
];

const NO_FUNDS =
  /\b(saldo|stok|deposit) (anda )?(tidak|tdk) (cukup|mencukupi)/i;
const NOT_ADMITTED =
  /\bR#0\b|\b(pin|password|sign\w*|ip|member ?(id)?)\b.{0,20}\b(salah|invalid|(tidak|tdk) (valid|sesuai|terdaftar|dikenal|aktif))/i;
const NOT_FOUND =
  /\b(tidak|tdk) ada (transaksi|trx|data)|\b(transaksi|trx|data) (tidak|tdk) (ada|ditemukan)|\bnot found\b/i;
const ALREADY_DONE = /\b(sdh|sudah) pernah\b/i;

const SN_LABEL = /\bSN(?:\/Ref)? ?:/i;
const BALANCE = String.raw`(?:sisa saldo|saldo|sal|stok)\b[ :.]*(?:Rp\.? ?)?-?\d`;

/** Likeliest first: an SN can hold a name such as "SAL 2", but not after a full stop. */
const TRAILERS = [
  new RegExp(String.raw`[.,]\s+${BALANCE}`, 'i'),
  new RegExp(String.raw`[.,\s]${BALANCE}`, 'i'),
  /\s(?:~|@\d)/,
];

/** Cuts off the balance, the time and any advert. */
function withoutTrailer(text: string): string {
  for (const trailer of TRAILERS) {
    const at = text.search(trailer);
    if (at >= 0) return text.slice(0, at);
  }
  return text.trimEnd().replace(/\.$/, '');
}

/** The seller's cost. Before the SN it is left alone, since the status may follow it. */
const COST = /[.,\s]\s?(?:harga|hrg)\b[ :.=]*(?:Rp\.? ?)?\d.*/is;

function splitAtSn(text: string): { head: string; sn?: string } {
  const label = SN_LABEL.exec(text);
  const head = withoutTrailer(label ? text.slice(0, label.index) : text);
  if (!label) return { head };
  const sn = withoutTrailer(text.slice(label.index + label[0].length))
    .replace(COST, '')
    .trim();
  return /^(n\/a|[-.0]*)$/i.test(sn) ? { head } : { head, sn };
}

/** A reply is free text or a form; a callback's query is the same form. */
function unwrap(body: string) {
  const isForm = /^(\w+=[^&]*&)*(status|message)=/i.test(body.trimStart());
  const form = new URLSearchParams(isForm ? body.trim() : '');
  const text = isForm ? (form.get('message') ?? '') : body;
  return {
    text: text.replaceAll('\0', '').slice(0, TEXT_MAX_LENGTH).toWellFormed(),
    code: form.get('status') || undefined,
    otherDialectCode: form.get('statuscode') || undefined,
  };
}

function outcomeOfCode(code: string): Outcome {
  if (code === '20') return 'success';
  return FAILURE_CODES.has(code) ? 'failed' : 'pending';
}

/** Final only when every sign agrees. */
function agreedOutcome(head: string, code?: string, otherDialectCode?: string) {
  const signs = new Set(
    STATUS_WORDS.filter(([, words]) => words.test(head)).map(([sign]) => sign)
  );
  if (code) signs.add(outcomeOfCode(code));
  // That dialect's numbers mean other things here, so they can only cast doubt.
  if (otherDialectCode && signs.size > 0) {
    const agrees = otherDialectCode === (signs.has('success') ? '1' : '2');
    if (!agrees) signs.add('pending');
  }
  const [only = 'pending'] = signs;
  return signs.size === 1 ? only : 'pending';
}

export function readReply(
  body: string,
  source: Exclude<MessageSource, 'staff'>,
  reference: number
): Report {
  const { text, code, otherDialectCode } = unwrap(body);
  const { head, sn } = splitAtSn(text);
  const known = { text, supplierRef: /\bT#(\d+)/.exec(head)?.[1] };
  const pending: Report = { outcome: 'pending', ...known };

  const isPageOrJson = /^\s*[<{[]/.test(text);
  const named = Number(/\bR#(\d+)/.exec(head)?.[1] ?? 0);
  if (isPageOrJson || (named !== 0 && named !== reference)) {
    return { text, outcome: 'pending' };
  }
  if (source === 'send' && ALREADY_DONE.test(head)) {
    return { text, outcome: 'pending', alert: 'reference_reused' };
  }

  const outcome = agreedOutcome(head, code, otherDialectCode);
  if (outcome === 'success') return { outcome, sn, ...known };

  const hasNoFunds = NO_FUNDS.test(head);
  if (hasNoFunds || NOT_ADMITTED.test(head)) {
    const alert = hasNoFunds ? 'supplier_balance_empty' : 'supplier_refused';
    // Turning a later request away says nothing about the order itself.
    const isAboutOrder =
      source === 'send' || (source === 'callback' && hasNoFunds);
    return outcome === 'failed' && isAboutOrder
      ? { ...known, outcome, reason: 'unavailable', alert }
      : { ...pending, alert };
  }
  if (outcome === 'pending' || (source === 'check' && NOT_FOUND.test(head))) {
    return pending;
  }
  const reason =
    FAILURE_WORDS.find(([, words]) => words.test(head))?.[0] ??
    FAILURE_CODES.get(code ?? '') ??
    'rejected';
  return { ...known, outcome, reason };
}
