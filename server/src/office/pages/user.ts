import { html } from '@remix-run/html-template';
import { pinResetState } from '../../accounts/changePin';
import { depositStatus } from '../../deposits/readDeposits';
import { notFound } from '../../util/errors';
import type { Page, Visit } from '../page';
import { requireUuid } from '../readForm';
import { jakartaTime, methodName, rupiah, sentence } from '../view/format';
import { facts, identifier, link, paged, section, table } from '../view/parts';
import { ordersTable } from './orders';
import { adjustmentSection, pinResetSection, userActions } from './userActions';
import { accountBadge } from './users';

async function ledger(visit: Visit) {
  const { items, pager } = await paged(
    visit,
    visit.db
      .selectFrom('ledgerEntries')
      .selectAll()
      .where('userId', '=', visit.id)
      .orderBy('position', 'desc'),
    'ledger'
  );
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

async function orders(visit: Visit) {
  const { items, pager } = await paged(
    visit,
    visit.db
      .selectFrom('transactions')
      .selectAll()
      .where('userId', '=', visit.id)
      .orderBy('createdAt', 'desc')
      .orderBy('reference', 'desc'),
    'orders'
  );
  return section('Orders', ordersTable(visit, items, 'No orders.'), pager);
}

async function deposits(visit: Visit) {
  const { items, pager } = await paged(
    visit,
    visit.db
      .selectFrom('deposits')
      .selectAll()
      .where('userId', '=', visit.id)
      .orderBy('serial', 'desc'),
    'deposits'
  );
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
    const user = await visit.db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', requireUuid(visit.id))
      .executeTakeFirstOrThrow(notFound);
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
          'Joined': jakartaTime(user.createdAt),
          'Deleted': deletedAt && jakartaTime(deletedAt),
          'PIN locked until': isLocked ? jakartaTime(lockedUntil) : null,
          'PIN reset': reset === 'none' ? null : sentence(reset),
          'Staff actions': link(`/audit?user=${user.id}`, 'In the audit log'),
        }),
        reset === 'requested' ? pinResetSection(visit) : null,
        deletedAt ? null : await adjustmentSection(visit),
        await ledger(visit),
        await orders(visit),
        await deposits(visit),
      ]}`,
    };
  },
  actions: userActions,
};
