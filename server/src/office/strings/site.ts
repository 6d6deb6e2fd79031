import { definePageStrings } from './definePageStrings';

export const SITE_STRINGS = definePageStrings({
  en: {
    title: 'Site',
    hint: 'Shown in the app and on your public pages, within a minute. Your name and support contact are settings.',
    announcementId: 'Announcement in Indonesian',
    announcementEn: 'Announcement in English',
    announcementHelp:
      'On Home until you empty it. If only one is filled, everyone sees that.',
    linkName: (place: number) => `Link ${place}: name`,
    linkAddress: (place: number) => `Link ${place}: address`,
    save: 'Save',
  },
  id: {
    title: 'Situs',
    hint: 'Tampil di aplikasi dan halaman publik Anda dalam satu menit. Nama dan kontak bantuan diatur lewat pengaturan server.',
    announcementId: 'Pengumuman dalam bahasa Indonesia',
    announcementEn: 'Pengumuman dalam bahasa Inggris',
    announcementHelp:
      'Tampil di Beranda sampai dikosongkan. Jika hanya satu yang diisi, semua melihat itu.',
    linkName: (place) => `Tautan ${place}: nama`,
    linkAddress: (place) => `Tautan ${place}: alamat`,
    save: 'Simpan',
  },
});
