import { formatRupiah } from '@topup/contract';
import type { Language } from '@topup/contract';
import type { Cause } from '../db/tables';
import type { Fault } from '../suppliers/port';
import { jakartaDate, jakartaTime } from '../util/time';
import type { AlarmEvent } from './step';

type Pair = [indonesian: string, english: string];

/** Only characters that take one place in an SMS. */
const WORDS: Record<Cause, { trouble: Pair; over: Pair }> = {
  database_down: {
    trouble: [
      'Database tidak menjawab, penjualan berhenti.',
      'The database does not answer, so nothing sells.',
    ],
    over: ['Database menjawab lagi', 'The database answers again'],
  },
  no_worker: {
    trouble: [
      'Tidak ada worker yang jalan, pesanan ditolak.',
      'No worker is running, so orders are refused.',
    ],
    over: ['Worker jalan lagi', 'A worker is running again'],
  },
  audit_breach: {
    trouble: [
      'Audit menemukan {count} selisih. Jalankan topup audit.',
      'Audit breaches: {count}. Run topup audit.',
    ],
    over: ['Audit bersih lagi', 'The audit passes again'],
  },
  audit_failed: {
    trouble: [
      'Audit gagal dijalankan. Jalankan topup audit.',
      'The audit could not run. Run topup audit.',
    ],
    over: ['Audit berjalan lagi', 'The audit runs again'],
  },
  supplier_down: {
    trouble: [
      'Supplier {subject} gangguan: {fault}.',
      'Supplier {subject} is down: {fault}.',
    ],
    over: ['Supplier {subject} normal lagi', 'Supplier {subject} is back'],
  },
  supplier_empty: {
    trouble: [
      'Saldo di supplier {subject} tidak cukup{balance}. Isi sekarang.',
      'The balance at {subject} has run out{balance}. Top it up now.',
    ],
    over: [
      'Saldo di supplier {subject} ada lagi',
      'The balance at {subject} is back',
    ],
  },
  supplier_low: {
    trouble: [
      'Saldo di supplier {subject} menipis{balance}.',
      'The balance at {subject} is low{balance}.',
    ],
    over: [
      'Saldo di supplier {subject} tidak lagi menipis',
      'The balance at {subject} is no longer low',
    ],
  },
  sales_flagged: {
    trouble: [
      '{count} transaksi tertahan lebih dari 30 menit.',
      'Sales stuck for over 30 minutes: {count}.',
    ],
    over: ['Tidak ada lagi transaksi tertahan', 'No sale is stuck'],
  },
  payments_held: {
    trouble: [
      '{count} pembayaran menunggu diperiksa.',
      'Payments waiting for staff: {count}.',
    ],
    over: ['Tidak ada lagi pembayaran menunggu', 'No payment is waiting'],
  },
  source_quiet: {
    trouble: [
      'Sumber pembayaran {subject} tidak melapor.',
      'The payment source {subject} is silent.',
    ],
    over: [
      'Sumber pembayaran {subject} melapor lagi',
      'The payment source {subject} reports again',
    ],
  },
  feed_held: {
    trouble: [
      'Daftar harga {subject} ditahan, perlu diperiksa.',
      'The price feed of {subject} is held for review.',
    ],
    over: [
      'Daftar harga {subject} tidak lagi ditahan',
      'The price feed of {subject} is no longer held',
    ],
  },
  sms_budget: {
    trouble: [
      'Jatah SMS harian terpakai {count}%. Di 100% pengguna tidak bisa masuk.',
      'The daily SMS budget is {count}% spent. At 100% nobody can sign in.',
    ],
    over: ['Jatah SMS tersedia lagi', 'The SMS budget has room again'],
  },
  office_alerts: {
    trouble: [
      '{count} peringatan menunggu di /office.',
      'Alerts waiting in /office: {count}.',
    ],
    over: ['Semua peringatan sudah ditutup', 'Every alert is closed'],
  },
  pin_resets: {
    trouble: [
      '{count} permintaan reset PIN menunggu.',
      'PIN resets waiting: {count}.',
    ],
    over: ['Tidak ada lagi reset PIN menunggu', 'No PIN reset is waiting'],
  },
  problems_reported: {
    trouble: [
      '{count} laporan pengguna belum dijawab.',
      'Users reported problems: {count}.',
    ],
    over: ['Semua laporan sudah dijawab', 'Every report is answered'],
  },
  payouts: {
    trouble: [
      '{count} pengembalian saldo belum dibayar.',
      'Payouts to be paid: {count}.',
    ],
    over: ['Semua pengembalian saldo dibayar', 'Every payout is paid'],
  },
};

const FAULTS: Record<string, Pair> = {
  no_connection: ['tidak tersambung', 'no connection'],
  no_answer: ['tidak menjawab', 'no answer'],
  error_page: ['halaman error', 'an error page'],
  login_refused: ['login ditolak', 'login refused'],
} satisfies Record<Exclude<Fault, 'deposit_empty'>, Pair>;

const ALL_CLEAR: Pair = [
  'PULIH: {over} (masalah sejak {since}).',
  'OK: {over} (began {since}).',
];

const TRIAL: Pair = [
  'Uji dari topup doctor. Tidak ada masalah.',
  'A test from topup doctor. Nothing is wrong.',
];

const inLanguage = ([indonesian, english]: Pair, language: Language) =>
  language === 'id' ? indonesian : english;

function fill(words: string, values: Record<string, string>): string {
  return words.replace(/\{(\w+)\}/g, (_, name: string) => values[name] ?? '');
}

export function trialText(language: Language): string {
  return inLanguage(TRIAL, language);
}

/** An all-clear stands alone, for someone whom the alarm itself never reached. */
export function describeEvent(event: AlarmEvent, language: Language): string {
  const { type, cause, subject, detail, figure, since, createdAt } = event;
  const say = (pair: Pair) => inLanguage(pair, language);
  if (type === 'cleared') {
    const isSameDay = jakartaDate(since) === jakartaDate(createdAt);
    return fill(say(ALL_CLEAR), {
      over: fill(say(WORDS[cause].over), { subject }),
      since: jakartaTime(since).slice(isSameDay ? 'yyyy-mm-dd '.length : 0),
    });
  }
  return fill(say(WORDS[cause].trouble), {
    subject,
    count: String(figure),
    balance: figure === null ? '' : ` (${formatRupiah(figure, language)})`,
    fault: say(FAULTS[detail ?? ''] ?? ['', '']),
  });
}
