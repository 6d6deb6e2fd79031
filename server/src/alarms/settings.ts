import type { Language } from '@topup/contract';

export interface WebhookSettings {
  url: string;
  /** A Standard Webhooks secret: whsec_ and base64. */
  secret: string;
}

export interface AlarmSettings {
  /** In E.164. */
  phones: string[];
  webhook?: WebhookSettings;
  language: Language;
}
