import { definePageStrings } from './definePageStrings';

export const FEED_STRINGS = definePageStrings({
  en: {
    title: 'Feeds',
    titleOf: (supplier: string) => `Feed of ${supplier}`,
    none: 'No supplier’s feed has been read yet.',
    lastRead: 'Last read',
    apply: 'Apply the feed',
    discard: 'Discard the feed',
    states: {
      applied: 'Applied',
      held: 'Held',
      discarded: 'Discarded',
    },
  },
  id: {
    title: 'Umpan harga',
    titleOf: (supplier) => `Umpan harga ${supplier}`,
    none: 'Belum ada umpan harga yang dibaca.',
    lastRead: 'Terakhir dibaca',
    apply: 'Terapkan umpan',
    discard: 'Buang umpan',
    states: {
      applied: 'Diterapkan',
      held: 'Ditahan',
      discarded: 'Dibuang',
    },
  },
});
