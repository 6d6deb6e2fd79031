import { html } from '@remix-run/html-template';
import { tidyLine } from '@topup/contract';
import { matchingUsers } from '../../books/userRecords';
import { queues } from '../../books/workload';
import type { Row } from '../../db/tables';
import type { Page, Visit } from '../page';
import { rupiah } from '../view/format';
import { filterForm } from '../view/forms';
import {
  badge,
  identifier,
  paged,
  section,
  table,
  userLink,
} from '../view/parts';

export function accountBadge(user: Row<'users'>) {
  if (user.erasedAt) return badge('Erased', 'bad');
  return user.deletionRequestedAt
    ? badge('Deleted', 'bad')
    : badge('Open', 'good');
}

function usersTable(visit: Visit, users: Row<'users'>[], whenEmpty: string) {
  return table(users, whenEmpty, [
    ['Name', ({ id, name }) => userLink(visit, { userId: id, name })],
    ['Phone', (user) => identifier(user.phone)],
    ['Shop', (user) => user.shopName],
    ['Balance', (user) => rupiah(user.balance), 'figure'],
    ['Account', accountBadge],
  ]);
}

async function found(visit: Visit) {
  const typed = tidyLine(visit.query.q ?? '');
  if (!typed) return null;
  const { items, pager } = await paged(visit, matchingUsers(visit.db, typed));
  return [usersTable(visit, items, 'No user matches.'), pager];
}

export const usersPage: Page = {
  path: '/users',
  async render(visit) {
    const resets = await paged(visit, queues(visit).pinResets, 'resets');
    return {
      title: 'Users',
      body: html`${[
        filterForm(visit, 'Find', [
          { name: 'q', label: 'Phone, name or any reference', type: 'search' },
        ]),
        await found(visit),
        section(
          'Waiting for a PIN reset',
          usersTable(visit, resets.items, 'Nobody is waiting.'),
          resets.pager
        ),
      ]}`,
    };
  },
};
