import { SECOND_MS } from '@topup/contract';
import type { Answer } from '../serveLocally';

export const SUPPLIER_MODES = [
  'auto',
  'hold',
  'sold_out',
  'down',
  'hang',
  'throttle',
  'refuse_login',
  'maintenance',
] as const;
export type SupplierMode = (typeof SUPPLIER_MODES)[number];

const THROTTLED_CALLS_A_SECOND = 5;

const MAINTENANCE_PAGE =
  '<html><body><h1>Sedang dalam pemeliharaan</h1><p>Transaksi gagal? Coba lagi nanti.</p></body></html>';

/** What the order route does in the modes in which it is ill. The balance route goes on answering. */
export function badDays() {
  const hung: (() => void)[] = [];
  let window = { second: 0, calls: 0 };

  function isOverLimit(): boolean {
    const second = Math.floor(Date.now() / SECOND_MS);
    if (second !== window.second) window = { second, calls: 0 };
    return (window.calls += 1) > THROTTLED_CALLS_A_SECOND;
  }

  return {
    /** Null when the call gets through. */
    meet(mode: SupplierMode): Promise<undefined> | Answer | null {
      if (mode === 'maintenance') return { text: MAINTENANCE_PAGE };
      if (mode === 'hang') {
        return new Promise((resolve) => hung.push(() => resolve(undefined)));
      }
      return mode === 'throttle' && isOverLimit()
        ? { status: 429, text: 'Too Many Requests' }
        : null;
    },
    cutHungCalls(): void {
      for (const cut of hung.splice(0)) cut();
    },
  };
}
