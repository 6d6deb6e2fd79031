import type { BankMethod } from '@topup/contract';

/** Where a bank departs from the standard. */
export interface Profile {
  tokenPath: string;
  statementPath: string;
  /** Before `qr-mpm-generate` and `qr-mpm-query`. */
  qrisPath: string;
  notifyPath: string;
  hmacEncoding: 'base64' | 'hex';
  externalIdDigits: number;
  /** Both ends of a statement's period are midnight, and a row at midnight tells only its day. */
  hasWholeDays: boolean;
  statementChannel?: string;
  qrisChannel?: string;
  /** What `generate` needs in `additionalInfo` to give the code as text. */
  qrisOptions?: object;
}

export const STANDARD: Profile = {
  tokenPath: '/v1.0/access-token/b2b',
  statementPath: '/v1.0/bank-statement',
  qrisPath: '/v1.0/qr',
  notifyPath: '/v1.0/qr/qr-mpm-notify',
  hmacEncoding: 'base64',
  externalIdDigits: 32,
  hasWholeDays: false,
};

export const PROFILES: Record<BankMethod, Profile> = {
  bank_bca: {
    ...STANDARD,
    tokenPath: '/openapi/v1.0/access-token/b2b',
    statementPath: '/openapi/v1.0/bank-statement',
    qrisPath: '/openapi/v1.0/qr',
    notifyPath: '/openapi/v1.0/qr-mpm-notify',
    hasWholeDays: true,
    statementChannel: '95051',
    qrisChannel: '95251',
    qrisOptions: { qrOption: 'C' },
  },
  bank_bri: {
    ...STANDARD,
    tokenPath: '/snap/v1.0/access-token/b2b',
    statementPath: '/snap/v2.0/bank-statement',
    qrisPath: '/snap/v1.0/qr',
    notifyPath: '/snap/v1.1/qr/qr-mpm-notify',
    hmacEncoding: 'hex',
    externalIdDigits: 9,
  },
  bank_bni: { ...STANDARD, tokenPath: '/snap/v1/access-token/b2b' },
  bank_mandiri: {
    ...STANDARD,
    tokenPath: '/openapi/auth/v2.0/access-token/b2b',
  },
  bank_bris: STANDARD,
};
