import { html } from '@remix-run/html-template';
import { pinResetState } from '../../accounts/changePin';
import { readUserRecord } from '../../books/userRecords';
import type { UserRecord } from '../../books/userRecords';
import { jakartaTime } from '../../util/time';
import type { Page, Visit } from '../page';
import { requireUuid } from '../readForm';
import { USER_STRINGS } from '../strings/users';
import { depositStatusText, methodName } from '../view/format';
import {
  facts,
  identifier,
  ownerLink,
  paged,
  section,
  table,
} from '../view/parts';
import { ordersTable } from './orders';
import {
  freezeActions,
  freezeSection,
  moveActions,
  moveSection,
} from './userAccess';
import { adjustmentSection, pinResetSection, userActions } from './userActions';
import { accountBadge } from './users';

async function ledger(visit: Visit, record: UserRecord) {
  const words = USER_STRINGS[visit.language];
  const { items, pager } = await paged(visit, record.entries, 'ledger');
  return section(
    words.ledger,
    table(items, words.noEntries, [
      [words.time, (row) => jakartaTime(row.createdAt)],
      [words.type, (row) => words.entryTypes[row.type]],
      [words.amount, (row) => visit.rupiah(row.amount), 'figure'],
      [words.balanceAfter, (row) => visit.rupiah(row.balanceAfter), 'figure'],
    ]),
    pager
  );
}

async function orders(visit: Visit, record: UserRecord) {
  const words = USER_STRINGS[visit.language];
  const { items, pager } = await paged(visit, record.sales, 'orders');
  return section(
    words.orders,
    ordersTable(visit, items, words.noOrders),
    pager
  );
}

async function deposits(visit: Visit, record: UserRecord) {
  const words = USER_STRINGS[visit.language];
  const { items, pager } = await paged(visit, record.deposits, 'deposits');
  return section(
    words.deposits,
    table(items, words.noDeposits, [
      [words.reference, (row) => identifier(row.reference)],
      [words.created, (row) => jakartaTime(row.createdAt)],
      [words.method, (row) => methodName(visit, row.method)],
      [words.toPay, (row) => visit.rupiah(row.payAmount), 'figure'],
      [words.status, (row) => depositStatusText(visit, row)],
    ]),
    pager
  );
}

export const userPage: Page = {
  path: '/users/:id',
  isOpenToSupport: true,
  async render(visit) {
    const words = USER_STRINGS[visit.language];
    const record = await readUserRecord(visit.db, requireUuid(visit.id));
    const { user } = record;
    const { pinLockedUntil: lockedUntil, deletionRequestedAt: deletedAt } =
      user;
    const isLocked = lockedUntil && lockedUntil > visit.now();
    const reset = pinResetState(user, visit.now());
    return {
      title: user.name || words.noName,
      body: html`${[
        facts({
          [words.account]: accountBadge(visit, user),
          [words.phone]: identifier(user.phone),
          [words.shop]: user.shopName,
          [words.balance]: visit.rupiah(user.balance),
          [words.owes]: user.owed > 0 ? visit.rupiah(user.owed) : null,
          [words.joined]: jakartaTime(user.createdAt),
          [words.deleted]: deletedAt && jakartaTime(deletedAt),
          [words.frozenSince]: user.frozenAt && jakartaTime(user.frozenAt),
          [words.lockedUntil]: isLocked ? jakartaTime(lockedUntil) : null,
          [words.pinReset]: reset === 'none' ? null : words.resetStates[reset],
          [words.staffActions]: ownerLink(
            visit,
            `/audit?user=${user.id}`,
            words.inAuditLog
          ),
        }),
        reset === 'requested' ? pinResetSection(visit) : null,
        deletedAt
          ? null
          : [freezeSection(visit, user), await adjustmentSection(visit)],
        await ledger(visit, record),
        await orders(visit, record),
        await deposits(visit, record),
        deletedAt ? null : moveSection(visit),
      ]}`,
    };
  },
  supportActions: { ...userActions, ...freezeActions },
  actions: moveActions,
};
