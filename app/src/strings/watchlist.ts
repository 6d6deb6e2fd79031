import { defineStrings, plural } from './defineStrings';

export const watchlistStrings = defineStrings({
  en: {
    title: 'Orders to watch',
    count: (count: number) => `${plural(count, 'order')} to watch`,
    titles: {
      sending: 'Sending your order',
      checking: 'Checking your order',
      notCharged: 'Service busy, your balance was not charged',
      refused: 'Your order was refused',
      placed: 'Your order was placed',
      pending: 'Order is pending',
      flagged: 'Order is taking longer than usual',
      success: 'Order succeeded',
      refunded: 'Order failed and was refunded',
    },
    checkingHelp:
      'No answer came back, so we are finding out whether it was placed. Please do not buy it again yet.',
    alreadyBought: 'You have already bought this',
    alreadyBoughtHelp:
      'That order was placed and charged. See it before you buy again.',
    see: 'See',
    seeOrder: 'See the order',
    dismiss: 'OK',
    empty: 'Nothing to watch',
    emptyHelp: 'Orders that are pending, or that fail, are listed here.',
  },
  id: {
    title: 'Pantau pesanan',
    count: (count) => `${count} pesanan perlu dipantau`,
    titles: {
      sending: 'Mengirim pesanan Anda',
      checking: 'Memeriksa pesanan Anda',
      notCharged: 'Layanan sibuk, saldo Anda tidak terpotong',
      refused: 'Pesanan Anda ditolak',
      placed: 'Pesanan Anda sudah masuk',
      pending: 'Pesanan sedang diproses',
      flagged: 'Pesanan lebih lama dari biasanya',
      success: 'Pesanan berhasil',
      refunded: 'Pesanan gagal, saldo kembali',
    },
    checkingHelp:
      'Belum ada jawaban, jadi kami memastikan apakah pesanan masuk. Jangan beli lagi dulu.',
    alreadyBought: 'Anda sudah membeli ini',
    alreadyBoughtHelp:
      'Pesanan itu sudah masuk dan saldo terpotong. Lihat dulu sebelum beli lagi.',
    see: 'Lihat',
    seeOrder: 'Lihat pesanan',
    dismiss: 'Oke',
    empty: 'Tidak ada yang perlu dipantau',
    emptyHelp: 'Pesanan yang diproses atau gagal muncul di sini.',
  },
});
