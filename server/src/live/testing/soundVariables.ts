import { randomBytes } from 'node:crypto';

/** Enough for live mode behind a proxy. Nothing listens at these loopback addresses. */
export function soundVariables(): Record<string, string> {
  return {
    DATABASE_URL: 'postgres://127.0.0.1:1/topup',
    TRUSTED_PROXIES: '127.0.0.1',
    APP_SECRET: randomBytes(32).toString('hex'),
    SELLER_NAME: 'Toko Contoh',
    SUPPORT_CONTACT: 'bantuan@toko.example',
    SUPPLIER_URL: 'http://127.0.0.1:1',
    SUPPLIER_MEMBER_ID: 'MEMBER',
    SUPPLIER_PIN: '1234',
    SUPPLIER_PASSWORD: 'supplier-password',
    SUPPLIER_CALLBACK_SECRET: randomBytes(32).toString('hex'),
    SUPPLIER_CALLBACK_ADDRESSES: '127.0.0.1',
    SMS_URL: 'http://127.0.0.1:1/cgi-bin/sendsms',
    SMS_USERNAME: 'topup',
    SMS_PASSWORD: 'gateway-password',
    PAYMENT_HOOK_SECRET: `whsec_${randomBytes(32).toString('base64')}`,
    BANK_BCA_ACCOUNT: '000-123-4567',
    BANK_BCA_HOLDER: 'PT TOKO CONTOH',
  };
}
