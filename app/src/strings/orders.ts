import { defineStrings } from './defineStrings';

export const orderStrings = defineStrings({
  en: {
    confirm: 'Confirm',
    destination: 'Destination',
    vouchers: 'Vouchers',
    priceEach: 'Price each',
    price: 'Price',
    total: 'Total',
    balanceAfter: 'Balance after',
    shortBy: 'Short by',
    enterPin: (total: string) => `Enter your PIN to pay ${total}`,
    needsConnection: 'Buying needs a connection.',
    forgotPin: 'Forgot PIN?',
    chooseAnother: 'Choose another',
    productGone: 'This product is no longer on sale.',
    priceChanged: (before: string, now: string) =>
      `The price has changed from ${before} to ${now}.`,
    acceptPrice: 'Accept the new price',
    costMoved: (isUp: boolean, by: string) =>
      `This has gone ${isUp ? 'up' : 'down'} by ${by}.`,
    enterPinOnly: 'Enter your PIN to pay',
    newSale: 'New order',
    newShort: 'New',
    refundedInFull: 'It is refunded in full.',
    buyAgainTitle: 'Buy this again?',
    buyAgainHelp:
      'You have just bought this product for the same destination. Buying again charges you again.',
    buyAgain: 'Buy again',
    changeOrder: 'Change order',
    backToHome: 'Back to Home',
    statusTitle: 'Transaction',
    pendingHelp:
      'Your order is on its way. You can serve the next customer; we will tell you if it fails.',
    flaggedTitle: 'This is taking longer than usual',
    flaggedHelp: (reference: string) =>
      `It has been flagged for a manual check. Do not buy it again: it will either succeed or be refunded. Quote reference ${reference}.`,
    codeLateTitle: 'The code has not come',
    codeLateHelp: (reference: string) =>
      `The order is paid, but the provider has sent no token or voucher code. Staff are following it up, so do not buy it again. Quote reference ${reference}.`,
    correctedOn: (date: string) => `Corrected by staff, ${date}`,
    corrections: {
      success:
        'It was delivered and is charged once, even if it showed as refunded before. Any earlier SN or code is replaced.',
      refunded:
        'It was not delivered after all. What you paid for it is refunded, and its receipt is void.',
    },
    contact: (support: string) => `Contact: ${support}`,
    refunded: (amount: string) => `${amount} is back in your balance.`,
    reasons: {
      wrong_destination: 'The destination is wrong or not active.',
      out_of_stock: 'The product ran out of stock.',
      product_closed: 'The product is closed at this hour.',
      out_of_area: 'This product is not sold in that number’s area.',
      bill_already_paid: 'The bill had already been paid.',
      repeat_refused:
        'The provider takes this product only once a day for the same destination.',
      unavailable: 'The product is unavailable right now.',
      rejected: 'The provider turned the order down.',
    },
    token: 'Token',
    serial: 'SN',
    serialAwaited: 'The SN has not arrived yet. It will appear here.',
    serialNeedsConnection:
      'This code is not kept on the phone. It shows once you are online.',
    kwh: 'kWh',
    date: 'Date',
    reference: 'Reference',
    receipt: 'Receipt',
    seeBatch: 'See the whole batch',
  },
  id: {
    confirm: 'Konfirmasi',
    destination: 'Tujuan',
    vouchers: 'Voucher',
    priceEach: 'Harga satuan',
    price: 'Harga',
    total: 'Total',
    balanceAfter: 'Sisa saldo',
    shortBy: 'Saldo kurang',
    enterPin: (total) => `Masukkan PIN untuk bayar ${total}`,
    needsConnection: 'Pembelian memerlukan koneksi.',
    forgotPin: 'Lupa PIN?',
    chooseAnother: 'Pilih yang lain',
    productGone: 'Produk ini sudah tidak dijual.',
    priceChanged: (before, now) =>
      `Harga berubah dari ${before} menjadi ${now}.`,
    acceptPrice: 'Setujui harga baru',
    costMoved: (isUp, by) => `Harganya ${isUp ? 'naik' : 'turun'} ${by}.`,
    enterPinOnly: 'Masukkan PIN untuk membayar',
    newSale: 'Transaksi baru',
    newShort: 'Baru',
    refundedInFull: 'Saldo dikembalikan penuh.',
    buyAgainTitle: 'Beli lagi?',
    buyAgainHelp:
      'Anda baru saja membeli produk ini untuk tujuan yang sama. Jika beli lagi, saldo terpotong lagi.',
    buyAgain: 'Beli lagi',
    changeOrder: 'Ubah pesanan',
    backToHome: 'Ke Beranda',
    statusTitle: 'Transaksi',
    pendingHelp:
      'Pesanan sedang diproses. Silakan layani pelanggan berikutnya; kami beri tahu jika gagal.',
    flaggedTitle: 'Lebih lama dari biasanya',
    flaggedHelp: (reference) =>
      `Pesanan ditandai untuk diperiksa manual. Jangan beli lagi: pesanan akan berhasil atau saldo dikembalikan. Sebutkan referensi ${reference}.`,
    codeLateTitle: 'Kode belum diterima',
    codeLateHelp: (reference) =>
      `Pesanan sudah dibayar, tetapi penyedia belum mengirim token atau kode voucher. Petugas sedang menanganinya, jadi jangan beli lagi. Sebutkan referensi ${reference}.`,
    correctedOn: (date) => `Dikoreksi petugas, ${date}`,
    corrections: {
      success:
        'Pesanan berhasil dan ditagih satu kali, meski saldonya sempat dikembalikan. SN atau kode sebelumnya tidak berlaku.',
      refunded:
        'Pesanan ternyata gagal. Yang sudah Anda bayar dikembalikan, dan struknya tidak berlaku.',
    },
    contact: (support) => `Hubungi: ${support}`,
    refunded: (amount) => `${amount} sudah kembali ke saldo Anda.`,
    reasons: {
      wrong_destination: 'Nomor tujuan salah atau tidak aktif.',
      out_of_stock: 'Stok produk habis.',
      product_closed: 'Produk sedang tutup pada jam ini.',
      out_of_area: 'Produk ini tidak dijual di wilayah nomor tersebut.',
      bill_already_paid: 'Tagihan sudah dibayar sebelumnya.',
      repeat_refused:
        'Penyedia hanya menerima produk ini sekali sehari untuk tujuan yang sama.',
      unavailable: 'Produk sedang tidak tersedia.',
      rejected: 'Pesanan ditolak oleh penyedia.',
    },
    token: 'Token',
    serial: 'SN',
    serialAwaited: 'SN belum diterima. Nanti akan muncul di sini.',
    serialNeedsConnection:
      'Kode ini tidak disimpan di ponsel. Kode muncul begitu Anda online.',
    kwh: 'kWh',
    date: 'Tanggal',
    reference: 'Referensi',
    receipt: 'Struk',
    seeBatch: 'Lihat semua voucher',
  },
});
