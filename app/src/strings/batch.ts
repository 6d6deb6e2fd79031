import { defineStrings } from './defineStrings';

export const batchStrings = defineStrings({
  en: {
    title: 'Voucher batch',
    activatedOf: (count: number, total: number) =>
      `${count} of ${total} activated`,
    progress: 'Serials settled',
    states: { success: 'Activated', pending: 'Pending', refunded: 'Failed' },
    all: 'All',
    show: 'Show serials',
    charged: 'Charged',
    refunded: 'Refunded to your balance',
    mixedPrices:
      'Some serials have another selling price. Edit it to set one for all.',
    sales: 'Total',
    carriesOn: 'You can leave this screen. The activations carry on.',
    retry: (count: number) => `Retry ${count} failed`,
    shareSummary: 'Share summary',
  },
  id: {
    title: 'Aktivasi massal',
    activatedOf: (count, total) => `${count} dari ${total} aktif`,
    progress: 'Nomor seri yang selesai',
    states: { success: 'Aktif', pending: 'Diproses', refunded: 'Gagal' },
    all: 'Semua',
    show: 'Tampilkan nomor seri',
    charged: 'Terpotong',
    refunded: 'Dikembalikan ke saldo',
    mixedPrices:
      'Ada nomor seri dengan harga jual lain. Ubah untuk menyamakan semuanya.',
    sales: 'Total',
    carriesOn: 'Anda boleh menutup layar ini. Aktivasi tetap berjalan.',
    retry: (count) => `Ulangi ${count} yang gagal`,
    shareSummary: 'Bagikan ringkasan',
  },
});
