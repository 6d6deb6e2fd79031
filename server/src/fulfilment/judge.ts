import { formatRupiah } from '@topup/contract';
import type { FailReason } from '@topup/contract';
import type { Alert } from '../alerts/raiseAlert';
import type { AlertKind, Claim } from '../db/tables';
import type { Fault } from '../suppliers/port';
import type {
  AttemptChanges,
  CaseFile,
  CaseUpdate,
  SaleChanges,
} from './caseFile';
import { nextStep } from './schedule';
import { codeOf, isSameSn } from './sn';
import { weigh } from './weigh';
import type { Finding, Hearing } from './weigh';

export interface Ruling extends CaseUpdate {
  alerts: Alert[];
  /** The supplier's word against a settled sale. It moves no money by itself. */
  contradiction?: Claim;
  isSoldAtLoss: boolean;
}

/** About the seller's account, whichever order revealed them. */
const ACCOUNT_ALERTS: Partial<Record<Fault, AlertKind>> = {
  deposit_empty: 'supplier_balance_empty',
  login_refused: 'supplier_refused',
};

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
  const reason: FailReason = cause === 'no_bill' ? 'rejected' : cause;
  return verdict === 'failed'
    ? { verdict, reason: drewDuplicate ? 'repeat_refused' : reason }
    : undefined;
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

/** The one place that decides what a report may do. It reads and writes nothing. */
export function judge(hearing: Hearing, now: Date): Ruling {
  const { sale, attempt, report, source } = hearing;
  const finding = weigh(hearing);
  const { verdict } = finding;
  const claim = claimOf(hearing, finding);
  const contradiction = claim && contradicts(sale, claim) ? claim : undefined;
  const progress = progressOf(hearing, claim, now);
  const cost = contradiction ? undefined : chargedCost(hearing, finding);

  const learnt: AttemptChanges = {
    cost: cost ?? attempt.cost,
    drewDuplicate: attempt.drewDuplicate || finding.drewDuplicate === true,
    isAcknowledged:
      attempt.isAcknowledged ||
      (report.evidence === 'status' && verdict !== 'unknown'),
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
  if (accountAlert) alerts.push({ kind: accountAlert });
  if (isBillChanged(hearing, progress.sale)) {
    alerts.push({ kind: 'bill_amount_differs', saleId });
  }
  const isSoldAtLoss =
    cost !== undefined && cost !== attempt.cost && cost > sale.price;
  if (isSoldAtLoss) {
    const [paid, got] = [cost, sale.price].map((it) => formatRupiah(it, 'en'));
    const detail = `${sale.productCode} cost ${paid} and sold for ${got}`;
    alerts.push({ kind: 'cost_above_price', detail });
  }

  return {
    file: hearing,
    sale: progress.sale,
    attempt: { ...learnt, ...nextStep(after, now) },
    message: isWorthKeeping(hearing, finding)
      ? { source, text: report.text, verdict }
      : undefined,
    alerts,
    contradiction,
    isSoldAtLoss,
  };
}
