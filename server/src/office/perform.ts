import { isRefunded } from '../books/saleRecords';
import { commit } from '../db/commit';
import type { Trx } from '../db/database';
import { lockName } from '../db/lockName';
import type { Row } from '../db/tables';
import type { StaffAct } from '../fulfilment/byHand';
import { actionOfForm, recordAudit } from '../staff/auditLog';
import type { AuditEntry } from '../staff/auditLog';
import { lockDailyLimit, requireWithinLimit } from '../staff/dailyLimit';
import { StaffProblem } from '../util/errors';
import { isUuid, parseSerial } from '../util/identifiers';
import type { Visit } from './page';
import { readText } from './readForm';
import { sentence } from './view/format';

const REASON_MAX_LENGTH = 300;

/** This very form has already taken effect. */
export class AlreadyDone extends Error {}

/** `moved` is the money that counts against support's daily limit. */
type Effect = Pick<AuditEntry, 'userId' | 'subject' | 'detail' | 'moved'>;

export function readReason({ form }: Pick<Visit, 'form'>): string {
  return readText(
    form.reason,
    { en: 'a reason', id: 'alasan' },
    REASON_MAX_LENGTH
  );
}

/** Every action runs here: once for its form, with a reason, in one commit with its audit rows. */
export async function perform(
  { db, now, form, staff, isOwner }: Visit,
  work: (trx: Trx) => Promise<Effect | Effect[]>
): Promise<void> {
  const { formId = '', action = '' } = form;
  if (!isUuid(formId))
    throw new StaffProblem({
      en: 'Send the form again.',
      id: 'Kirim lagi formulirnya.',
    });
  const reason = readReason({ form });
  await commit(db, async (trx) => {
    await lockName(trx, `form:${formId}`);
    if (await actionOfForm(trx, formId)) throw new AlreadyDone();
    if (!isOwner) await lockDailyLimit(trx, staff.username);
    const effects = [await work(trx)].flat();
    const moved = effects.reduce((sum, it) => sum + (it.moved ?? 0), 0);
    if (!isOwner) await requireWithinLimit(trx, staff.username, moved, now());
    const done = { action, reason, actor: staff.username };
    for (const [at, effect] of effects.entries()) {
      const once = at === 0 ? formId : null;
      await recordAudit(trx, { ...effect, ...done, formId: once }, now());
    }
  });
}

type Sale = Pick<
  Row<'sales'>,
  'id' | 'userId' | 'reference' | 'price' | 'status'
>;

export function actOn(visit: Visit, trx: Trx, receiptNumber: string): StaffAct {
  return {
    trx,
    receiptNumber: parseSerial(receiptNumber) ?? 0,
    note: `${sentence(visit.form.action ?? '')} by ${visit.staff.username}`,
    now: visit.now(),
  };
}

/** Given the sale as it was. Its price moves when it becomes refunded, or stops being so. */
export async function effectOn(trx: Trx, sale: Sale): Promise<Effect> {
  const { id, userId, reference, price, status } = sale;
  const isTurned = (status === 'refunded') !== (await isRefunded(trx, id));
  return {
    userId,
    subject: String(reference),
    detail: { price },
    moved: isTurned ? price : 0,
  };
}

/** For an action on one sale, by default that of the page. */
export function performOnSale(
  visit: Visit,
  work: (act: StaffAct) => Promise<Sale>
) {
  return perform(visit, async (trx) =>
    effectOn(trx, await work(actOn(visit, trx, visit.id)))
  );
}
