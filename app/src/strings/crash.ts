import { defineStrings } from './defineStrings';

export const crashStrings = defineStrings({
  en: {
    title: 'Something went wrong',
    help: 'The app could not show this screen. If you were buying something, look for it in History before buying it again.',
    reopen: 'Reopen the app',
  },
  id: {
    title: 'Terjadi kesalahan',
    help: 'Aplikasi tidak dapat menampilkan layar ini. Jika Anda sedang membeli, cari dulu di Riwayat sebelum membeli lagi.',
    reopen: 'Buka ulang aplikasi',
  },
});
