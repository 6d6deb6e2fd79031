import type { BankMethod } from '@topup/contract';

export interface SnapSettings {
  bank: BankMethod;
  /** The address that the bank's paths are added to. */
  url: string;
  clientId: string;
  clientSecret: string;
  /** Ours, as PEM. */
  privateKey: string;
  timeoutMs?: number;
  statements?: { partnerId: string; channelId: string };
  qris?: {
    partnerId: string;
    channelId: string;
    merchantId: string;
    terminalId: string;
  };
  /** For the bank's calls to us: its PEM key, and the id and secret that we gave it. */
  inbound?: { publicKey: string; clientId: string; clientSecret: string };
}
