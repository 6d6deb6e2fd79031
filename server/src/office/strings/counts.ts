import { defineStrings } from './defineStrings';

export const COUNT_STRINGS = defineStrings({
  en: {
    'added': 'added',
    'changed': 'changed',
    'unchanged': 'unchanged',
    'not in the list and left alone': 'not in the list and left alone',
    'left out': 'left out',
    'credited': 'credited',
    'left for staff': 'left for staff',
    'already reported by another source': 'already reported by another source',
    'already imported': 'already imported',
    'pending with no day, so left until booked':
      'pending with no day, so left until booked',
    'not a deposit': 'not a deposit',
    'no credit rows': 'no credit rows',
  },
  id: {
    'added': 'ditambahkan',
    'changed': 'diubah',
    'unchanged': 'tetap',
    'not in the list and left alone': 'tidak ada di daftar dan dibiarkan',
    'left out': 'dilewati',
    'credited': 'dikreditkan',
    'left for staff': 'menunggu staf',
    'already reported by another source': 'sudah dilaporkan sumber lain',
    'already imported': 'sudah pernah diimpor',
    'pending with no day, so left until booked':
      'tertunda tanpa tanggal, jadi menunggu dibukukan',
    'not a deposit': 'bukan deposit',
    'no credit rows': 'tidak ada baris uang masuk',
  },
});
