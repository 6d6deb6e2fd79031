import { defineStrings } from './defineStrings';

export const productStrings = defineStrings({
  en: {
    products: 'Products',
    operator: 'Operator',
    provider: 'Provider',
    recent: 'Recent',
    zone: 'Zone ID',
    zoneInvalid: 'Enter the zone ID shown beside the user ID.',
    destinationMissing: 'Fill this in first.',
    destinationInvalid: (hint: string) => `That does not look right. ${hint}`,
    amount: 'Amount',
    fee: 'Fee',
    plusFee: (fee: string) => `Fee ${fee}`,
    amountRange: (min: string, max: string) => `From ${min} to ${max}`,
    amountStep: (step: string) => `Enter a multiple of ${step}.`,
    lastBought: 'Last bought',
    otherProducts: 'Other products',
    search: 'Search products',
    noMatch: 'Nothing matches your search',
    noMatchHelp: 'Try fewer words, or an amount such as 25000.',
    noProducts: 'Nothing on sale here right now',
    noProductsHelp: 'Please look again later.',
    typeNumber: 'Enter a number',
    typeNumberHelp:
      'Its operator’s products will appear. You can also pick the operator yourself.',
    sharedPrefix: (operators: string[]) =>
      `This number may be ${operators.join(' or ')}. Check with its owner.`,
    otherOperator: (detected: string, chosen: string) =>
      `This number looks like ${detected}, but the product is for ${chosen}.`,
    outOfStock: 'Out of stock',
    closedUntil: (time: string) => `Closed until ${time} WIB`,
    checkingOwner: 'Checking the owner’s name…',
    ownerSlow:
      'Still asking for the owner’s name. Check the number before buying.',
    ownerUnavailable:
      'We cannot check the owner’s name right now. You can still buy, so check the number carefully.',
  },
  id: {
    products: 'Produk',
    operator: 'Operator',
    provider: 'Penyedia',
    recent: 'Terakhir',
    zone: 'ID zona',
    zoneInvalid: 'Masukkan ID zona yang tertera di samping ID pengguna.',
    destinationMissing: 'Isi ini dulu.',
    destinationInvalid: (hint) => `Sepertinya belum benar. ${hint}`,
    amount: 'Nominal',
    fee: 'Biaya',
    plusFee: (fee) => `Biaya ${fee}`,
    amountRange: (min, max) => `Dari ${min} sampai ${max}`,
    amountStep: (step) => `Isi kelipatan ${step}.`,
    lastBought: 'Terakhir dibeli',
    otherProducts: 'Produk lainnya',
    search: 'Cari produk',
    noMatch: 'Tidak ada yang cocok',
    noMatchHelp: 'Coba kata yang lebih sedikit, atau nominal seperti 25000.',
    noProducts: 'Belum ada produk di sini',
    noProductsHelp: 'Silakan lihat lagi nanti.',
    typeNumber: 'Masukkan nomor',
    typeNumberHelp:
      'Produk operatornya akan muncul. Anda juga bisa memilih operator sendiri.',
    sharedPrefix: (operators) =>
      `Nomor ini bisa ${operators.join(' atau ')}. Pastikan ke pemiliknya.`,
    otherOperator: (detected, chosen) =>
      `Nomor ini sepertinya ${detected}, tetapi produknya untuk ${chosen}.`,
    outOfStock: 'Stok habis',
    closedUntil: (time) => `Tutup sampai ${time} WIB`,
    checkingOwner: 'Memeriksa nama pemilik…',
    ownerSlow: 'Masih menunggu nama pemilik. Periksa nomor sebelum membeli.',
    ownerUnavailable:
      'Nama pemilik belum bisa diperiksa. Anda tetap bisa membeli, jadi periksa nomornya dengan teliti.',
  },
});
