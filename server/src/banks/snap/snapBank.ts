import { SECOND_MS, tidyLine } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import { randomDigits } from '../../util/secrets';
import type { Clock } from '../../util/time';
import { paidDayIn } from '../statements/creditRow';
import type { CreditRow } from '../statements/creditRow';
import { SnapConnection, SnapFault } from './connection';
import { generated, qrisState, statementAnswer } from './messages';
import type { QrisState } from './messages';
import { PROFILES } from './profiles';
import type { SnapSettings } from './settings';
import { snapTime } from './signatures';

/** The app gives up after 10 s. */
const QRIS_TIMEOUT_MS = 6 * SECOND_MS;
const STATEMENT_TIMEOUT_MS = 20 * SECOND_MS;
const GENERATE_SERVICE = '47';
const NO_SUCH_TRANSACTION = /^404\d\d01$/;

export interface QrisReferences {
  partnerReference: string;
  bankReference: string;
}

function ifNotFound<Value>(value: Value) {
  return (error: unknown): Value => {
    const isIt =
      error instanceof SnapFault && NO_SUCH_TRANSACTION.test(error.code);
    if (isIt) return value;
    throw error;
  };
}

function required<Part>(part: Part | undefined): Part {
  if (part === undefined) throw new Error('That SNAP service is not set up');
  return part;
}

/** One bank's SNAP services. Whatever goes wrong is thrown as a SnapFault. */
export class SnapBank {
  readonly #connection: SnapConnection;

  constructor(
    readonly settings: SnapSettings,
    private readonly now: Clock
  ) {
    this.#connection = new SnapConnection(settings, now);
  }

  get #profile() {
    return PROFILES[this.settings.bank];
  }

  /** One day's credits, and whether the bank gave them all. */
  async creditsOn(accountNo: string, day: string) {
    const { statementPath, hasWholeDays } = this.#profile;
    const fromDateTime = `${day}T00:00:00+07:00`;
    const [until] = [`${day}T23:59:59+07:00`, snapTime(this.now())].sort();
    const answer = await this.#connection
      .call({
        path: statementPath,
        identity: required(this.settings.statements),
        body: {
          partnerReferenceNo: randomDigits(22),
          accountNo,
          fromDateTime,
          toDateTime: hasWholeDays ? fromDateTime : until,
        },
        answer: statementAnswer,
        timeoutMs: STATEMENT_TIMEOUT_MS,
      })
      .catch(ifNotFound(undefined));
    const credits = (answer?.detailData ?? [])
      .filter(({ type }) => type.toUpperCase() === 'CREDIT')
      .map((row): Omit<CreditRow, 'account'> => {
        const at = snapTime(row.transactionDate);
        const [booked, time] = [at.slice(0, 10), at.slice(11, 19)];
        const text = tidyLine(row.remark ?? '');
        return {
          day: booked,
          time: hasWholeDays && time === '00:00:00' ? null : time,
          paidOn: paidDayIn(this.settings.bank, text, booked),
          sen: row.amount,
          text,
          id: row.transactionId ?? '',
        };
      });
    const count = answer?.totalCreditEntries?.numberOfEntries ?? 0;
    return {
      credits,
      isWhole: count <= credits.length && answer?.hasMore !== 'Y',
    };
  }

  async makeQris(partnerReference: string, amount: Rupiah, expiresAt: Date) {
    const qris = required(this.settings.qris);
    const { referenceNo, qrContent } = await this.#connection.call({
      path: `${this.#profile.qrisPath}/qr-mpm-generate`,
      identity: qris,
      body: {
        partnerReferenceNo: partnerReference,
        amount: { value: `${amount}.00`, currency: 'IDR' },
        merchantId: qris.merchantId,
        terminalId: qris.terminalId,
        validityPeriod: snapTime(expiresAt),
        additionalInfo: this.#profile.qrisOptions,
      },
      answer: generated,
      timeoutMs: QRIS_TIMEOUT_MS,
    });
    return { bankReference: referenceNo, qrString: qrContent };
  }

  queryQris(code: QrisReferences): Promise<QrisState> {
    const qris = required(this.settings.qris);
    const notFound = {
      ...code,
      status: '07',
      sen: undefined,
      paidAt: undefined,
    };
    return this.#connection
      .call({
        path: `${this.#profile.qrisPath}/qr-mpm-query`,
        identity: qris,
        body: {
          originalReferenceNo: code.bankReference,
          originalPartnerReferenceNo: code.partnerReference,
          serviceCode: GENERATE_SERVICE,
          merchantId: qris.merchantId,
          additionalInfo: { terminalId: qris.terminalId },
        },
        answer: qrisState,
        timeoutMs: QRIS_TIMEOUT_MS,
      })
      .catch(ifNotFound(notFound));
  }
}

export function qrisBankOf(banks: SnapBank[]): SnapBank | undefined {
  return banks.find(({ settings }) => settings.qris);
}
