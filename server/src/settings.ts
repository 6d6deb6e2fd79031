import type { Mode } from '@topup/contract';
import type { AlarmSettings } from './alarms/settings';
import type { DepositSettings } from './deposits/methods';
import type { SmsSettings } from './sms/sendSms';
import type { SupplierSettings } from './suppliers/settings';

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
  /** The first is preferred among equals. */
  suppliers: SupplierSettings[];
  sms: SmsSettings;
  deposits: DepositSettings;
  /** Undefined when there is nobody to tell. */
  alarms?: AlarmSettings;
}
