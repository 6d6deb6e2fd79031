import { formatRupiah } from '@topup/contract';
import type { FailReason } from '@topup/contract';
import type { Alert } from '../alerts/raiseAlert';
import type { Offer } from '../catalogue/offers';
import type { AlertKind, Claim } from '../db/tables';
import type { Fault, Report } from '../suppliers/port';
import type {
  AttemptChanges,
  CaseFile,
  CaseUpdate,
  SaleChanges,
} from './caseFile';
import { isAbandoned } from './caseFile';
import { nextStep, NO_STEP } from './schedule';
import { codeOf, isSameSn } from './sn';
import { weigh } from './weigh';
import type { Finding, Hearing } from './weigh';

export interface Ruling extends CaseUpdate {
  alerts: Alert[];
  /** The supplier's word against a settled sale. It moves no money by itself. */
  contradiction?: Claim;
  isSoldAtLoss: boolean;
  /** The attempt has failed, and the sale goes on here. */
  nextOffer?: Offer;
  /** A later attempt that is not needed after all, and never left. */
  cancels?: number;
}

/** About the seller's account, whichever order revealed them. */
const ACCOUNT_ALERTS: Partial<Record<Fault, AlertKind>> = {
  deposit_empty: 'supplier_balance_empty',
  login_refused: 'supplier_refused',
};

/** What users are told for the causes that have no words of their own. */
const SHOWN_AS = { no_bill: 'rejected', timeout: 'unavailable' } as const;

/** Another supplier could succeed. A time-out is left out: it is the likeliest to be delivered after all. */
const SUPPLIERS_REASONS: Report['reason'][] = [
  'out_of_stock',
  'product_closed',
  'unavailable',
  'repeat_refused',
];

export function contradicts(
  sale: Pick<CaseFile['sale'], 'status' | 'sn' | 'snKind'>,
  { verdict, sn = null }: Omit<Claim, 'sn'> & { sn?: string | null }
): boolean {
  if (sale.status === 'pending') return false;
  if (verdict === 'failed') return sale.status === 'success';
  if (sale.status === 'refunded') return true;
  const [held, claimed] = [codeOf(sale), codeOf({ ...sale, sn })];
  return Boolean(held && claimed && !isSameSn(sale.snKind, held, claimed));
}

function claimOf({ report }: Hearing, finding: Finding): Claim | undefined {
  const { verdict, drewDuplicate } = finding;
  const { sn, cost, reason: cause = 'rejected' } = report;
  if (verdict === 'success') return { verdict, sn, cost: cost || undefined };
  const reason: FailReason =
    cause === 'no_bill' || cause === 'timeout' ? SHOWN_AS[cause] : cause;
  return verdict === 'failed'
    ? { verdict, reason: drewDuplicate ? 'repeat_refused' : reason }
    : undefined;
}

function failsForSupplier(
  { report, source }: Hearing,
  finding: Finding
): boolean {
  if (finding.verdict !== 'failed' || source === 'staff') return false;
  const { reason = report.evidence === 'refusal' ? 'unavailable' : undefined } =
    report;
  return finding.drewDuplicate === true || SUPPLIERS_REASONS.includes(reason);
}

/** What a sale and its attempt become when this is how they ended. */
export function endedAs(claim: Claim, now: Date) {
  const sale: SaleChanges = {
    status: claim.verdict === 'success' ? 'success' : 'refunded',
    sn: claim.sn ?? null,
    failReason:
      claim.verdict === 'failed' ? (claim.reason ?? 'rejected') : null,
    settledAt: now,
  };
  const attempt: AttemptChanges = { status: claim.verdict };
  if (claim.verdict === 'failed') attempt.cost = null;
  return { sale, attempt };
}

function progressOf(
  { sale, report }: Hearing,
  claim: Claim | undefined,
  now: Date
): Pick<CaseUpdate, 'sale' | 'attempt'> {
  if (claim && sale.status === 'pending') {
    const ended = endedAs(claim, now);
    ended.sale.supplierRef = report.supplierRef ?? null;
    return ended;
  }
  const bringsSn = sale.status === 'success' && claim?.sn && !codeOf(sale);
  return { sale: bringsSn ? { sn: claim.sn } : undefined, attempt: {} };
}

