import { definePageStrings } from './definePageStrings';

export const PLAN_STRINGS = definePageStrings({
  en: {
    noMore: 'There are no more.',
    categoryOf: (word: string) => `Category of ${word}`,
    operatorOf: (word: string) => `Operator of ${word}`,
    leftOutSuchAs: (count: number, examples: string) =>
      `${count} left out, such as ${examples}.`,
    notDecided: 'Not decided',
    notForSale: 'Not for sale',
    operatorHelp: 'If its rows do not tell it.',
    toPlace: (count: number) => `Words to place (${count})`,
    placeHint: (supplier: string) =>
      `Each is remembered for the lists and feeds of ${supplier}. A word such as SA* stands for codes such as SA10.`,
    place: 'Place the words',
    seen: 'What was seen',
    outcome: 'Outcome',
    change: 'Change',
    location: 'Where',
    sections: {
      'warnings': 'Warnings',
      'changes': 'Changes',
      'left-out': 'Left out',
      'passed-over': 'Passed over',
    },
    outcomes: {
      added: 'Added',
      changed: 'Changed',
      unchanged: 'Unchanged',
    },
  },
  id: {
    noMore: 'Tidak ada lagi.',
    categoryOf: (word) => `Kategori untuk ${word}`,
    operatorOf: (word) => `Operator untuk ${word}`,
    leftOutSuchAs: (count, examples) =>
      `${count} dilewati, misalnya ${examples}.`,
    notDecided: 'Belum diputuskan',
    notForSale: 'Tidak dijual',
    operatorHelp: 'Jika barisnya tidak menyebutkan.',
    toPlace: (count) => `Kata yang perlu ditempatkan (${count})`,
    placeHint: (supplier) =>
      `Tiap kata diingat untuk daftar dan umpan harga ${supplier}. Kata seperti SA* mewakili kode seperti SA10.`,
    place: 'Tempatkan kata',
    seen: 'Temuan',
    outcome: 'Hasil',
    change: 'Perubahan',
    location: 'Letak',
    sections: {
      'warnings': 'Perhatian',
      'changes': 'Perubahan',
      'left-out': 'Dilewati',
      'passed-over': 'Diabaikan',
    },
    outcomes: {
      added: 'Ditambahkan',
      changed: 'Diubah',
      unchanged: 'Tetap',
    },
  },
});
