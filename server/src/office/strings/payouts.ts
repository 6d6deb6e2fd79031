import { definePageStrings } from './definePageStrings';

export const PAYOUT_STRINGS = definePageStrings({
  en: {
    title: 'Payouts',
    hint: 'What was left in deleted accounts. The user quotes the reference; transfer the money from your bank, then mark it here. If they have not been in touch as the date nears, call them.',
    none: 'No payout is waiting.',
    owedSince: 'Owed since',
    payBy: 'Pay by',
    overdue: 'Overdue',
    markPaid: 'Mark as paid',
    reasonHelp: 'The transfer’s reference. Leave out names and numbers.',
  },
  id: {
    title: 'Pencairan',
    hint: 'Sisa saldo akun yang dihapus. Pengguna menyebutkan referensinya; transfer uangnya dari bank Anda, lalu tandai di sini. Jika belum ada kabar menjelang batas waktu, hubungi mereka.',
    none: 'Tidak ada pencairan yang menunggu.',
    owedSince: 'Terutang sejak',
    payBy: 'Bayar sebelum',
    overdue: 'Terlambat',
    markPaid: 'Tandai lunas',
    reasonHelp: 'Referensi transfernya. Jangan tulis nama atau nomor.',
  },
});
