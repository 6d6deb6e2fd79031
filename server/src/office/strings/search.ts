import { definePageStrings } from './definePageStrings';

export const SEARCH_STRINGS = definePageStrings({
  en: {
    title: 'Search',
    hint: 'Type a phone number, the start of a name, a destination, an SN or any reference.',
    nothing:
      'Nothing matches. A name matches by the start of its words; anything else must be whole.',
    users: 'Users',
    orders: 'Orders',
    deposits: 'Deposits',
    payments: 'Payments',
  },
  id: {
    title: 'Pencarian',
    hint: 'Ketik nomor HP, awal nama, tujuan, SN atau referensi apa pun.',
    nothing:
      'Tidak ada yang cocok. Nama dicari dari awal katanya; yang lain harus lengkap.',
    users: 'Pengguna',
    orders: 'Pesanan',
    deposits: 'Deposit',
    payments: 'Pembayaran',
  },
});
