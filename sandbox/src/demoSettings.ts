import { BANK_METHODS, DEPOSIT_METHODS } from '@topup/contract';
import { NOTICE_APPS } from '../../server/src/banks/notices/apps';
import { NOTICE_DAILY_LIMIT } from '../../server/src/payments/receiveNotice';
import type { Settings } from '../../server/src/settings';
import { SUPPLIER_DEFAULTS } from '../../server/src/suppliers/settings';
import { LOOPBACK } from './serveLocally';

// These guard only play money on loopback. They are fixed so that any process
// can open any sandbox's database.
export const SUPPLIER_CREDENTIALS = {
  memberId: 'SANDBOX',
  username: 'sandbox',
  pin: '1234',
  password: 'sandbox',
};
export const SMS_PASSWORD = 'sandbox';
export const CALLBACK_SECRET = 'sandbox-callback-secret';
export const NOTICE_SECRET = 'sandbox-notice-secret';
export const HOOK_SECRET = `whsec_${btoa('sandbox-payment-hook-secret')}`;

/** Made up: no acquirer knows this merchant. */
export const STATIC_QRIS =
  '00020101021126620016ID.CO.CONTOH.WWW011893600000000000000102090000000010303UMI51440014ID.CO.QRIS.WWW0215ID10000000000010303UMI5204481453033605802ID5911TOKO CONTOH6007BANDUNG61054011162070703A01630478A0';

export function demoSettings(standIns: {
  supplierUrl: string;
  smsUrl: string;
}): Settings {
  const accounts = BANK_METHODS.map((method, index) => [
    method,
    [
      {
        accountNumber: `000123456${index + 1}`,
        accountHolder: 'PT TOKO CONTOH',
      },
    ],
  ]);
  return {
    mode: 'sandbox',
    host: LOOPBACK,
    port: 0,
    trustedProxies: [],
    secret: 'sandbox-secret',
    runsWorkers: true,
    sellerName: 'Toko Contoh',
    supportContact: 'bantuan@toko.example',
    suppliers: [
      {
        ...SUPPLIER_DEFAULTS,
        ...SUPPLIER_CREDENTIALS,
        url: standIns.supplierUrl,
        repeatField: 'counter',
        callbackSecret: CALLBACK_SECRET,
        callbackAddresses: [LOOPBACK],
      },
    ],
    sms: {
      url: `${standIns.smsUrl}/cgi-bin/sendsms`,
      username: 'sandbox',
      password: SMS_PASSWORD,
      // Everyone here shares one address.
      dailyBudget: null,
      hourlyPerAddress: null,
    },
    deposits: {
      banks: Object.fromEntries(accounts),
      qris: { staticCode: STATIC_QRIS, uniqueAmounts: false },
      store: { chain: 'Contoh Mart', codePrefix: '88' },
      hookSecret: HOOK_SECRET,
      listenedMethods: DEPOSIT_METHODS,
      notices: {
        secret: NOTICE_SECRET,
        // A QRIS app would turn unique amounts on.
        apps: [...NOTICE_APPS].flatMap(([app, { method }]) =>
          method === 'qris' ? [] : [app]
        ),
        dailyLimit: NOTICE_DAILY_LIMIT,
      },
    },
  };
}
