import { defineStrings } from './defineStrings';

export const profileStrings = defineStrings({
  en: {
    profile: 'Profile',
    language: 'Language',
    shop: 'Shop',
    shopDetails: 'Shop details',
    savedPrices: 'Saved prices',
    deposits: 'Deposits',
    statement: 'Statement',
    security: 'Security',
    changePin: 'Change PIN',
    forgotPin: 'Forgot PIN',
    support: 'Support',
    supportContact: 'support contact',
    signOut: 'Sign out',
    signOutQuestion: 'Sign out of this phone?',
    signOutHelp:
      'Your balance and history stay in your account, and pending orders carry on. You will need an SMS code to sign in again.',
    deleteAccount: 'Delete account',
  },
  id: {
    profile: 'Profil',
    language: 'Bahasa',
    shop: 'Toko',
    shopDetails: 'Data toko',
    savedPrices: 'Harga tersimpan',
    deposits: 'Deposit',
    statement: 'Mutasi',
    security: 'Keamanan',
    changePin: 'Ubah PIN',
    forgotPin: 'Lupa PIN',
    support: 'Layanan pelanggan',
    supportContact: 'kontak layanan pelanggan',
    signOut: 'Keluar',
    signOutQuestion: 'Keluar dari HP ini?',
    signOutHelp:
      'Saldo dan riwayat tetap ada di akun Anda, dan pesanan tetap diproses. Anda perlu kode SMS untuk masuk lagi.',
    deleteAccount: 'Hapus akun',
  },
});
