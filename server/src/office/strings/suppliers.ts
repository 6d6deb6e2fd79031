import { definePageStrings } from './definePageStrings';

export const SUPPLIER_STRINGS = definePageStrings({
  en: {
    title: 'Suppliers',
    hint: 'A sale goes to the cheapest offer whose supplier is answering. Open a supplier to pause it, or to see its price feed and look-ups.',
    lastChecked: 'Last checked',
    notInSettings: 'Not in the settings',
    paused: 'Paused',
    answering: 'Answering',
    noWorker: 'No worker is running',
    getsNoOrders: (trouble: string) => `${trouble}: it gets no orders`,
    faults: {
      no_connection: 'Unreachable',
      no_answer: 'Not answering orders',
      error_page: 'Answering with errors',
      login_refused: 'Refusing our login',
      deposit_empty: 'Out of deposit',
    },
    lowBalance: (name: string, low: string) =>
      `The balance at ${name} is low: under ${low}. Top it up, or its orders will fail.`,
    dialect: 'Dialect',
    offers: 'Offers',
    seeOffers: 'See its offers',
    pause: {
      heading: 'Pause',
      button: 'Pause the supplier',
    },
    resume: {
      heading: 'Resume',
      button: 'Resume the supplier',
    },
    pauseHint:
      'A paused supplier gets no new sales or questions. Those under way carry on.',
    feed: 'Price feed',
    noFeed: 'No feed has been read.',
    part: 'Part',
    lastRead: 'Last read',
    lastTried: 'Last tried',
    trouble: 'Trouble',
    lookups: 'Name look-ups',
    lookupsHint:
      'The supplier’s products that tell whose a meter or wallet is.',
    noLookups: 'It has none.',
    saveLookup: 'Save the look-up',
    operatorHelp: 'Such as DANA. Empty is all.',
    codeHelp: 'Empty removes the look-up.',
  },
  id: {
    title: 'Supplier',
    hint: 'Penjualan dikirim ke penawaran termurah yang suppliernya menjawab. Buka supplier untuk menjedanya, atau melihat umpan harga dan cek namanya.',
    lastChecked: 'Terakhir dicek',
    notInSettings: 'Tidak ada di pengaturan',
    paused: 'Dijeda',
    answering: 'Menjawab',
    noWorker: 'Tidak ada worker yang berjalan',
    getsNoOrders: (trouble) => `${trouble}: tidak menerima pesanan`,
    faults: {
      no_connection: 'Tidak terjangkau',
      no_answer: 'Tidak menjawab pesanan',
      error_page: 'Menjawab dengan galat',
      login_refused: 'Menolak login kita',
      deposit_empty: 'Deposit habis',
    },
    lowBalance: (name, low) =>
      `Saldo di ${name} menipis: di bawah ${low}. Isi segera, atau pesanannya akan gagal.`,
    dialect: 'Dialek',
    offers: 'Penawaran',
    seeOffers: 'Lihat penawarannya',
    pause: {
      heading: 'Jeda',
      button: 'Jeda supplier',
    },
    resume: {
      heading: 'Lanjutkan',
      button: 'Lanjutkan supplier',
    },
    pauseHint:
      'Supplier yang dijeda tidak menerima penjualan atau pengecekan baru. Yang sedang berjalan tetap dilanjutkan.',
    feed: 'Umpan harga',
    noFeed: 'Belum ada umpan yang dibaca.',
    part: 'Bagian',
    lastRead: 'Terakhir dibaca',
    lastTried: 'Terakhir dicoba',
    trouble: 'Masalah',
    lookups: 'Cek nama',
    lookupsHint:
      'Produk supplier untuk mengetahui pemilik meteran atau dompet.',
    noLookups: 'Belum ada.',
    saveLookup: 'Simpan cek nama',
    operatorHelp: 'Misalnya DANA. Kosong berarti semua.',
    codeHelp: 'Kosongkan untuk menghapus cek nama.',
  },
});
