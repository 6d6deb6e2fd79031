import { definePageStrings } from './definePageStrings';

export const TODAY_STRINGS = definePageStrings({
  en: {
    title: 'Today',
    flaggedOrders: 'Flagged orders',
    unmatchedPayments: 'Unmatched payments',
    openAlerts: 'Open alerts',
    problems: 'Reported problems',
    pinResets: 'PIN resets',
    unpaidPayouts: 'Unpaid payouts',
    sales: 'Sales',
    day: 'Day',
    noSales: 'No sales on this day.',

    yourLimit: 'Your daily limit',
    limitLeft: (moved: string, limit: string) =>
      `You have moved ${moved} of the ${limit} that you may move today. An owner sets the limit.`,
  },
  id: {
    title: 'Hari ini',
    flaggedOrders: 'Pesanan ditandai',
    unmatchedPayments: 'Pembayaran belum cocok',
    openAlerts: 'Peringatan terbuka',
    problems: 'Laporan masalah',
    pinResets: 'Reset PIN',
    unpaidPayouts: 'Pencairan belum dibayar',
    sales: 'Penjualan',
    day: 'Tanggal',
    noSales: 'Tidak ada penjualan pada tanggal ini.',

    yourLimit: 'Batas harian Anda',
    limitLeft: (moved, limit) =>
      `Hari ini Anda sudah memindahkan ${moved} dari batas ${limit}. Batas ini diatur pemilik.`,
  },
});
