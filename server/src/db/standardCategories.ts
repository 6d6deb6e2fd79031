import { MOBILE_PATTERN } from '@topup/contract';
import type { Row } from './tables';

type Wording = [english: string, indonesian: string];

interface Outline extends Partial<Omit<Row<'categories'>, 'name' | 'notice'>> {
  code: string;
  name: Wording;
  label?: Wording;
  hint?: Wording;
  notice?: Wording;
}

const OUTLINES: Outline[] = [
  { code: 'data', name: ['Data', 'Paket Data'], detectsOperator: true },
  { code: 'credit', name: ['Credit', 'Pulsa'], detectsOperator: true },
  {
    code: 'credit_transfer',
    name: ['Credit Transfer', 'Pulsa Transfer'],
    detectsOperator: true,
  },
  {
    code: 'internet_voucher',
    name: ['Internet Voucher', 'Voucher Internet'],
    detectsOperator: true,
    snKind: 'redeemable',
    notice: [
      'The SN is a voucher code. The customer redeems it on their own phone.',
      'SN adalah kode voucher. Pelanggan menukarkannya di ponselnya sendiri.',
    ],
  },
  {
    code: 'voucher_activation',
    name: ['Voucher Activation', 'Aktivasi Voucher'],
    destinationKind: 'serial',
    destinationPattern: '^\\d{10,20}$',
    label: ['Voucher serial', 'Nomor seri voucher'],
    hint: [
      'The serial printed on the voucher',
      'Nomor seri yang tercetak di voucher',
    ],
  },
  {
    code: 'electricity_token',
    name: ['Electricity Token', 'Token Listrik'],
    destinationKind: 'digits',
    destinationPattern: '^\\d{11,12}$',
    snKind: 'token',
    label: ['Meter number or customer ID', 'Nomor meter atau ID pelanggan'],
    hint: ['11 or 12 digits', '11 atau 12 angka'],
    notice: [
      'Type the 20-digit token into the meter.',
      'Masukkan 20 angka token ke meteran.',
    ],
  },
  {
    code: 'call_sms',
    name: ['Call/SMS', 'Telepon/SMS'],
    detectsOperator: true,
  },
  {
    code: 'e_wallet',
    name: ['E-Wallet', 'Dompet Digital'],
    label: ['Wallet phone number', 'Nomor HP dompet digital'],
  },
  {
    code: 'e_money',
    name: ['E-Money', 'Uang Elektronik'],
    destinationKind: 'digits',
    destinationPattern: '^\\d{16}$',
    label: ['Card number', 'Nomor kartu'],
    hint: ['The 16 digits on the card', '16 angka pada kartu'],
    notice: [
      'Afterwards, tap the card on an NFC phone or an ATM. The value arrives only then.',
      'Setelah itu, tempelkan kartu ke ponsel NFC atau ATM. Saldo baru masuk setelahnya.',
    ],
  },
  {
    code: 'game_voucher',
    name: ['Game Voucher', 'Voucher Game'],
    destinationKind: 'text',
    destinationPattern: '^[A-Za-z0-9#_-]{4,32}$',
    snKind: 'redeemable',
    label: ['Game user ID', 'ID pengguna game'],
    hint: [
      'The ID on the profile page of the game',
      'ID di halaman profil game',
    ],
  },
  {
    code: 'bills',
    name: ['Bills', 'Tagihan'],
    needsInquiry: true,
    destinationKind: 'digits',
    destinationPattern: '^\\d{5,20}$',
    label: ['Customer ID', 'ID pelanggan'],
    hint: ['The number on an earlier bill', 'Nomor pada tagihan sebelumnya'],
  },
];

function toRow(
  {
    name,
    label = ['Phone number', 'Nomor HP'],
    hint = ['10 to 13 digits, starting 08', '10 sampai 13 angka, diawali 08'],
    notice = ['', ''],
    ...rules
  }: Outline,
  position: number
): Row<'categories'> {
  const text = (language: 0 | 1) => ({
    name: name[language],
    destinationLabel: label[language],
    destinationHint: hint[language],
    notice: notice[language],
  });
  return {
    position,
    ...text(0),
    translations: { id: text(1) },
    needsInquiry: false,
    destinationKind: 'phone',
    destinationPattern: MOBILE_PATTERN,
    detectsOperator: false,
    snKind: 'plain',
    isHidden: false,
    ...rules,
  };
}

/** What a new database starts with. Staff edit them and add more. */
export const STANDARD_CATEGORIES = OUTLINES.map(toRow);
