import { PIN_LENGTH } from '@topup/contract';
import { defineStrings } from './defineStrings';

export const pinStrings = defineStrings({
  en: {
    currentPin: 'Current PIN',
    newPin: `New ${PIN_LENGTH}-digit PIN`,
    saveNewPin: 'Save new PIN',
    changed: 'Your PIN is changed',
    changedHelp: 'Any other phone using this account has been signed out.',
    changeUnknown:
      'No answer came, so we cannot tell whether your PIN changed. Try again. If your old PIN is then refused, the new one is already in use.',
    resetUnknown:
      'No answer came, so we cannot tell whether your PIN changed. Try again. If the reset is then no longer open, the new PIN is already in use.',
    resetClosed: 'This reset is no longer open. It was used, or it ran out.',
    resetTitle: 'Reset your PIN',
    resetHelp:
      'Support first checks that this account is yours. You then confirm an SMS code and choose a new PIN, which staff never see.',
    askForReset: 'Ask for a reset',
    waiting: 'Waiting for support',
    waitingHelp:
      'Contact support from your registered number so that they can check it is you. You can leave this screen and come back.',
    declined: 'Support declined your request',
    declinedHelp:
      'Your PIN is unchanged. Contact support from your registered number, then ask again.',
    approved: 'Support approved your reset',
    approvedHelp: (phone: string) => `We will text a code to ${phone}.`,
  },
  id: {
    currentPin: 'PIN saat ini',
    newPin: `PIN baru ${PIN_LENGTH} angka`,
    saveNewPin: 'Simpan PIN baru',
    changed: 'PIN Anda sudah diubah',
    changedHelp: 'HP lain yang memakai akun ini sudah dikeluarkan.',
    changeUnknown:
      'Server tidak menjawab, jadi belum pasti PIN Anda berubah. Coba lagi. Jika PIN lama ditolak, berarti PIN baru sudah berlaku.',
    resetUnknown:
      'Server tidak menjawab, jadi belum pasti PIN Anda berubah. Coba lagi. Jika atur ulang sudah tidak terbuka, berarti PIN baru sudah berlaku.',
    resetClosed:
      'Atur ulang ini sudah tidak terbuka karena sudah dipakai atau kedaluwarsa.',
    resetTitle: 'Atur ulang PIN Anda',
    resetHelp:
      'Layanan pelanggan memastikan dulu bahwa akun ini milik Anda. Setelah itu masukkan kode SMS dan pilih PIN baru, yang tidak pernah terlihat oleh staf.',
    askForReset: 'Minta atur ulang',
    waiting: 'Menunggu persetujuan',
    waitingHelp:
      'Hubungi layanan pelanggan dari nomor terdaftar Anda agar bisa diperiksa. Anda boleh menutup layar ini dan kembali nanti.',
    declined: 'Permintaan Anda ditolak',
    declinedHelp:
      'PIN Anda tidak berubah. Hubungi layanan pelanggan dari nomor terdaftar Anda, lalu ajukan lagi.',
    approved: 'Permintaan Anda disetujui',
    approvedHelp: (phone) => `Kode akan dikirim lewat SMS ke ${phone}.`,
  },
});
