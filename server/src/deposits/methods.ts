import {
  DEPOSIT_MAX,
  DEPOSIT_METHODS,
  HOUR_MS,
  isBankMethod,
  MINUTE_MS,
} from '@topup/contract';
import type { BankMethod, DepositMethod, Rupiah } from '@topup/contract';
import { accountKey } from '../banks/accountKey';
import { methodsOfApps } from '../banks/notices/apps';
import type { SnapSettings } from '../banks/snap/settings';
import type { PayInstructions } from '../db/tables';
import type { NoticeSettings } from '../payments/receiveNotice';
import { UNIQUE_CODE_MAX } from '../payments/reservedAmounts';
import { newReference, randomDigits } from '../util/secrets';
import { dynamicQris, qrisMerchantName } from './qris';

export interface BankAccount {
  accountNumber: string;
  accountHolder: string;
}

export interface DepositSettings {
  /** A later account is used once the totals at those before it have run out. */
  banks: Partial<Record<BankMethod, BankAccount[]>>;
  /** `uniqueAmounts` is for acquirers that do not pass a reference on. Without a static code, SNAP makes them all. */
  qris?: { staticCode?: string; uniqueAmounts: boolean };
  store?: { chain: string; codePrefix: string };
  /** A Standard Webhooks secret: whsec_ and base64. */
  hookSecret: string;
  /** Those that a listener is known to report before it has been heard. */
  listenedMethods?: readonly DepositMethod[];
  notices?: NoticeSettings;
  snap?: SnapSettings[];
}

interface Payable {
  account: string;
  payAmount: Rupiah;
  reference: string;
}

export interface MethodRules {
  lifetimeMs: number;
  accounts: string[];
  /** Set when a payment is known by its amount alone: the highest amount it can take. */
  uniqueAmountMax?: Rupiah;
  newReference(): string;
  instructions(deposit: Payable): PayInstructions;
}

const STORE_CODE_DIGITS = 10;

const USUAL = {
  lifetimeMs: 24 * HOUR_MS,
  accounts: [''],
  newReference: () => newReference('D'),
};

/** Undefined when the seller has not set the method up. */
export function methodRules(
  { banks, qris, store, notices }: DepositSettings,
  method: DepositMethod
): MethodRules | undefined {
  if (isBankMethod(method)) {
    const accounts = new Map(
      banks[method]?.map((it) => [accountKey(it.accountNumber), it])
    );
    return (
      banks[method] && {
        ...USUAL,
        accounts: [...accounts.keys()],
        uniqueAmountMax: DEPOSIT_MAX + UNIQUE_CODE_MAX,
        instructions: ({ account }) => accounts.get(account) ?? {},
      }
    );
  }
  if (method === 'qris') {
    // No app's notification carries the reference.
    const isUnique =
      qris?.uniqueAmounts ||
      methodsOfApps(notices?.apps ?? []).includes('qris');
    const code = qris?.staticCode;
    return (
      qris && {
        ...USUAL,
        lifetimeMs: 30 * MINUTE_MS,
        // The scheme itself takes no more in one payment.
        uniqueAmountMax: isUnique ? DEPOSIT_MAX : undefined,
        instructions: ({ payAmount, reference }) =>
          code
            ? {
                qrString: dynamicQris(code, payAmount, reference),
                payeeName: qrisMerchantName(code),
              }
            : {},
      }
    );
  }
  return (
    store && {
      ...USUAL,
      newReference: () =>
        store.codePrefix.toUpperCase() + randomDigits(STORE_CODE_DIGITS),
      instructions: ({ reference }) => ({
        payCode: reference,
        payeeName: store.chain,
      }),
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
    rules?.instructions({
      account: '',
      payAmount: DEPOSIT_MAX,
      reference: rules.newReference(),
    });
  }
}
