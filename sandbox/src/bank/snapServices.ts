import { dynamicQris } from '../../../server/src/deposits/qris';
import { STATIC_QRIS } from '../demoSettings';
import { bcaRemark, wib } from './transfers';
import type { Transfer } from './transfers';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

export type Flavour = 'bca' | 'bri';

export interface Code {
  referenceNo: string;
  partnerReferenceNo: string;
  amount: number;
  qrContent: string;
  endsAt: Date;
  paidAt?: Date;
  isRefunded?: boolean;
}

/** What the bank knows. */
export interface Vault {
  flavour: Flavour;
  now(): Date;
  merchantId: string;
  accounts: Map<string, Transfer[]>;
  codes: Code[];
  /** The most rows that one answer holds. */
  rowsMax: number;
}

export interface SnapRequest {
  accountNo?: string;
  fromDateTime?: string;
  toDateTime?: string;
  partnerReferenceNo?: string;
  originalReferenceNo?: string;
  serviceCode?: string;
  merchantId?: string;
  terminalId?: string;
  validityPeriod?: string;
  amount?: { value?: string; currency?: string };
  additionalInfo?: { qrOption?: string; terminalId?: string };
}

export class Rejection extends Error {
  constructor(
    readonly status: number,
    readonly caseCode: string,
    message: string
  ) {
    super(message);
  }
}

export const money = (amount: number) => ({
  value: `${amount}.00`,
  currency: 'IDR',
});
export const stamp = (at: Date) => `${wib(at)}+07:00`;

function need(request: SnapRequest, ...names: (keyof SnapRequest)[]): void {
  const missing = names.find((name) => !request[name]);
  if (missing)
    throw new Rejection(400, '02', `Invalid Mandatory Field ${missing}`);
}

function check(isSound: boolean, name: string): void {
  if (!isSound) throw new Rejection(400, '01', `Invalid Field Format ${name}`);
}

function checkMerchant(vault: Vault, request: SnapRequest): void {
  if (request.merchantId !== vault.merchantId)
    throw new Rejection(404, '08', 'Invalid Merchant');
}

export function statement(vault: Vault, request: SnapRequest) {
  need(
    request,
    'partnerReferenceNo',
    'accountNo',
    'fromDateTime',
    'toDateTime'
  );
  const { accountNo = '', fromDateTime = '', toDateTime = '' } = request;
  const transfers = vault.accounts.get(accountNo);
  if (!transfers) throw new Rejection(404, '11', 'Invalid Account');
  const isBca = vault.flavour === 'bca';
  const fromMs = Date.parse(fromDateTime);
  const toMs = Date.parse(toDateTime) + (isBca ? DAY_MS - 1 : 999);
  check(fromMs <= toMs && fromMs >= +vault.now() - 32 * DAY_MS, 'fromDateTime');
  const isMidnight = (time: string) => time.endsWith('T00:00:00+07:00');
  check(!isBca || [fromDateTime, toDateTime].every(isMidnight), 'toDateTime');

  const booked = transfers
    .map((it) => ({ ...it, at: it.bookedAt ?? it.paidAt }))
    .filter(({ at }) => +at >= fromMs && +at <= toMs && at <= vault.now());
  if (!isBca && booked.length === 0)
    throw new Rejection(404, '01', 'Transaction Not Found');
  for (const { onRead } of booked) onRead?.();
  const rows = booked.map((it) =>
    isBca
      ? {
          amount: money(it.amount),
          transactionDate: `${wib(it.at).slice(0, 10)}T00:00:00+07:00`,
          remark: bcaRemark(it),
          type: 'CREDIT',
        }
      : {
          amount: money(it.amount),
          transactionDate: stamp(it.at),
          remark: `NBMB ${it.payer ?? 'SITI CONTOH'}`,
          transactionId: it.id ?? String(+it.paidAt),
          type: 'Credit',
        }
  );
  const fee = {
    amount: money(15_000),
    transactionDate: fromDateTime,
    remark: 'BIAYA ADM',
    type: isBca ? 'DEBIT' : 'Debit',
  };
  const sum = booked.reduce((all, { amount }) => all + amount, 0);
  return {
    totalCreditEntries: {
      numberOfEntries: String(rows.length),
      amount: money(sum),
    },
    totalDebitEntries: { numberOfEntries: '1', amount: fee.amount },
    detailData: (isBca ? [...rows.reverse(), fee] : [fee, ...rows]).slice(
      0,
      vault.rowsMax
    ),
  };
}

export function generate(vault: Vault, request: SnapRequest) {
  need(request, 'partnerReferenceNo', 'amount', 'merchantId', 'terminalId');
  checkMerchant(vault, request);
  const { partnerReferenceNo = '', amount, validityPeriod } = request;
  check(
    /^\d+\.00$/.test(amount?.value ?? '') && amount?.currency === 'IDR',
    'amount'
  );
  if (vault.codes.some((it) => it.partnerReferenceNo === partnerReferenceNo)) {
    throw new Rejection(409, '01', 'Duplicate partnerReferenceNo');
  }
  const lifeMs = validityPeriod
    ? Date.parse(validityPeriod) - +vault.now()
    : 60 * MINUTE_MS;
  check(lifeMs >= 5 * MINUTE_MS && lifeMs <= 120 * MINUTE_MS, 'validityPeriod');
  const referenceNo = String(700_000_000_001 + vault.codes.length);
  const value = Number(amount?.value);
  const qrContent = dynamicQris(STATIC_QRIS, value, referenceNo);
  const endsAt = new Date(+vault.now() + lifeMs);
  vault.codes.push({
    referenceNo,
    partnerReferenceNo,
    amount: value,
    qrContent,
    endsAt,
  });
  const isText =
    vault.flavour !== 'bca' || request.additionalInfo?.qrOption === 'C';
  return {
    referenceNo,
    partnerReferenceNo,
    qrContent: isText ? qrContent : null,
    qrUrl: null,
  };
}

export function stateOf(vault: Vault, code: Code) {
  let status = code.endsAt < vault.now() ? '06' : '03';
  if (code.paidAt) status = code.isRefunded ? '04' : '00';
  return {
    originalReferenceNo: code.referenceNo,
    originalPartnerReferenceNo: code.partnerReferenceNo,
    latestTransactionStatus: status,
  };
}

export function query(vault: Vault, request: SnapRequest) {
  need(request, 'originalReferenceNo', 'serviceCode', 'merchantId');
  checkMerchant(vault, request);
  check(request.serviceCode === '47', 'serviceCode');
  check(
    vault.flavour !== 'bca' || !!request.additionalInfo?.terminalId,
    'additionalInfo.terminalId'
  );
  const code = vault.codes.find(
    (it) => it.referenceNo === request.originalReferenceNo
  );
  if (!code) throw new Rejection(404, '01', 'Transaction Not Found');
  return {
    ...stateOf(vault, code),
    serviceCode: '47',
    amount: code.paidAt ? money(code.amount) : null,
    paidTime: code.paidAt ? stamp(code.paidAt) : '',
  };
}
