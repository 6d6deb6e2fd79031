import { commit } from '../db/commit';
import type { Trx } from '../db/database';
import { lockName } from '../db/lockName';
import { recordAudit } from '../staff/auditLog';
import type { AuditEntry } from '../staff/auditLog';
import { FormProblem } from './page';
import type { Visit } from './page';
import { isUuid, readText } from './readForm';

const REASON_MAX_LENGTH = 300;

/** This very form has already taken effect. */
export class AlreadyDone extends Error {}

type Effect = Pick<AuditEntry, 'userId' | 'subject' | 'detail'>;

/** Every action runs here: once for its form, with a reason, in one commit with its audit row. */
export async function perform(
  { db, now, form, staff }: Visit,
  work: (trx: Trx) => Promise<Effect>
): Promise<void> {
  const { formId = '', action = '' } = form;
  if (!isUuid(formId)) throw new FormProblem('Send the form again.');
  const reason = readText(form.reason, 'a reason', REASON_MAX_LENGTH);
  await commit(db, async (trx) => {
    await lockName(trx, `form:${formId}`);
    const earlier = await trx
      .selectFrom('auditLog')
      .select('id')
      .where('formId', '=', formId)
      .executeTakeFirst();
    if (earlier) throw new AlreadyDone();
    const entry = { ...(await work(trx)), action, reason, formId };
    await recordAudit(trx, { ...entry, actor: staff.username }, now());
  });
}
