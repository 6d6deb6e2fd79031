import { defineStrings } from './defineStrings';

export const STATUS_STRINGS = defineStrings({
  en: {
    deposit: {
      waiting: 'Waiting',
      paid: 'Paid',
      expired: 'Expired',
      cancelled: 'Cancelled',
    },
    failReason: {
      wrong_destination: 'Wrong destination',
      out_of_stock: 'Out of stock',
      product_closed: 'Product closed',
      out_of_area: 'Out of area',
      bill_already_paid: 'Bill already paid',
      repeat_refused: 'Repeat refused',
      unavailable: 'Unavailable',
      rejected: 'Rejected',
    },
    destinationKind: {
      phone: 'Phone number',
      digits: 'Digits',
      serial: 'Serial',
      text: 'Text',
    },
    storeCash: 'Store cash',
  },
  id: {
    deposit: {
      waiting: 'Menunggu',
      paid: 'Dibayar',
      expired: 'Kedaluwarsa',
      cancelled: 'Dibatalkan',
    },
    failReason: {
      wrong_destination: 'Tujuan salah',
      out_of_stock: 'Stok habis',
      product_closed: 'Produk sedang tutup',
      out_of_area: 'Di luar wilayah',
      bill_already_paid: 'Tagihan sudah dibayar',
      repeat_refused: 'Pembelian ulang ditolak',
      unavailable: 'Tidak tersedia',
      rejected: 'Ditolak',
    },
    destinationKind: {
      phone: 'Nomor HP',
      digits: 'Angka',
      serial: 'Nomor seri',
      text: 'Teks',
    },
    storeCash: 'Tunai di gerai',
  },
});
