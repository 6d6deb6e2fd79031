import {
  DEPOSIT_MAX,
  DEPOSIT_METHODS,
  HOUR_MS,
  isBankMethod,
  MINUTE_MS,
} from '@topup/contract';
import type { BankMethod, DepositMethod, Rupiah } from '@topup/contract';
import type { PayInstructions } from '../db/tables';
import { UNIQUE_CODE_MAX } from '../payments/reservedAmounts';
import { newReference, randomDigits } from '../util/secrets';
import { dynamicQris, qrisMerchantName } from './qris';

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

export interface MethodRules {
  lifetimeMs: number;
  /** Set when a payment is known by its amount alone: the highest amount it can take. */
  uniqueAmountMax?: Rupiah;
  newReference(): string;
  instructions(payAmount: Rupiah, reference: string): PayInstructions;
}

const STORE_CODE_DIGITS = 10;

const USUAL = {
  lifetimeMs: 24 * HOUR_MS,
  newReference: () => newReference('D'),
};

/** Undefined when the seller has not set the method up. */
export function methodRules(
  { banks, qris, store }: DepositSettings,
  method: DepositMethod
): MethodRules | undefined {
  if (isBankMethod(method)) {
    const account = banks[method];
    return (
      account && {
        ...USUAL,
        uniqueAmountMax: DEPOSIT_MAX + UNIQUE_CODE_MAX,
        instructions: () => account,
      }
    );
  }
  if (method === 'qris') {
    return (
      qris && {
        ...USUAL,
        lifetimeMs: 30 * MINUTE_MS,
        // The scheme itself takes no more in one payment.
        uniqueAmountMax: qris.uniqueAmounts ? DEPOSIT_MAX : undefined,
        instructions: (payAmount, reference) => ({
          qrString: dynamicQris(qris.staticCode, payAmount, reference),
          payeeName: qrisMerchantName(qris.staticCode),
        }),
      }
    );
  }
  return (
    store && {
      ...USUAL,
      newReference: () =>
        store.codePrefix.toUpperCase() + randomDigits(STORE_CODE_DIGITS),
      instructions: (_, payCode) => ({ payCode, payeeName: store.chain }),
    }
  );
}

export function offeredMethods(settings: DepositSettings): DepositMethod[] {
  return DEPOSIT_METHODS.filter((method) => methodRules(settings, method));
}

/** Tries each method once, so that a broken QRIS code stops the start and not a user. */
export function checkMethods(settings: DepositSettings): void {
  for (const method of DEPOSIT_METHODS) {
    const rules = methodRules(settings, method);
    rules?.instructions(DEPOSIT_MAX, rules.newReference());
  }
}
