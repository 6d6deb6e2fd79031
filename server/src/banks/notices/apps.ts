import type { DepositMethod } from '@topup/contract';

export interface Wording {
  /** Each is matched whole. */
  title: RegExp;
  /** Anchored at the start. `amount` is its slot; `account`, `time`, `id` and `payer` are optional. */
  text: RegExp;
}

export interface NoticeApp {
  name: string;
  method: DepositMethod;
  /** None where no wording is established. */
  wordings: Wording[];
}

const AMOUNT = String.raw`(?:Rp\.?|IDR) ?(?<amount>\d(?:[\d.,]*\d)?)`;

function wording(title: string, text: string): Wording {
  return {
    title: new RegExp(`^(?:${title})$`, 'i'),
    text: new RegExp(`^${text.replace('AMOUNT', AMOUNT)}`, 'i'),
  };
}

const BCA_INCOMING = String.raw`(?:Financial Diary: |Catatan Finansial: )?(?:Pemasukan sebesar|You received) AMOUNT(?: (?:dari|from) (?<payer>.*?))?(?: di kategori .*| at .* category\.?|\.?)$`;
const BSI: NoticeApp = { name: 'BSI', method: 'bank_bris', wordings: [] };

/** By package name. */
export const NOTICE_APPS = new Map<string, NoticeApp>(
  Object.entries({
    'com.bca.mybca.omni.android': {
      name: 'myBCA',
      method: 'bank_bca',
      wordings: [wording('Catatan Finansial|Financial Diary', BCA_INCOMING)],
    },
    'com.bca': {
      name: 'BCA mobile',
      method: 'bank_bca',
      wordings: [wording('BCA mobile', BCA_INCOMING)],
    },
    'id.co.bri.brimo': {
      name: 'BRImo',
      method: 'bank_bri',
      wordings: [
        wording(
          'BRImo',
          String.raw`Sobat BRI! Dana AMOUNT masuk ke rekening (?<account>[\d*x]+)(?: pada (?<time>[\d/]+ [\d:]+))?(?: KET\.? ?:(?<payer>.*))?`
        ),
      ],
    },
    'id.bmri.livin': {
      name: 'Livin’',
      method: 'bank_mandiri',
      wordings: [
        wording(
          'Ini Dia Transaksi Terbaru Anda',
          String.raw`Dana AMOUNT masuk ke rek\.? ?(?<account>[\d*x]+)`
        ),
      ],
    },
    'id.bni.wondr': {
      name: 'wondr',
      method: 'bank_bni',
      wordings: [
        wording(
          'Transaksi diterima!?',
          String.raw`Kamu baru aja terima AMOUNT(?:\.? |\.?$)`
        ),
      ],
    },
    'co.id.bankbsi.superapp': BSI,
    'com.bsm.activity2': BSI,
    'id.dana': {
      name: 'DANA Bisnis',
      method: 'qris',
      wordings: [
        wording(
          'Pembayaran Masuk',
          String.raw`AMOUNT (?:dari (?<payer>.*) berhasil )?diterima DANA Bisnis\.?$`
        ),
      ],
    },
    'com.gojek.gopaymerchant': {
      name: 'GoPay Merchant',
      method: 'qris',
      wordings: [wording('Pembayaran QRIS statis diterima', 'AMOUNT di ')],
    },
    'com.shopeepay.merchant.id': {
      name: 'Shopee Partner',
      method: 'qris',
      wordings: [
        wording(
          String.raw`Shopee Partner|Pembayaran sebesar Rp ?[\d.,]+`,
          String.raw`Pembayaran sebesar AMOUNT telah diterima pada transaksi (?<id>[\w-]+)`
        ),
      ],
    },
    'com.bca.msb': {
      name: 'Merchant BCA',
      method: 'qris',
      wordings: [
        wording(
          '.*',
          String.raw`Anda telah menerima pembayaran QRIS sebesar AMOUNT dari (?<payer>.*?)\.?$`
        ),
      ],
    },
  } satisfies Record<string, NoticeApp>)
);

/** The methods whose payments these apps can report. */
export function methodsOfApps(apps: string[]): DepositMethod[] {
  const readable = apps
    .flatMap((app) => NOTICE_APPS.get(app) ?? [])
    .filter(({ wordings }) => wordings.length > 0);
  return [...new Set(readable.map(({ method }) => method))];
}
