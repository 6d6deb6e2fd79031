import { definePageStrings } from './definePageStrings';

export const SOURCE_STRINGS = definePageStrings({
  en: {
    title: 'Payment sources',
    hint: 'Where a method has no working source, the app tells users that staff will credit their deposit.',
    none: 'No source is set up, so every deposit waits for staff.',
    source: 'Source',
    lastHeard: 'Last heard',
    quiet: 'Quiet',
    working: 'Working',
    notHeard: 'Not yet heard',
    setUp: 'Set up a phone to forward notifications',
    limit: (amount: string) =>
      `Alone, notifications credit one user at most ${amount} a day.`,
    off: 'Notifications are off. Set NOTICE_HOOK_SECRET and NOTICE_APPS to turn them on.',
    steps: {
      signIn:
        'Sign a spare Android phone in to your bank’s or QRIS merchant’s app, and turn on its notifications for money coming in.',
      install:
        'Install an automation app that can post a notification over HTTPS and checks certificates. Give it notification access, and exempt both apps from battery saving.',
      react:
        'Have it react to the apps listed below, and to nothing else. Never forward SMS: anyone can forge a sender.',
      post: 'Have it POST to `/hooks/notices` at this server’s address, with the header `Authorization: Bearer` and your `NOTICE_HOOK_SECRET`.',
      body: 'Make the body `{"app":"PACKAGE NAME","title":"TITLE","text":"TEXT","at":"TIME"}`, with the automation app’s own placeholders in place of the capitals.',
      try: 'Deposit a small amount, and look for its notification at the foot of this page.',
      keep: 'Keep the phone charged and online, and load a statement each day: notifications do get lost.',
    },
    app: 'App',
    package: 'Package',
    listed: 'Listed',
    credits: 'Credits',
    byItself: 'By itself',
    throughStaff: 'Through staff',
    recent: 'The last week’s notifications',
    noneRecent: 'None has come.',
    received: 'Received',
    readAs: 'Read as',
    outcomes: {
      payment: 'A payment',
      no_payment: 'Not a payment',
      unread: 'Wording not known: check the account',
      not_listed: 'Not in NOTICE_APPS',
    },
  },
  id: {
    title: 'Sumber pembayaran',
    hint: 'Jika suatu metode tidak punya sumber yang berjalan, aplikasi memberi tahu pengguna bahwa depositnya akan dikreditkan staf.',
    none: 'Belum ada sumber, jadi semua deposit menunggu staf.',
    source: 'Sumber',
    lastHeard: 'Kabar terakhir',
    quiet: 'Sepi',
    working: 'Berjalan',
    notHeard: 'Belum ada kabar',
    setUp: 'Siapkan HP untuk meneruskan notifikasi',
    limit: (amount) =>
      `Dari notifikasi saja, satu pengguna dikreditkan paling banyak ${amount} sehari.`,
    off: 'Notifikasi tidak aktif. Isi NOTICE_HOOK_SECRET dan NOTICE_APPS untuk mengaktifkannya.',
    steps: {
      signIn:
        'Masuk ke aplikasi bank atau merchant QRIS Anda di HP Android cadangan, lalu aktifkan notifikasi uang masuk.',
      install:
        'Pasang aplikasi otomasi yang bisa mengirim notifikasi lewat HTTPS dan memeriksa sertifikat. Beri akses notifikasi, dan kecualikan kedua aplikasi dari penghemat baterai.',
      react:
        'Atur agar hanya menanggapi aplikasi di bawah ini. Jangan pernah meneruskan SMS: pengirimnya bisa dipalsukan.',
      post: 'Atur agar mengirim POST ke `/hooks/notices` di alamat server ini, dengan header `Authorization: Bearer` dan `NOTICE_HOOK_SECRET` Anda.',
      body: 'Isi body dengan `{"app":"NAMA PAKET","title":"JUDUL","text":"TEKS","at":"WAKTU"}`, dan ganti huruf besarnya dengan variabel dari aplikasi otomasi.',
      try: 'Lakukan deposit kecil, lalu cari notifikasinya di bagian bawah halaman ini.',
      keep: 'Jaga HP tetap menyala dan daring, dan muat mutasi setiap hari: notifikasi bisa hilang.',
    },
    app: 'Aplikasi',
    package: 'Paket',
    listed: 'Terdaftar',
    credits: 'Mengkreditkan',
    byItself: 'Otomatis',
    throughStaff: 'Lewat staf',
    recent: 'Notifikasi seminggu terakhir',
    noneRecent: 'Belum ada.',
    received: 'Diterima',
    readAs: 'Dibaca sebagai',
    outcomes: {
      payment: 'Pembayaran',
      no_payment: 'Bukan pembayaran',
      unread: 'Kalimat tidak dikenal: periksa rekening',
      not_listed: 'Tidak ada di NOTICE_APPS',
    },
  },
});
