import type { BankMethod, Mode, Rupiah } from '@topup/contract';

export interface SupplierSettings {
  url: string;
  memberId: string;
  pin: string;
  password: string;
  /** Suppliers sign a balance request in one of two ways. */
  balanceSignature: 'empty_fields' | 'check_balance';
  /** What the supplier wants between a game's user ID and zone. */
  zoneSeparator: string;
  timeoutMs: number;
  callbackSecret: string;
  /** Addresses or CIDR ranges that may call back. */
  callbackAddresses: string[];
  lowBalance: Rupiah;
}

export interface SmsSettings {
  /** Kannel's /cgi-bin/sendsms. */
  url: string;
  username: string;
  password: string;
  sender?: string;
  /** Null turns the limit off. */
  dailyBudget: number | null;
  hourlyPerAddress: number | null;
}

export interface DepositSettings {
  banks: Partial<
    Record<BankMethod, { accountNumber: string; accountHolder: string }>
  >;
  /** `uniqueAmounts` is for acquirers that do not pass a reference on. */
  qris?: { staticCode: string; uniqueAmounts: boolean };
  store?: { chain: string; codePrefix: string };
  /** A Standard Webhooks secret: whsec_ and base64. */
  hookSecret: string;
}

export interface Settings {
  mode: Mode;
  host: string;
  port: number;
  tls?: { cert: string | Buffer; key: string | Buffer };
  /** Addresses or CIDR ranges whose X-Forwarded-* headers are believed. */
  trustedProxies: string[];
  /** Keys the hashes of PINs and codes, and is kept outside the database. */
  secret: string;
  runsWorkers: boolean;
  browserDir?: string;
  sellerName: string;
  supportContact: string;
  supplier: SupplierSettings;
  sms: SmsSettings;
  deposits: DepositSettings;
}
