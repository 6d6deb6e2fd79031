import { html } from '@remix-run/html-template';
import { pinResetState } from '../../accounts/changePin';
import { readUserRecord } from '../../books/userRecords';
import type { UserRecord } from '../../books/userRecords';
import { depositStatus } from '../../deposits/readDeposits';
import { jakartaTime } from '../../util/time';
import type { Page, Visit } from '../page';
import { requireUuid } from '../readForm';
import { methodName, rupiah, sentence } from '../view/format';
import { facts, identifier, link, paged, section, table } from '../view/parts';
import { ordersTable } from './orders';
import { adjustmentSection, pinResetSection, userActions } from './userActions';
import { accountBadge } from './users';

async function ledger(visit: Visit, record: UserRecord) {
  const { items, pager } = await paged(visit, record.entries, 'ledger');
  return section(
    'Ledger',
    table(items, 'No money has moved.', [
      ['Time', (row) => jakartaTime(row.createdAt)],
      ['Type', (row) => sentence(row.type)],
      ['Amount', (row) => rupiah(row.amount), 'figure'],
      ['Balance after', (row) => rupiah(row.balanceAfter), 'figure'],
    ]),
    pager
  );
}

async function orders(visit: Visit, record: UserRecord) {
  const { items, pager } = await paged(visit, record.sales, 'orders');
  return section('Orders', ordersTable(visit, items, 'No orders.'), pager);
}

async function deposits(visit: Visit, record: UserRecord) {
  const { items, pager } = await paged(visit, record.deposits, 'deposits');
  return section(
    'Deposits',
    table(items, 'No deposits.', [
      ['Reference', (row) => identifier(row.reference)],
      ['Created', (row) => jakartaTime(row.createdAt)],
      ['Method', (row) => methodName(row.method)],
      ['To pay', (row) => rupiah(row.payAmount), 'figure'],
      ['Status', (row) => sentence(depositStatus(row, visit.now()))],
    ]),
    pager
  );
}

export const userPage: Page = {
  path: '/users/:id',
  async render(visit) {
    const record = await readUserRecord(visit.db, requireUuid(visit.id));
    const { user } = record;
    const { pinLockedUntil: lockedUntil, deletionRequestedAt: deletedAt } =
      user;
    const isLocked = lockedUntil && lockedUntil > visit.now();
    const reset = pinResetState(user, visit.now());
    return {
      title: user.name || '(no name)',
      body: html`${[
        facts({
          'Account': accountBadge(user),
          'Phone': identifier(user.phone),
          'Shop': user.shopName,
          'Balance': rupiah(user.balance),
          'Owes': user.owed > 0 ? rupiah(user.owed) : null,
          'Joined': jakartaTime(user.createdAt),
          'Deleted': deletedAt && jakartaTime(deletedAt),
          'PIN locked until': isLocked ? jakartaTime(lockedUntil) : null,
          'PIN reset': reset === 'none' ? null : sentence(reset),
          'Staff actions': link(`/audit?user=${user.id}`, 'In the audit log'),
        }),
        reset === 'requested' ? pinResetSection(visit) : null,
        deletedAt ? null : await adjustmentSection(visit),
        await ledger(visit, record),
        await orders(visit, record),
        await deposits(visit, record),
      ]}`,
    };
  },
  actions: userActions,
};
