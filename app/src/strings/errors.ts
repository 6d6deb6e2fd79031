import {
  CUSTOMER_NAMES_MAX,
  DEPOSIT_MAX,
  DEPOSIT_MIN,
  EXPORT_ROWS_MAX,
  UNPAID_SALES_MAX,
  WAITING_DEPOSITS_MAX,
  formatRupiah,
  groupThousands,
} from '@topup/contract';
import type { ErrorDetails } from '@topup/contract';
import type { FailureCode } from '../services/api/ApiError';
import { defineStrings, plural } from './defineStrings';

type Messages = Record<
  FailureCode,
  string | ((details: ErrorDetails) => string)
>;

type Unit = 'hour' | 'minute' | 'second';

const INDONESIAN_UNITS = { hour: 'jam', minute: 'menit', second: 'detik' };

const inIndonesian = (count: number, unit: Unit) =>
  `${count} ${INDONESIAN_UNITS[unit]}`;

/** Rounds up: "45 seconds", "15 minutes", "23 hours 59 minutes". */
function wait(
  seconds: number,
  say: (count: number, unit: Unit) => string
): string {
  if (seconds < 60) return say(seconds, 'second');
  const minutes = Math.ceil(seconds / 60);
  const hours = Math.floor(minutes / 60);
  return [
    hours && say(hours, 'hour'),
    minutes % 60 && say(minutes % 60, 'minute'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** None promises anything about the balance: only a resolved order can. */
export const errorStrings = defineStrings<Messages>({
  en: {
    unreachable: 'No answer from the server. Check your signal and try again.',
    unexpected: 'Something went wrong. Please try again.',
    invalid_request: 'Something you entered is not valid. Please check it.',
    session_invalid: 'Your session has ended. Please sign in again.',
    signature_invalid: 'The request could not be verified.',
    pin_wrong: ({ triesLeft = 1 }) =>
      `Wrong PIN. ${plural(triesLeft, 'try', 'tries')} left.`,
    profile_required: 'Set your name and PIN first.',
    account_frozen:
      'Your account is frozen, and its balance is kept. Contact support.',
    not_found: 'We could not find that.',
    duplicate_order: 'You have just bought this for the same destination.',
    request_too_large: 'That is too much to send at once.',
    code_wrong: ({ triesLeft }) =>
      triesLeft
        ? `Wrong code. ${plural(triesLeft, 'try', 'tries')} left.`
        : 'That code is wrong or has expired. Ask for a new one.',
    profile_exists: 'This account already has a PIN.',
    pin_reset_not_approved: 'Support has not approved your PIN reset yet.',
    pin_unchanged: 'That is your old PIN. Choose a different one.',
    transactions_pending:
      'You have a pending transaction. Wait until it succeeds or is refunded, then try again.',
    balance_remaining: ({ balance = 0 }) =>
      `You still have ${formatRupiah(balance, 'en')} in your balance.`,
    destination_invalid: 'That number is not valid for this product.',
    amount_invalid:
      'This product does not take that amount. Go back and enter another.',
    zone_invalid: 'That zone ID is not valid for this game.',
    serial_used: 'A serial is already activated or still pending.',
    batch_not_allowed: 'This product is sold one at a time.',
    balance_too_low: ({ shortfall = 0 }) =>
      `Your balance is ${formatRupiah(shortfall, 'en')} short.`,
    out_of_stock: 'This product is out of stock. Please choose another.',
    product_closed: 'This product is closed right now. Please try later.',
    price_changed: ({ price = 0 }) =>
      `The price has changed to ${formatRupiah(price, 'en')}.`,
    inquiry_required: 'Check the bill before paying it.',
    inquiry_expired:
      'This bill inquiry has expired. Make a new inquiry before paying.',
    customer_unknown: 'No customer has this number. Check it and try again.',
    no_bill: 'There is no bill to pay for this customer right now.',
    bill_already_paid: 'This bill has already been paid.',
    bill_payment_pending: 'This bill is being paid. Wait for the result.',
    key_reused: 'This request was already used. Please start again.',
    key_abandoned: 'This request was cancelled. Please start again.',
    not_editable: 'Only a successful transaction has a selling price.',
    amount_out_of_range: `Enter an amount from ${formatRupiah(DEPOSIT_MIN, 'en')} to ${formatRupiah(DEPOSIT_MAX, 'en')}.`,
    method_unavailable: 'This payment method is unavailable. Choose another.',
    too_many_deposits: `You already have ${WAITING_DEPOSITS_MAX} waiting deposits. Pay or cancel one first.`,
    no_unique_code:
      'This amount is busy at this bank. Choose another bank or amount.',
    not_cancellable: 'This deposit can no longer be cancelled.',
    too_many_names: `${groupThousands(CUSTOMER_NAMES_MAX, 'en')} numbers already have a name. Remove one first.`,
    too_many_unpaid: `${groupThousands(UNPAID_SALES_MAX, 'en')} sales are already unpaid. Mark some as paid first.`,
    too_many_reports: 'This sale takes no more reports. Contact support.',
    export_too_large: `An export holds at most ${groupThousands(EXPORT_ROWS_MAX, 'en')} sales. Choose fewer days.`,
    pin_locked: ({ minutesLeft = 1 }) =>
      `Too many wrong PINs. Try again in ${wait(minutesLeft * 60, plural)}.`,
    rate_limited: ({ retryAfterSeconds: seconds = 60 }) =>
      `Too many attempts. Try again in ${wait(seconds, plural)}.`,
    outcome_unknown:
      'We could not confirm whether that went through. Check before trying again.',
    service_busy: 'The service is busy. Please try again in a moment.',
  },
  id: {
    unreachable: 'Server tidak menjawab. Periksa sinyal lalu coba lagi.',
    unexpected: 'Terjadi kesalahan. Silakan coba lagi.',
    invalid_request: 'Ada isian yang tidak valid. Silakan periksa.',
    session_invalid: 'Sesi Anda berakhir. Silakan masuk lagi.',
    signature_invalid: 'Permintaan tidak dapat diverifikasi.',
    pin_wrong: ({ triesLeft = 1 }) => `PIN salah. Sisa ${triesLeft} percobaan.`,
    profile_required: 'Atur nama dan PIN Anda dulu.',
    account_frozen:
      'Akun Anda dibekukan, dan saldonya tetap tersimpan. Hubungi layanan bantuan.',
    not_found: 'Data tidak ditemukan.',
    duplicate_order: 'Anda baru saja membeli ini untuk tujuan yang sama.',
    request_too_large: 'Terlalu banyak untuk dikirim sekaligus.',
    code_wrong: ({ triesLeft }) =>
      triesLeft
        ? `Kode salah. Sisa ${triesLeft} percobaan.`
        : 'Kode salah atau sudah kedaluwarsa. Minta kode baru.',
    profile_exists: 'Akun ini sudah punya PIN.',
    pin_reset_not_approved: 'Permintaan atur ulang PIN Anda belum disetujui.',
    pin_unchanged: 'Itu PIN lama Anda. Pilih PIN yang berbeda.',
    transactions_pending:
      'Ada transaksi yang masih diproses. Tunggu sampai berhasil atau dikembalikan, lalu coba lagi.',
    balance_remaining: ({ balance = 0 }) =>
      `Saldo Anda masih ${formatRupiah(balance, 'id')}.`,
    destination_invalid: 'Nomor itu tidak valid untuk produk ini.',
    amount_invalid:
      'Nominal itu tidak bisa untuk produk ini. Kembali dan isi nominal lain.',
    zone_invalid: 'ID zona itu tidak valid untuk game ini.',
    serial_used: 'Ada nomor seri yang sudah aktif atau masih diproses.',
    batch_not_allowed: 'Produk ini dijual satu per satu.',
    balance_too_low: ({ shortfall = 0 }) =>
      `Saldo Anda kurang ${formatRupiah(shortfall, 'id')}.`,
    out_of_stock: 'Stok produk ini habis. Silakan pilih yang lain.',
    product_closed: 'Produk ini sedang tutup. Silakan coba nanti.',
    price_changed: ({ price = 0 }) =>
      `Harga berubah menjadi ${formatRupiah(price, 'id')}.`,
    inquiry_required: 'Cek tagihan sebelum membayar.',
    inquiry_expired:
      'Hasil cek tagihan sudah kedaluwarsa. Cek ulang sebelum membayar.',
    customer_unknown: 'Nomor pelanggan tidak dikenal. Periksa lalu coba lagi.',
    no_bill: 'Belum ada tagihan untuk pelanggan ini.',
    bill_already_paid: 'Tagihan ini sudah dibayar.',
    bill_payment_pending: 'Tagihan ini sedang dibayar. Tunggu hasilnya.',
    key_reused: 'Permintaan ini sudah dipakai. Silakan ulangi dari awal.',
    key_abandoned: 'Permintaan ini dibatalkan. Silakan ulangi dari awal.',
    not_editable: 'Harga jual hanya ada pada transaksi yang berhasil.',
    amount_out_of_range: `Masukkan jumlah dari ${formatRupiah(DEPOSIT_MIN, 'id')} sampai ${formatRupiah(DEPOSIT_MAX, 'id')}.`,
    method_unavailable:
      'Metode pembayaran ini tidak tersedia. Pilih yang lain.',
    too_many_deposits: `Sudah ada ${WAITING_DEPOSITS_MAX} deposit yang menunggu. Bayar atau batalkan salah satunya dulu.`,
    no_unique_code:
      'Jumlah ini sedang penuh di bank ini. Pilih bank atau jumlah lain.',
    not_cancellable: 'Deposit ini sudah tidak bisa dibatalkan.',
    too_many_names: `Sudah ada ${groupThousands(CUSTOMER_NAMES_MAX, 'id')} nomor yang diberi nama. Hapus salah satunya dulu.`,
    too_many_unpaid: `Sudah ada ${groupThousands(UNPAID_SALES_MAX, 'id')} penjualan yang belum dibayar. Lunasi sebagian dulu.`,
    too_many_reports:
      'Transaksi ini tidak bisa dilaporkan lagi. Hubungi layanan bantuan.',
    export_too_large: `Ekspor memuat paling banyak ${groupThousands(EXPORT_ROWS_MAX, 'id')} transaksi. Pilih rentang yang lebih pendek.`,
    pin_locked: ({ minutesLeft = 1 }) =>
      `Terlalu banyak PIN salah. Coba lagi dalam ${wait(minutesLeft * 60, inIndonesian)}.`,
    rate_limited: ({ retryAfterSeconds: seconds = 60 }) =>
      `Terlalu banyak percobaan. Coba lagi dalam ${wait(seconds, inIndonesian)}.`,
    outcome_unknown:
      'Kami belum bisa memastikan hasilnya. Periksa dulu sebelum mencoba lagi.',
    service_busy: 'Layanan sedang sibuk. Silakan coba sebentar lagi.',
  },
});
