import { defineStrings } from './defineStrings';

export const pricingStrings = defineStrings({
  en: {
    sellingPrice: 'Selling price',
    editSellingPrice: 'Edit selling price',
    edit: 'Edit',
    cost: (amount: string) => `Your cost ${amount}`,
    profit: (amount: string) => `Profit ${amount}`,
    loss: (amount: string) => `Loss ${amount}`,
    atCost: 'No profit',
    markUps: 'Quick mark-ups',
    tooHigh: (most: string) => `The most is ${most}.`,
    balanceUntouched: 'Shown on the receipt. Your balance does not change.',
    priceOfEach: 'Selling price of each voucher',
    saveNeedsNetwork: 'You are offline. Save once you are back online.',
    keepPrice: 'Use this price from now on',
    keepFee: (fee: string) => `Add this ${fee} fee to this biller from now on`,
    keptOnlyForSale: 'Saved for this sale, but not for later ones',

    savedPrices: 'Saved prices',
    savedPricesHelp:
      'New sales start from these prices. Earlier sales do not change.',
    noSavedPrices: 'No saved prices yet',
    noSavedPricesHelp:
      'Edit the selling price of a sale and tick “Use this price from now on”.',
    openHistory: 'Open History',
    feePerBill: 'Your fee on each bill',
    remove: 'Remove',
    removeWhat: (product: string) => `Remove the saved price of ${product}`,
    removeTitle: 'Remove this saved price?',
    removeHelp: (product: string) =>
      `New receipts for ${product} will show your cost until you set a price.`,
  },
  id: {
    sellingPrice: 'Harga jual',
    editSellingPrice: 'Ubah harga jual',
    edit: 'Ubah',
    cost: (amount) => `Modal ${amount}`,
    profit: (amount) => `Untung ${amount}`,
    loss: (amount) => `Rugi ${amount}`,
    atCost: 'Tanpa untung',
    markUps: 'Tambah untung cepat',
    tooHigh: (most) => `Paling tinggi ${most}.`,
    balanceUntouched: 'Tampil di struk. Saldo Anda tidak berubah.',
    priceOfEach: 'Harga jual per voucher',
    saveNeedsNetwork: 'Anda sedang offline. Simpan setelah kembali online.',
    keepPrice: 'Pakai harga ini seterusnya',
    keepFee: (fee) => `Tambahkan jasa ${fee} untuk tagihan ini seterusnya`,
    keptOnlyForSale: 'Tersimpan untuk penjualan ini, belum untuk seterusnya',

    savedPrices: 'Harga tersimpan',
    savedPricesHelp:
      'Penjualan baru memakai harga ini. Penjualan sebelumnya tidak berubah.',
    noSavedPrices: 'Belum ada harga tersimpan',
    noSavedPricesHelp:
      'Ubah harga jual sebuah penjualan, lalu centang “Pakai harga ini seterusnya”.',
    openHistory: 'Buka Riwayat',
    feePerBill: 'Jasa Anda per tagihan',
    remove: 'Hapus',
    removeWhat: (product) => `Hapus harga tersimpan ${product}`,
    removeTitle: 'Hapus harga tersimpan ini?',
    removeHelp: (product) =>
      `Struk baru untuk ${product} akan menampilkan modal Anda sampai harganya diatur.`,
  },
});
