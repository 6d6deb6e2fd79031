import { definePageStrings } from './definePageStrings';

export const STATEMENT_STRINGS = definePageStrings({
  en: {
    title: 'Statements',
    summary: (layout: string, accounts: string[], counts: string) =>
      `${layout}, account ${accounts.join(' and ')}. If you import it: ${counts}.`,
    latestOf: (shown: number, all: number) =>
      `The latest ${shown} of ${all} new rows.`,
    nothingNew: 'This statement has nothing new.',
    paid: 'Paid',
    wouldBe: 'Would be',
    import: 'Import the statement',
    bankAccount: 'Account',
    accountHelp: 'For a file that names none, as BNI’s.',
    asFileSays: 'As the file says',
    fileHelp: (megabytes: number) => `CSV or XLSX, up to ${megabytes} MB.`,
    load: 'Load a statement',
    loadHint:
      'From BCA, Mandiri, BNI or BRI, as the bank exports it. Days that you have loaded before credit nothing again.',
    imports: 'Latest imports',
    noImports: 'No statement has been loaded.',
    when: 'When',
    layout: 'Layout',
    rows: 'Rows',
    waiting: 'Payments that wait for staff',
  },
  id: {
    title: 'Mutasi bank',
    summary: (layout, accounts, counts) =>
      `${layout}, rekening ${accounts.join(' dan ')}. Jika diimpor: ${counts}.`,
    latestOf: (shown, all) => `${shown} terbaru dari ${all} baris baru.`,
    nothingNew: 'Tidak ada yang baru di mutasi ini.',
    paid: 'Dibayar',
    wouldBe: 'Akan menjadi',
    import: 'Impor mutasi',
    bankAccount: 'Rekening',
    accountHelp: 'Untuk berkas yang tidak menyebutkannya, seperti dari BNI.',
    asFileSays: 'Sesuai berkas',
    fileHelp: (megabytes) => `CSV atau XLSX, paling besar ${megabytes} MB.`,
    load: 'Muat mutasi',
    loadHint:
      'Dari BCA, Mandiri, BNI atau BRI, sesuai ekspor bank. Hari yang sudah pernah dimuat tidak dikreditkan lagi.',
    imports: 'Impor terakhir',
    noImports: 'Belum ada mutasi yang dimuat.',
    when: 'Waktu',
    layout: 'Format',
    rows: 'Baris',
    waiting: 'Pembayaran yang menunggu staf',
  },
});
