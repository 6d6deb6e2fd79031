import { html } from '@remix-run/html-template';
import { listSuppliers } from '../../catalogue/priceList/listSupplier';
import type { AlertKind, Row } from '../../db/tables';
import { auditEntries, COMMAND_LINE } from '../../staff/auditLog';
import { isUuid } from '../../util/identifiers';
import { jakartaTime } from '../../util/time';
import type { Page, Texts, Visit } from '../page';
import { requireUuid } from '../readForm';
import { ALERT_ADVICE } from '../strings/alertAdvice';
import { AUDIT_STRINGS } from '../strings/audit';
import { PAYMENT_STRINGS } from '../strings/payments';
import { STAFF_STRINGS } from '../strings/staff';
import { actionText, countsText, lookUp } from '../view/format';
import { identifier, link, paged, table } from '../view/parts';

type Entry = Row<'auditLog'>;

const AMOUNTS = ['amount', 'price', 'dailyLimit'];
const COUNTS = ['products', 'rows'];

function valueText(
  visit: Visit,
  name: string,
  value: Entry['detail'][string]
): string {
  const words = AUDIT_STRINGS[visit.language];
  const { language } = visit;
  if (typeof value === 'boolean') return value ? words.yes : words.no;
  if (AMOUNTS.includes(name)) return visit.rupiah(Number(value));
  const text = String(value);
  if (COUNTS.includes(name)) return countsText(visit, text);
  if (name === 'kind')
    return ALERT_ADVICE[language][text as AlertKind]?.[0] ?? text;
  if (name === 'status')
    return lookUp(PAYMENT_STRINGS[language].statuses, text);
  if (name === 'role') return lookUp(STAFF_STRINGS[language].roles, text);
  return lookUp(words.values, text);
}

function detailText(visit: Visit, { detail }: Entry, suppliers: Texts): string {
  const words = AUDIT_STRINGS[visit.language];
  return Object.entries(detail)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => {
      const text =
        name === 'supplierId'
          ? lookUp(suppliers, String(value))
          : valueText(visit, name, value);
      return `${lookUp(words.details, name)}: ${text}`;
    })
    .join('. ');
}

/** The ids of ledger rows and the like mean nothing to a reader. */
function subjectText(visit: Visit, { action, subject }: Entry) {
  const words = AUDIT_STRINGS[visit.language];
  if (subject === 'all') return words.values.all;
  if (!subject || !isUuid(subject)) return identifier(subject);
  return /^(payment|credit)/.test(action)
    ? link(`/payments/${subject}`, words.payment)
    : null;
}

export const auditPage: Page = {
  path: '/audit',
  async render(visit) {
    const words = AUDIT_STRINGS[visit.language];
    const { user } = visit.query;
    const entries = auditEntries(visit.db, user && requireUuid(user));
    const { items, pager } = await paged(visit, entries);
    const suppliers = Object.fromEntries(
      (await listSuppliers(visit.db)).map(({ id, name }) => [id, name])
    );
    return {
      title: user ? words.titleOfUser : words.title,
      body: html`${table(items, words.none, [
        [words.time, (row) => jakartaTime(row.createdAt)],
        [
          words.who,
          (row) => (row.actor === COMMAND_LINE ? words.commandLine : row.actor),
        ],
        [words.action, (row) => actionText(row.action, visit.language)],
        [words.on, (row) => subjectText(visit, row)],
        [words.detail, (row) => detailText(visit, row, suppliers)],
        [words.reason, (row) => row.reason || words.erased],
        [
          words.user,
          (row) => row.userId && link(`/users/${row.userId}`, words.open),
        ],
      ])}
      ${pager}`,
    };
  },
};
