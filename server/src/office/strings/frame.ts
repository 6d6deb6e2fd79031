import { defineStrings } from './defineStrings';

export const FRAME_STRINGS = defineStrings({
  en: {
    backOffice: 'Back office',
    sandbox: 'Sandbox: play money',
    signOut: (username: string) => `Sign out ${username}`,
    search: 'Search',
    searchHelp: 'Phone, name, SN…',
    notSentYet:
      'This is what you had typed. It is not saved yet: check it, and send it again.',
    notFound: 'Not found',
    failed: 'That did not work',
    goHome: 'Go to the back office',
    alreadySent: (action: string) =>
      `That form had already been sent (${action}). Nothing more was done.`,
    noSuchPage: 'There is no such page or record.',
    ownersOnly: 'Only an owner can open or do this. Nothing was changed.',
    notOurForm:
      'That form did not come from this session of the back office. Nothing was changed. If it is yours, check it and send it again.',
    busy: 'The database is busy or unreachable. Nothing was changed; try again.',
    outcomeUnknown:
      'The database did not answer, so this may or may not have been saved. Send the same form again: it takes effect only once.',
    tooManyTries: (minutes: number) =>
      `Too many wrong tries. Wait ${minutes} minutes.`,
    nothingChanged: 'Nothing was changed.',
    unreadableForm: 'The form could not be read.',
    unexpected:
      'Something went wrong. Reload the page to see how things stand.',
  },
  id: {
    backOffice: 'Kantor',
    sandbox: 'Sandbox: uang mainan',
    signOut: (username) => `Keluar (${username})`,
    search: 'Cari',
    searchHelp: 'Nomor, nama, SN…',
    notSentYet:
      'Ini isian Anda tadi. Belum tersimpan: periksa, lalu kirim lagi.',
    notFound: 'Tidak ditemukan',
    failed: 'Tidak berhasil',
    goHome: 'Ke halaman utama',
    alreadySent: (action) =>
      `Formulir itu sudah pernah dikirim (${action}). Tidak ada tindakan tambahan.`,
    noSuchPage: 'Halaman atau data itu tidak ada.',
    ownersOnly:
      'Hanya pemilik yang boleh membuka atau melakukan ini. Tidak ada yang diubah.',
    notOurForm:
      'Formulir itu bukan dari sesi ini. Tidak ada yang diubah. Jika memang dari Anda, periksa lalu kirim lagi.',
    busy: 'Basis data sibuk atau tidak terjangkau. Tidak ada yang diubah; coba lagi.',
    outcomeUnknown:
      'Basis data tidak menjawab, jadi ini mungkin sudah atau belum tersimpan. Kirim lagi formulir yang sama: hanya berlaku sekali.',
    tooManyTries: (minutes) =>
      `Terlalu banyak percobaan yang salah. Tunggu ${minutes} menit.`,
    nothingChanged: 'Tidak ada yang diubah.',
    unreadableForm: 'Formulir tidak dapat dibaca.',
    unexpected:
      'Terjadi kesalahan. Muat ulang halaman untuk melihat keadaannya.',
  },
});
