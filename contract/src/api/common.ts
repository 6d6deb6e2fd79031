/** ISO 8601, in UTC. */
export type Instant = string;

/** Whole rupiah. */
export type Rupiah = number;

export type Language = 'en' | 'id';

/** Newest first. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageQuery {
  cursor?: string;
  limit?: number;
}

export type Mode = 'sandbox' | 'live';

/** GET /health. Answers 503 while the database is unreachable. */
export interface Health {
  status: 'ok';
  mode: Mode;
}

/** On every answer, as an Instant. Countdowns run on it, not on the phone's clock. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const IDEMPOTENCY_HEADER = 'idempotency-key';

/** As the Prefer header of POST /inquiries or /lookups. */
export const RESPOND_ASYNC = 'respond-async';

/** Their answer then, with 202, while the supplier is still being asked. Repeat the request. */
export interface StillAsking {
  status: 'asking';
}
