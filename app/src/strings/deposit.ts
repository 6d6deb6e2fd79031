import { defineStrings } from './defineStrings';

export const depositStrings = defineStrings({
  en: {
    amount: 'Amount',
    limits: (least: string, most: string) => `From ${least} to ${most}`,
    quickAmounts: 'Quick amounts',
    shortfall: (amount: string) => `You need ${amount} more for this purchase.`,
    owed: (amount: string) => `You owe ${amount}`,
    owedHelp:
      'A refunded order was delivered after all, or a deposit was credited by mistake. This is taken from the next money that comes in.',
    covered: 'Your balance now covers this purchase.',
    backToPurchase: 'Back to the purchase',
    payWith: 'Pay with',
    chooseMethod: 'Choose how to pay.',
    noMethods: 'No way to pay is set up yet',
    noMethodsHelp: 'Ask support how to add to your balance.',
    transferTo: (bank: string) => `${bank} transfer`,
    bankTransfer: 'Bank transfer',
    storeCash: 'Store cash',
    methodHelp: {
      qris: 'Any bank or e-wallet app',
      store_cash: 'Pay a convenience-store cashier',
    },
    safeToRetry: 'Trying again will not make a second deposit.',
    seeDeposits: 'See deposits',
    depositInstead: (amount: string) => `Deposit ${amount} instead`,

    detailTitle: 'Deposit detail',
    status: {
      waiting: 'Waiting',
      paid: 'Paid',
      expired: 'Expired',
      cancelled: 'Cancelled',
      held: 'In review',
    },
    waitingForPayment: 'Waiting for payment',
    payBefore: (when: string) => `Pay before ${when}`,
    timeLeft: (time: string) => `${time} left`,
    payExactly: 'Pay exactly',
    amountName: 'amount',
    doNotRound: 'Do not round this amount',
    doNotRoundHelp:
      'The last three digits tell us that the money is yours. All of it goes to your balance.',
    accountAt: (bank: string) => `${bank} account number`,
    accountNumberName: 'account number',
    heldBy: (holder: string) => `In the name of ${holder}`,
    qrCode: 'QRIS code',
    paymentCode: 'Payment code',
    paymentCodeName: 'payment code',
    howToPay: 'How to pay',
    bankSteps: (bank: string, amount: string) => [
      `Open your banking app or an ATM, and transfer to this ${bank} account.`,
      `Enter exactly ${amount} and check the holder’s name.`,
    ],
    qrisSteps: (amount: string) => [
      'On this phone, take a screenshot of the code.',
      'Open your bank or e-wallet app, choose QRIS, and pick the screenshot from the gallery.',
      `Check the merchant’s name and ${amount}, then pay. Pay this code only once.`,
    ],
    storeSteps: (store: string, seller: string, amount: string) => [
      `Tell the cashier at ${store} that you want to pay ${seller}.`,
      `Show the payment code, and pay ${amount} in cash.`,
      'Keep the store’s receipt until your balance goes up.',
    ],
    creditedByItself: 'Your balance goes up automatically.',
    creditedByStaff: 'Our staff will credit this deposit',
    creditedByStaffHelp:
      'That can take some hours. Keep your proof of payment.',
    cancelDeposit: 'Cancel deposit',
    cancelTitle: 'Cancel this deposit?',
    cancelHelp: 'If you have already paid, keep it and wait for your balance.',
    keepDeposit: 'Keep it',
    outcomes: {
      paid: { title: 'Deposit paid', message: 'Added to your balance.' },
      expired: {
        title: 'Deposit expired',
        message: 'We have found no payment for it so far. Do not pay it now.',
      },
      cancelled: {
        title: 'Deposit cancelled',
        message: 'Do not pay it now.',
      },
      waiting: {
        title: 'Time is up',
        message:
          'Do not pay it now. We are checking whether a payment arrived.',
      },
      held: {
        title: 'Payment in review',
        message: 'It is not in your balance yet. Do not pay again.',
      },
    },
    heldPayment: (amount: string) => `${amount} is waiting for our staff`,
    holdReasons: {
      wrong_amount: 'It is not the amount that was asked for.',
      late: 'It was paid after the deposit expired.',
      maybe_late: 'The bank did not say whether it was paid in time.',
      cancelled: 'It was paid after the deposit was cancelled.',
      already_paid: 'It was reported when the deposit was already paid.',
      maybe_credited: 'It may be the payment that they have already credited.',
      unconfirmed: 'They, or the bank, must confirm it first.',
    },
    heldOtherwise: 'They will check it against the bank’s records.',
    alsoCredited: (amount: string) =>
      `Another ${amount} was added to your balance`,
    heldHelp: (reference: string, contact: string | undefined) =>
      `To ask about it, give the reference ${reference} to support${contact ? ` (${contact})` : ''}.`,
    balanceNow: 'Your balance now',
    updating: 'Updating…',
    newDeposit: 'Make a new deposit',
    method: 'Method',
    reference: 'Reference',
    created: 'Created',
    paidAt: 'Paid on',
    wrongPayment: 'Paid late, or paid another amount?',
    wrongPaymentHelp: (reference: string, contact: string | undefined) =>
      `Your money is not lost, so do not pay again. Send your proof of payment and the reference ${reference} to support${contact ? ` (${contact})` : ''}, who will credit what was received.`,

    listTitle: 'Deposits',
    noDeposits: 'No deposits yet',
    noDepositsHelp: 'Add to your balance by bank transfer, QRIS or store cash.',

    statement: 'Statement',
    noEntries: 'Your balance has not moved yet',
    noEntriesHelp: 'Each deposit, purchase and refund will be listed here.',
    balanceAfter: (amount: string) => `Balance ${amount}`,
    entryTypes: {
      deposit: 'Deposit',
      purchase: 'Purchase',
      refund: 'Refund',
      adjustment: 'Correction by support',
      payout: 'Payout',
    },
  },
  id: {
    amount: 'Jumlah',
    limits: (least, most) => `Dari ${least} sampai ${most}`,
    quickAmounts: 'Pilihan jumlah',
    shortfall: (amount) => `Saldo Anda kurang ${amount} untuk pembelian ini.`,
    owed: (amount) => `Kurang bayar ${amount}`,
    owedHelp:
      'Pesanan yang saldonya dikembalikan ternyata berhasil, atau ada deposit yang salah masuk. Jumlah ini dipotong dari dana masuk berikutnya.',
    covered: 'Saldo Anda kini cukup untuk pembelian ini.',
    backToPurchase: 'Kembali ke pembelian',
    payWith: 'Bayar dengan',
    chooseMethod: 'Pilih cara pembayaran.',
    noMethods: 'Belum ada cara pembayaran',
    noMethodsHelp: 'Tanyakan cara mengisi saldo kepada layanan pelanggan.',
    transferTo: (bank) => `Transfer ${bank}`,
    bankTransfer: 'Transfer bank',
    storeCash: 'Tunai di gerai',
    methodHelp: {
      qris: 'Semua aplikasi bank dan e-wallet',
      store_cash: 'Bayar di kasir minimarket',
    },
    safeToRetry: 'Mencoba lagi tidak akan membuat deposit ganda.',
    seeDeposits: 'Lihat deposit',
    depositInstead: (amount) => `Ganti jadi ${amount}`,

    detailTitle: 'Detail deposit',
    status: {
      waiting: 'Menunggu',
      paid: 'Dibayar',
      expired: 'Kedaluwarsa',
      cancelled: 'Dibatalkan',
      held: 'Diperiksa',
    },
    waitingForPayment: 'Menunggu pembayaran',
    payBefore: (when) => `Bayar sebelum ${when}`,
    timeLeft: (time) => `Sisa ${time}`,
    payExactly: 'Bayar tepat',
    amountName: 'jumlah',
    doNotRound: 'Jangan dibulatkan',
    doNotRoundHelp:
      'Tiga angka terakhir menandai bahwa uang ini milik Anda. Semuanya masuk ke saldo.',
    accountAt: (bank) => `Nomor rekening ${bank}`,
    accountNumberName: 'nomor rekening',
    heldBy: (holder) => `Atas nama ${holder}`,
    qrCode: 'Kode QRIS',
    paymentCode: 'Kode pembayaran',
    paymentCodeName: 'kode pembayaran',
    howToPay: 'Cara membayar',
    bankSteps: (bank, amount) => [
      `Buka mobile banking atau ATM, lalu transfer ke rekening ${bank} ini.`,
      `Masukkan tepat ${amount} dan periksa nama pemilik rekening.`,
    ],
    qrisSteps: (amount) => [
      'Di ponsel ini, ambil tangkapan layar kodenya.',
      'Buka aplikasi bank atau e-wallet, pilih QRIS, lalu ambil gambarnya dari galeri.',
      `Periksa nama merchant dan jumlah ${amount}, lalu bayar. Bayar kode ini sekali saja.`,
    ],
    storeSteps: (store, seller, amount) => [
      `Sampaikan kepada kasir ${store} bahwa Anda ingin membayar ${seller}.`,
      `Tunjukkan kode pembayaran, lalu bayar tunai ${amount}.`,
      'Simpan struk dari kasir sampai saldo bertambah.',
    ],
    creditedByItself: 'Saldo bertambah otomatis.',
    creditedByStaff: 'Deposit ini akan diproses oleh admin',
    creditedByStaffHelp:
      'Bisa perlu beberapa jam. Simpan bukti pembayaran Anda.',
    cancelDeposit: 'Batalkan deposit',
    cancelTitle: 'Batalkan deposit ini?',
    cancelHelp: 'Jika sudah membayar, jangan batalkan. Tunggu saldo masuk.',
    keepDeposit: 'Jangan batalkan',
    outcomes: {
      paid: {
        title: 'Deposit berhasil',
        message: 'Sudah masuk ke saldo Anda.',
      },
      expired: {
        title: 'Deposit kedaluwarsa',
        message:
          'Sejauh ini pembayarannya belum kami temukan. Jangan dibayar lagi.',
      },
      cancelled: {
        title: 'Deposit dibatalkan',
        message: 'Jangan dibayar lagi.',
      },
      waiting: {
        title: 'Waktu habis',
        message:
          'Jangan dibayar lagi. Kami sedang memeriksa apakah ada pembayaran masuk.',
      },
      held: {
        title: 'Pembayaran diperiksa',
        message: 'Belum masuk ke saldo Anda. Jangan bayar lagi.',
      },
    },
    heldPayment: (amount) => `${amount} menunggu diperiksa admin`,
    holdReasons: {
      wrong_amount: 'Jumlahnya berbeda dari yang diminta.',
      late: 'Dibayar setelah deposit kedaluwarsa.',
      maybe_late: 'Bank tidak menyebut apakah dibayar tepat waktu.',
      cancelled: 'Dibayar setelah deposit dibatalkan.',
      already_paid: 'Dilaporkan saat deposit sudah dibayar.',
      maybe_credited: 'Mungkin ini pembayaran yang sudah dimasukkan admin.',
      unconfirmed: 'Perlu dipastikan dulu oleh admin atau bank.',
    },
    heldOtherwise: 'Admin akan mencocokkannya dengan catatan bank.',
    alsoCredited: (amount) => `${amount} lainnya juga sudah masuk ke saldo`,
    heldHelp: (reference, contact) =>
      `Untuk menanyakannya, sebutkan no. referensi ${reference} ke layanan pelanggan${contact ? ` (${contact})` : ''}.`,
    balanceNow: 'Saldo sekarang',
    updating: 'Memperbarui…',
    newDeposit: 'Buat deposit baru',
    method: 'Metode',
    reference: 'No. referensi',
    created: 'Dibuat',
    paidAt: 'Dibayar pada',
    wrongPayment: 'Terlambat bayar, atau jumlahnya berbeda?',
    wrongPaymentHelp: (reference, contact) =>
      `Uang Anda tidak hilang, jadi jangan bayar lagi. Kirim bukti pembayaran dan no. referensi ${reference} ke layanan pelanggan${contact ? ` (${contact})` : ''}. Jumlah yang diterima akan dimasukkan ke saldo.`,

    listTitle: 'Deposit',
    noDeposits: 'Belum ada deposit',
    noDepositsHelp: 'Isi saldo lewat transfer bank, QRIS, atau tunai di gerai.',

    statement: 'Mutasi saldo',
    noEntries: 'Belum ada mutasi saldo',
    noEntriesHelp:
      'Setiap deposit, pembelian, dan pengembalian akan tercatat di sini.',
    balanceAfter: (amount) => `Saldo ${amount}`,
    entryTypes: {
      deposit: 'Deposit',
      purchase: 'Pembelian',
      refund: 'Pengembalian',
      adjustment: 'Koreksi oleh admin',
      payout: 'Pencairan',
    },
  },
});

export type DepositStrings = typeof depositStrings.en;
