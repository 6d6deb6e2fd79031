import { PAYOUT_DAYS } from '@topup/contract';
import { defineStrings } from './defineStrings';

export const deletionStrings = defineStrings({
  en: {
    cannotBeUndone: 'This cannot be undone',
    signedOut: 'You are signed out on every phone.',
    depositsCancelled: 'Waiting deposits are cancelled. Do not pay them.',
    erased:
      'Your name, number, prices, customers, reports and what you bought for whom are erased within 30 days. Amounts are kept for accounting, without your name.',
    balanceLeft: (balance: string) => `You still have ${balance}`,
    balanceLeftHelp: `Spend it first, or claim it from support with the reference that we show you next. We pay within ${PAYOUT_DAYS} days.`,
    acknowledge: (balance: string) =>
      `I understand that I must claim ${balance} from support`,
    enterPin: 'Enter your PIN to delete the account',
    notDeleted: 'Your account was not deleted',
    openHistory: 'Open History',
    noAnswer: 'We could not confirm the deletion',
    noAnswerHelp:
      'If it went through, you will be signed out as soon as the server answers. If you stay signed in, try again.',
    deleted: 'Your account is deleted',
    deletedHelp: 'Your personal data will be erased within 30 days.',
    probablyDeleted: 'Your account may be deleted',
    probablyDeletedHelp:
      'Your session ended before the answer reached this phone. If signing in starts a new account, the old one is deleted.',
    claim: 'Balance to claim',
    reference: 'payout reference',
    paidBy: (date: string) => `We pay it by ${date}.`,
    paidWithin: `We pay it within ${PAYOUT_DAYS} days of the deletion.`,
    claimHelp:
      'Give support your bank account and this reference. Copy it now, as it is not shown again.',
    claimWithoutReference:
      'Give support your bank account now. They can find the payout by your phone number for 27 days.',
  },
  id: {
    cannotBeUndone: 'Ini tidak bisa dibatalkan',
    signedOut: 'Anda dikeluarkan dari semua HP.',
    depositsCancelled: 'Deposit yang menunggu dibatalkan. Jangan dibayar.',
    erased:
      'Nama, nomor, harga jual, data pelanggan, laporan, dan tujuan pembelian Anda dihapus dalam 30 hari. Nominalnya disimpan untuk pembukuan, tanpa nama Anda.',
    balanceLeft: (balance) => `Saldo Anda masih ${balance}`,
    balanceLeftHelp: `Habiskan dulu, atau klaim ke layanan pelanggan dengan nomor referensi yang akan kami tampilkan. Kami bayar dalam ${PAYOUT_DAYS} hari.`,
    acknowledge: (balance) =>
      `Saya paham ${balance} harus saya klaim ke layanan pelanggan`,
    enterPin: 'Masukkan PIN untuk menghapus akun',
    notDeleted: 'Akun Anda tidak dihapus',
    openHistory: 'Buka Riwayat',
    noAnswer: 'Penghapusan belum bisa dipastikan',
    noAnswerHelp:
      'Jika berhasil, Anda akan dikeluarkan begitu server menjawab. Jika masih tetap masuk, coba lagi.',
    deleted: 'Akun Anda sudah dihapus',
    deletedHelp: 'Data pribadi Anda akan dihapus dalam 30 hari.',
    probablyDeleted: 'Akun Anda mungkin sudah dihapus',
    probablyDeletedHelp:
      'Sesi berakhir sebelum jawaban sampai ke HP ini. Jika saat masuk Anda diminta membuat akun baru, akun lama sudah dihapus.',
    claim: 'Saldo untuk diklaim',
    reference: 'nomor referensi',
    paidBy: (date) => `Kami bayar paling lambat ${date}.`,
    paidWithin: `Kami bayar dalam ${PAYOUT_DAYS} hari sejak akun dihapus.`,
    claimHelp:
      'Berikan rekening Anda dan nomor referensi ini ke layanan pelanggan. Salin sekarang, karena tidak ditampilkan lagi.',
    claimWithoutReference:
      'Segera berikan rekening Anda ke layanan pelanggan. Saldo Anda bisa ditemukan lewat nomor HP selama 27 hari.',
  },
});
