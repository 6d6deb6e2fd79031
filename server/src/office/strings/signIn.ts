import { defineStrings } from './defineStrings';

export const SIGN_IN_STRINGS = defineStrings({
  en: {
    title: 'Staff sign-in',
    username: 'Username',
    password: 'Password',
    signIn: 'Sign in',
    wrongPassword: 'Wrong username or password.',
    sessionEnded:
      'Your session ended, so that form was not saved. Sign in, and it comes back as you typed it.',
    codeTitle: 'Your code',
    code: 'Code',
    codeHelp: 'The 6 digits in your authenticator app.',
    lostPhone:
      'If you have lost the phone, ask whoever runs the server for “topup staff reset-factor”.',
    wrongCode:
      'That code is wrong or has been used. Wait for the next one, and check the phone’s clock.',
    enrolTitle: 'Set up your authenticator',
    enrolHint:
      'Signing in takes a code as well as your password. Scan this with an authenticator app, or type the key into it.',
    qrCode: 'QR code of the key',
    key: 'Key',
    openApp: 'Open the authenticator on this phone',
    continue: 'Continue',
  },
  id: {
    title: 'Masuk staf',
    username: 'Nama pengguna',
    password: 'Kata sandi',
    signIn: 'Masuk',
    wrongPassword: 'Nama pengguna atau kata sandi salah.',
    sessionEnded:
      'Sesi Anda berakhir, jadi formulir itu belum tersimpan. Masuklah, dan isiannya akan kembali.',
    codeTitle: 'Kode Anda',
    code: 'Kode',
    codeHelp: '6 angka di aplikasi autentikator Anda.',
    lostPhone:
      'Jika HP hilang, minta pengelola server menjalankan “topup staff reset-factor”.',
    wrongCode:
      'Kode salah atau sudah dipakai. Tunggu kode berikutnya, dan periksa jam di HP.',
    enrolTitle: 'Siapkan autentikator Anda',
    enrolHint:
      'Untuk masuk perlu kode selain kata sandi. Pindai ini dengan aplikasi autentikator, atau ketik kuncinya di sana.',
    qrCode: 'Kode QR kunci',
    key: 'Kunci',
    openApp: 'Buka autentikator di HP ini',
    continue: 'Lanjut',
  },
});
