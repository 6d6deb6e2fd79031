import {
  NAME_MAX_LENGTH,
  PIN_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '@topup/contract';
import { defineStrings } from './defineStrings';

export const authStrings = defineStrings({
  en: {
    signIn: 'Sign in',
    headline: 'Top-ups and bills,\nday and night',
    pitch: 'Data, credit, electricity tokens and more, from one balance.',
    phone: 'Mobile number',
    phoneHint: 'We will text you a code. New here? This signs you up.',
    phoneInvalid:
      'Enter an Indonesian mobile number of 10 to 13 digits, starting 08 or +62.',
    keychainFailed:
      'This phone could not open your saved sign-in. Please sign in again. Your balance and orders are safe.',
    sendCode: 'Send code',
    haveCode: 'I have a code',
    otherLanguage: 'Bahasa Indonesia',
    codeTitle: 'Enter the code',
    codeSentTo: `We sent a ${SIGN_IN_CODE_LENGTH}-digit code by SMS to`,
    code: 'Code',
    codeInvalid: `Enter the ${SIGN_IN_CODE_LENGTH} digits from the SMS.`,
    keepCodeSecret: 'Never share it. Our staff will never ask for it.',
    resend: 'Send a new code',
    resendIn: (timeLeft: string) => `New code in ${timeLeft}`,
    profileTitle: 'Set up your account',
    profileIntro: 'Your PIN approves every purchase. Keep it to yourself.',
    name: 'Your name',
    nameRequired: 'Enter your name.',
    nameTooLong: `Use at most ${NAME_MAX_LENGTH} characters.`,
    pin: `${PIN_LENGTH}-digit PIN`,
    pinAgain: 'Repeat the PIN',
    pinInvalid: `A PIN is exactly ${PIN_LENGTH} digits.`,
    pinsDiffer: 'The two PINs are not the same.',
    otherNumber: 'Use another number',
    profileExists:
      'This account was already set up, perhaps by an earlier try. The PIN chosen then still holds.',
  },
  id: {
    signIn: 'Masuk',
    headline: 'Isi ulang dan bayar tagihan, 24 jam',
    pitch: 'Paket data, pulsa, token listrik, dan lainnya dari satu saldo.',
    phone: 'Nomor HP',
    phoneHint:
      'Kode dikirim lewat SMS. Belum punya akun? Ini sekaligus mendaftar.',
    phoneInvalid:
      'Masukkan nomor HP Indonesia 10 sampai 13 angka, diawali 08 atau +62.',
    keychainFailed:
      'HP ini gagal membuka sesi tersimpan Anda. Silakan masuk lagi. Saldo dan pesanan Anda aman.',
    sendCode: 'Kirim kode',
    haveCode: 'Saya sudah punya kode',
    otherLanguage: 'English',
    codeTitle: 'Masukkan kode',
    codeSentTo: `Kode ${SIGN_IN_CODE_LENGTH} angka dikirim lewat SMS ke`,
    code: 'Kode',
    codeInvalid: `Masukkan ${SIGN_IN_CODE_LENGTH} angka dari SMS.`,
    keepCodeSecret: 'Jangan bagikan. Staf kami tidak pernah memintanya.',
    resend: 'Kirim kode baru',
    resendIn: (timeLeft) => `Kode baru dalam ${timeLeft}`,
    profileTitle: 'Siapkan akun Anda',
    profileIntro:
      'PIN menyetujui setiap pembelian. Jangan beri tahu siapa pun.',
    name: 'Nama Anda',
    nameRequired: 'Masukkan nama Anda.',
    nameTooLong: `Paling banyak ${NAME_MAX_LENGTH} karakter.`,
    pin: `PIN ${PIN_LENGTH} angka`,
    pinAgain: 'Ulangi PIN',
    pinInvalid: `PIN harus tepat ${PIN_LENGTH} angka.`,
    pinsDiffer: 'Kedua PIN tidak sama.',
    otherNumber: 'Pakai nomor lain',
    profileExists:
      'Akun ini sudah disiapkan, mungkin pada percobaan sebelumnya. PIN yang dipilih saat itu tetap berlaku.',
  },
});
