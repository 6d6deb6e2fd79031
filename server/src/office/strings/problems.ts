import { definePageStrings } from './definePageStrings';

export const PROBLEM_STRINGS = definePageStrings({
  en: {
    title: 'Reported problems',
    hint: 'The user sees your answer on that sale. An answer changes nothing else: correct the order on its own page.',
    none: 'No report is waiting.',
    order: 'Order',
    answer: 'Answer to the user',
    send: 'Send the answer',
  },
  id: {
    title: 'Laporan masalah',
    hint: 'Pengguna melihat jawaban Anda di transaksi itu. Jawaban tidak mengubah apa pun: koreksi pesanan di halamannya sendiri.',
    none: 'Tidak ada laporan yang menunggu.',
    order: 'Pesanan',
    answer: 'Jawaban untuk pengguna',
    send: 'Kirim jawaban',
  },
});
