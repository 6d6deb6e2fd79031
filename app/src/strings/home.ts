import { defineStrings } from './defineStrings';

export const homeStrings = defineStrings({
  en: {
    home: 'Home',
    greeting: (name: string) => `Hello, ${name}`,
    profile: 'Profile',
    history: 'History',
    deposits: 'Deposits',
    statement: 'Statement',
    balanceUnavailable: 'Unavailable',
    notRefreshed: 'Could not refresh. Showing saved data.',
    categories: 'Buy and pay',
    recent: 'Recent transactions',
    seeAll: 'See all',
    firstPurchase: 'What you buy will show up here.',
  },
  id: {
    home: 'Beranda',
    greeting: (name) => `Halo, ${name}`,
    profile: 'Profil',
    history: 'Riwayat',
    deposits: 'Deposit',
    statement: 'Mutasi',
    balanceUnavailable: 'Tidak tersedia',
    notRefreshed: 'Gagal memperbarui. Menampilkan data tersimpan.',
    categories: 'Beli dan bayar',
    recent: 'Transaksi terakhir',
    seeAll: 'Lihat semua',
    firstPurchase: 'Pembelian Anda akan muncul di sini.',
  },
});
