import { definePageStrings } from './definePageStrings';

export const STAFF_STRINGS = definePageStrings({
  en: {
    title: 'Staff',
    hint: 'Members are added, and their roles changed, with “topup staff” on the server.',
    role: 'Role',
    roles: {
      owner: 'Owner',
      support: 'Support',
    },
    disabled: 'Disabled',
    active: 'Active',
    factor: 'Authenticator',
    dailyLimit: 'Daily limit',
    noLimit: 'No limit',
    movedToday: 'Moved today',
    setLimit: 'Set a daily limit',
    limitHint:
      'The most that this member may move in a day, in Jakarta. Adjustments, payments recorded or credited, moved credits, refunds, charges and payouts all count, in either direction.',
    member: 'Member',
    limitHelp: '0 lets them move nothing.',
    save: 'Save the limit',
  },
  id: {
    title: 'Staf',
    hint: 'Anggota ditambahkan, dan perannya diubah, dengan “topup staff” di server.',
    role: 'Peran',
    roles: {
      owner: 'Pemilik',
      support: 'Layanan pelanggan',
    },
    disabled: 'Nonaktif',
    active: 'Aktif',
    factor: 'Autentikator',
    dailyLimit: 'Batas harian',
    noLimit: 'Tanpa batas',
    movedToday: 'Dipindahkan hari ini',
    setLimit: 'Atur batas harian',
    limitHint:
      'Jumlah terbanyak yang boleh dipindahkan anggota ini dalam sehari (WIB). Penyesuaian, pembayaran yang dicatat atau dikreditkan, pemindahan kredit, pengembalian dana, penagihan dan pencairan semuanya dihitung, ke arah mana pun.',
    member: 'Anggota',
    limitHelp: '0 berarti tidak boleh sama sekali.',
    save: 'Simpan batas',
  },
});
