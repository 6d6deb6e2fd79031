import { html } from '@remix-run/html-template';
import { PAYOUT_DAYS } from '@topup/contract';
import type { Catalogue, Language } from '@topup/contract';

const SECTIONS: Record<Language, (support: string) => Record<string, string>> =
  {
    en: (support) => ({
      'In the app':
        'Open Profile, choose Delete account, and enter your PIN. A pending transaction must end first.',
      'Without the app': `Open this site’s front page in a browser, sign in with your number, and take the same steps. If you have lost the number or the PIN, contact ${support}.`,
      'What is erased':
        'Within 30 days: your name, number and shop details, your prices, your customers’ names and unpaid marks, your reports, and the destinations and SNs of what you bought.',
      'What is kept':
        'Amounts, products and dates, for accounting, without your name or number.',
      'Your balance': `What is left is paid to you within ${PAYOUT_DAYS} days. Quote the reference that you are given to ${support}.`,
    }),
    id: (support) => ({
      'Lewat aplikasi':
        'Buka Profil, pilih Hapus akun, lalu masukkan PIN. Transaksi yang masih diproses harus selesai dulu.',
      'Tanpa aplikasi': `Buka halaman depan situs ini di browser, masuk dengan nomor Anda, lalu ikuti langkah yang sama. Jika nomor atau PIN hilang, hubungi ${support}.`,
      'Yang dihapus':
        'Dalam 30 hari: nama, nomor, dan data toko Anda, harga jual, nama dan catatan utang pelanggan, laporan Anda, serta tujuan dan SN pembelian.',
      'Yang disimpan':
        'Nominal, produk, dan tanggal, untuk pembukuan, tanpa nama atau nomor Anda.',
      'Saldo Anda': `Sisa saldo dibayarkan dalam ${PAYOUT_DAYS} hari. Sebutkan referensi yang Anda terima kepada ${support}.`,
    }),
  };

export function deletionPage(
  { supportContact }: Catalogue,
  language: Language
) {
  return html`${Object.entries(SECTIONS[language](supportContact)).map(
    ([heading, text]) =>
      html`<h2>${heading}</h2>
        <p>${text}</p>`
  )}`;
}
