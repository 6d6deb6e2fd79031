import { definePageStrings } from './definePageStrings';

export const ORDER_STRINGS = definePageStrings({
  en: {
    title: 'Orders',
    search: 'Order reference or refID',
    noMatch: 'No order has that reference.',
    placed: 'Placed',
    refunded: 'Failed, refunded',
    flagged: 'Flagged',
    pending: 'Pending',
    codeMissing: 'Success, code missing',
    success: 'Success',
    snOf: (reference: number) => `SN of ${reference}`,
    flaggedHint:
      'Pending for over 30 minutes, or still without a token or voucher code. Ask the supplier about each refID, then settle.',
    noneFlagged: 'No order is flagged.',
    settle: 'Settle them',
    which: {
      ticked: 'Those ticked',
      unticked: 'All pending on this page, except those ticked',
    },
    supplierSays: 'The supplier says',
    verdicts: {
      success: 'Delivered: settle as successful',
      failed: 'Not delivered: refund',
    },
    contradicted: 'Contradicted',
    contradictedHint: 'Settled, and then the supplier reported otherwise.',
    noneContradicted: 'No order is contradicted.',
  },
  id: {
    title: 'Pesanan',
    search: 'Referensi pesanan atau refID',
    noMatch: 'Tidak ada pesanan dengan referensi itu.',
    placed: 'Dipesan',
    refunded: 'Gagal, dana kembali',
    flagged: 'Ditandai',
    pending: 'Diproses',
    codeMissing: 'Sukses, kode belum ada',
    success: 'Sukses',
    snOf: (reference) => `SN untuk ${reference}`,
    flaggedHint:
      'Diproses lebih dari 30 menit, atau belum ada token atau kode voucher. Tanyakan tiap refID ke supplier, lalu selesaikan.',
    noneFlagged: 'Tidak ada pesanan yang ditandai.',
    settle: 'Selesaikan',
    which: {
      ticked: 'Yang dicentang',
      unticked: 'Semua yang diproses di halaman ini, kecuali yang dicentang',
    },
    supplierSays: 'Kata supplier',
    verdicts: {
      success: 'Terkirim: selesaikan sebagai sukses',
      failed: 'Tidak terkirim: kembalikan dana',
    },
    contradicted: 'Laporan bertentangan',
    contradictedHint:
      'Sudah selesai, lalu supplier melaporkan hal yang berbeda.',
    noneContradicted: 'Tidak ada laporan yang bertentangan.',
  },
});
