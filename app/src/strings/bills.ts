import { defineStrings, plural } from './defineStrings';

export const billStrings = defineStrings({
  en: {
    bills: 'Bills',
    search: 'Search billers',
    checkBill: 'Check bill',
    newInquiry: 'New inquiry',
    pay: (total: string) => `Pay ${total}`,
    customerName: 'Customer name',
    period: 'Period',
    arrears: (months: number) => `${plural(months, 'month')} unpaid`,
    tariff: 'Tariff / power',
    meterReading: 'Meter reading',
    members: 'Members',
    amount: 'Amount',
    penalty: 'Penalty',
    adminFee: 'Admin fee',
    total: 'Total',
    validFor: (timeLeft: string) => `Valid for ${timeLeft}`,
    expired: 'Inquiry expired',
    seePayment: 'See the payment',
    customerIdInvalid:
      'This biller does not use a number like that. Copy it from an earlier bill.',
    billerDown:
      'The biller is not answering. Please try again in a few minutes.',
  },
  id: {
    bills: 'Tagihan',
    search: 'Cari tagihan',
    checkBill: 'Cek tagihan',
    newInquiry: 'Cek ulang',
    pay: (total) => `Bayar ${total}`,
    customerName: 'Nama pelanggan',
    period: 'Periode',
    arrears: (months) => `${months} bulan belum dibayar`,
    tariff: 'Tarif / daya',
    meterReading: 'Stand meter',
    members: 'Peserta',
    amount: 'Tagihan',
    penalty: 'Denda',
    adminFee: 'Biaya admin',
    total: 'Total',
    validFor: (timeLeft) => `Berlaku ${timeLeft} lagi`,
    expired: 'Hasil cek kedaluwarsa',
    seePayment: 'Lihat pembayarannya',
    customerIdInvalid:
      'Nomor seperti itu tidak dipakai untuk tagihan ini. Salin dari tagihan sebelumnya.',
    billerDown:
      'Penyedia tagihan tidak menjawab. Coba lagi beberapa menit lagi.',
  },
});