function chargedCost({ sale, report }: Hearing, { verdict }: Finding) {
  const isOwn =
    verdict === 'success' ||
    (verdict === 'pending' && report.evidence === 'status');
  // What was held for a pending order may be reported after what it came to.
  const isCurrent = sale.status === 'pending' || sale.status === verdict;
  return isOwn && isCurrent && report.cost ? report.cost : undefined;
}

/** A bill's payment carries no amount, so the supplier may charge other than it quoted. */
function isBillChanged({ sale, report }: Hearing, changes?: SaleChanges) {
  const total = report.bill?.total;
  return Boolean(changes?.sn && total && total !== sale.listedCost);
}

/** A call that met no words is worth keeping only when it was the order itself. */
function isWorthKeeping({ report, source }: Hearing, { verdict }: Finding) {
  if (report.evidence === 'never_sent') return verdict === 'failed';
  const isWordless =
    report.evidence === 'throttled' || report.fault === 'no_answer';
  return !isWordless || source === 'send';
}

function messageOf(hearing: Hearing, finding: Finding): CaseUpdate['message'] {
  const { source, report } = hearing;
  return isWorthKeeping(hearing, finding)
    ? { source, text: report.text, verdict: finding.verdict }
    : undefined;
}

/** Its sale is another attempt's now, so whatever it delivers is at the seller's cost. */
function judgeAbandoned(hearing: Hearing, finding: Finding): Ruling {
  const { sale, attempt, report } = hearing;
  const isNews = finding.verdict === 'success' && attempt.cost === null;
  const costs: Partial<Record<Finding['verdict'], number | null>> = {
    success: report.cost || (attempt.cost ?? sale.listedCost),
    failed: null,
  };
  const { [finding.verdict]: cost = attempt.cost } = costs;
  return {
    file: hearing,
    attempt: { cost },
    message: messageOf(hearing, finding),
    alerts: isNews ? [{ kind: 'abandoned_delivered', saleId: sale.id }] : [],
    isSoldAtLoss: false,
  };
}

/** The one place that decides what a report may do. It reads and writes nothing. */
export function judge(hearing: Hearing, now: Date): Ruling {
  const { sale, attempt, report, source } = hearing;
  const finding = weigh(hearing);
  const { verdict } = finding;
  const cancels = verdict === 'success' ? hearing.unsentNext : undefined;
  if (isAbandoned(hearing) && !cancels) return judgeAbandoned(hearing, finding);
  const claim = claimOf(hearing, finding);
  const contradiction =
    claim && contradicts(sale, claim)
      ? { ...claim, reference: attempt.reference }
      : undefined;
  const nextOffer = failsForSupplier(hearing, finding)
    ? hearing.nextOffer
    : undefined;
  const progress = progressOf(hearing, claim, now);
  if (nextOffer) progress.sale = undefined;
  const cost = contradiction ? undefined : chargedCost(hearing, finding);

  const learnt: AttemptChanges = {
    cost: cost ?? attempt.cost,
    drewDuplicate: attempt.drewDuplicate || finding.drewDuplicate === true,
    isAcknowledged:
      attempt.isAcknowledged ||
      (report.evidence === 'status' &&
        verdict !== 'unknown' &&
        source !== 'staff'),
    ...progress.attempt,
  };
  const after = {
    ...hearing,
    sale: { ...sale, ...progress.sale },
    attempt: { ...attempt, ...learnt },
  };

  const saleId = sale.id;
  const alerts: Alert[] = finding.alert
    ? [{ kind: finding.alert, saleId }]
    : [];
  const accountAlert = report.fault && ACCOUNT_ALERTS[report.fault];
  if (accountAlert)
    alerts.push({ kind: accountAlert, detail: attempt.supplierName });
  if (isBillChanged(hearing, progress.sale)) {
    alerts.push({ kind: 'bill_amount_differs', saleId });
  }
  const isSoldAtLoss =
    cost !== undefined && cost !== attempt.cost && cost > sale.price;
  if (isSoldAtLoss) {
    const [paid, got] = [cost, sale.price].map((it) => formatRupiah(it, 'en'));
    const detail = `${sale.productCode} cost ${paid} at ${attempt.supplierName} and sold for ${got}`;
    alerts.push({ kind: 'cost_above_price', detail });
  }

  return {
    file: hearing,
    sale: progress.sale,
    attempt: { ...learnt, ...(nextOffer ? NO_STEP : nextStep(after, now)) },
    message: messageOf(hearing, finding),
    alerts,
    contradiction,
    isSoldAtLoss,
    nextOffer,
    cancels,
  };
}
