import { BATCH_MAX } from '@topup/contract';
import { defineStrings, plural } from './defineStrings';

export const voucherStrings = defineStrings({
  en: {
    kind: 'What to activate',
    kinds: { serial: 'Physical voucher', phone: 'Starter SIM' },
    search: 'Search vouchers',
    starterNumber: 'Starter SIM number',
    starterHint: '10 to 13 digits from its pack, starting 08',
    serialsTitle: 'Enter serials',
    each: (price: string) => `${price} each`,
    mode: 'How to enter serials',
    modes: { one: 'One', range: 'Range', list: 'List' },
    serial: 'Serial number',
    first: 'First serial',
    last: 'Last serial',
    list: 'Serial numbers',
    digits: (fewest: number, most: number) =>
      fewest === most ? `${fewest} digits` : `${fewest} to ${most} digits`,
    rangeHint: `Both ends are included, up to ${BATCH_MAX} vouchers.`,
    listHint: `One a line, or with commas between. Up to ${BATCH_MAX}.`,
    atLine: (number: number, text: string) => `Line ${number}, “${text}”:`,
    faults: {
      empty: 'Enter at least one serial.',
      firstInvalid: 'This is not a serial for this voucher.',
      lastInvalid: 'Enter the last serial in full, in digits.',
      lengthsDiffer:
        'The first and last serials must have the same number of digits.',
      reversed: 'The last serial comes before the first. Swap them.',
      tooMany: `That is more than ${BATCH_MAX} serials. Activate them in parts.`,
      unclearDigits:
        'Which digits are the serial? Write it alone, without spaces.',
      unclearRange:
        'Is this a range? Write it as first - last, or put one serial on each line.',
      countDiffers:
        'The count does not match the serials. Add the missing ones, or delete the count.',
      leavesSomeOut: 'Are some left out? List only the serials to activate.',
      otherNumber:
        'Is this a serial? If so, write SN before it. If not, delete it.',
    },
    whereTitle: 'Where is the serial?',
    where:
      'On the back, under the barcode. Do not scratch off the silver strip.',
    count: (count: number) => plural(count, 'voucher'),
    balanceAfter: 'Balance after',
    short: (amount: string) => `${amount} short`,
    problemsTitle: (count: number) =>
      `${plural(count, 'serial')} cannot be used`,
    problemsHelp: 'Nothing has been ordered yet.',
    problems: {
      malformed: 'Not a valid serial',
      repeated: 'Entered more than once',
      activated: 'Already activated',
      pending: 'Already ordered, still pending',
    },
    continueWith: (count: number) => `Continue with the other ${count}`,
  },
  id: {
    kind: 'Yang akan diaktifkan',
    kinds: { serial: 'Voucher fisik', phone: 'Kartu perdana' },
    search: 'Cari voucher',
    starterNumber: 'Nomor kartu perdana',
    starterHint: '10 sampai 13 angka, diawali 08',
    serialsTitle: 'Masukkan nomor seri',
    each: (price) => `@${price}`,
    mode: 'Cara memasukkan nomor seri',
    modes: { one: 'Satuan', range: 'Berurutan', list: 'Daftar' },
    serial: 'Nomor seri',
    first: 'Nomor seri awal',
    last: 'Nomor seri akhir',
    list: 'Daftar nomor seri',
    digits: (fewest, most) =>
      fewest === most ? `${fewest} angka` : `${fewest} sampai ${most} angka`,
    rangeHint: `Termasuk awal dan akhir, maksimal ${BATCH_MAX} voucher.`,
    listHint: `Satu per baris, atau pisahkan dengan koma. Maksimal ${BATCH_MAX}.`,
    atLine: (number, text) => `Baris ${number}, “${text}”:`,
    faults: {
      empty: 'Masukkan setidaknya satu nomor seri.',
      firstInvalid: 'Ini bukan nomor seri untuk voucher ini.',
      lastInvalid: 'Masukkan nomor seri akhir secara lengkap, dengan angka.',
      lengthsDiffer: 'Jumlah angka nomor seri awal dan akhir harus sama.',
      reversed: 'Nomor seri akhir lebih kecil dari awal. Tukar keduanya.',
      tooMany: `Lebih dari ${BATCH_MAX} nomor seri. Aktifkan secara bertahap.`,
      unclearDigits: 'Mana nomor serinya? Tulis nomor seri saja, tanpa spasi.',
      unclearRange:
        'Apakah ini berurutan? Tulis awal - akhir, atau satu nomor seri per baris.',
      countDiffers:
        'Jumlahnya tidak cocok dengan nomor seri. Lengkapi nomor serinya, atau hapus jumlahnya.',
      leavesSomeOut:
        'Ada yang dikecualikan? Tulis hanya nomor seri yang akan diaktifkan.',
      otherNumber:
        'Apakah ini nomor seri? Jika ya, tulis SN di depannya. Jika bukan, hapus.',
    },
    whereTitle: 'Di mana nomor serinya?',
    where: 'Di belakang, di bawah barcode. Jangan gosok lapisan peraknya.',
    count: (count) => `${count} voucher`,
    balanceAfter: 'Sisa saldo',
    short: (amount) => `Kurang ${amount}`,
    problemsTitle: (count) => `${count} nomor seri tidak bisa dipakai`,
    problemsHelp: 'Belum ada yang dipesan.',
    problems: {
      malformed: 'Nomor seri tidak valid',
      repeated: 'Dimasukkan lebih dari sekali',
      activated: 'Sudah diaktifkan',
      pending: 'Sudah dipesan, masih diproses',
    },
    continueWith: (count) => `Lanjut dengan ${count} lainnya`,
  },
});
