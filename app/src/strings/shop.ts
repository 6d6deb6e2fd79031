import { defineStrings } from './defineStrings';

export const shopStrings = defineStrings({
  en: {
    shopDetails: 'Shop details',
    shopName: 'Shop name',
    shopNameHint: 'At the top of each receipt. Optional.',
    footer: 'Receipt footer',
    footerHint: 'An address, a phone number or a greeting. Optional.',
    tooLong: (most: number) => `Use at most ${most} characters.`,
    preview: 'Preview',
    saleGoesHere: 'The details of each sale go here.',
    discardTitle: 'Discard your changes?',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  id: {
    shopDetails: 'Data toko',
    shopName: 'Nama toko',
    shopNameHint: 'Di bagian atas setiap struk. Boleh kosong.',
    footer: 'Catatan kaki struk',
    footerHint: 'Alamat, nomor telepon, atau salam. Boleh kosong.',
    tooLong: (most) => `Paling banyak ${most} karakter.`,
    preview: 'Pratinjau',
    saleGoesHere: 'Rincian penjualan tampil di sini.',
    discardTitle: 'Buang perubahan?',
    discard: 'Buang',
    keepEditing: 'Lanjut mengubah',
  },
});
