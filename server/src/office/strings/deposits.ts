import { definePageStrings } from './definePageStrings';

export const DEPOSIT_STRINGS = definePageStrings({
  en: {
    title: 'Deposits',
    search: 'Reference, phone number or amount',
    noMatch: 'No deposit matches.',
    bankAccount: 'Account',
    payments: 'Payments',
  },
  id: {
    title: 'Deposit',
    search: 'Referensi, nomor HP atau jumlah',
    noMatch: 'Tidak ada deposit yang cocok.',
    bankAccount: 'Rekening',
    payments: 'Pembayaran',
  },
});
