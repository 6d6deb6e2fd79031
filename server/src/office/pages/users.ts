import { html } from '@remix-run/html-template';
import { tidyLine } from '@topup/contract';
import { findUsers } from '../../books/search';
import { queues } from '../../books/workload';
import type { Row } from '../../db/tables';
import type { Page, Visit } from '../page';
import { USER_STRINGS } from '../strings/users';
import { filterForm } from '../view/forms';
import {
  badge,
  identifier,
  paged,
  section,
  table,
  userLink,
} from '../view/parts';

export function accountBadge(visit: Visit, user: Row<'users'>) {
  const words = USER_STRINGS[visit.language];
  if (user.erasedAt) return badge(words.erased, 'bad');
  if (user.deletionRequestedAt) return badge(words.deleted, 'bad');
  return user.frozenAt
    ? badge(words.frozen, 'waiting')
    : badge(words.open, 'good');
}

export function usersTable(
  visit: Visit,
  users: Row<'users'>[],
  whenEmpty: string
) {
  const words = USER_STRINGS[visit.language];
  return table(users, whenEmpty, [
    [words.name, ({ id, name }) => userLink(visit, { userId: id, name })],
    [words.phone, (user) => identifier(user.phone)],
    [words.shop, (user) => user.shopName],
    [words.balance, (user) => visit.rupiah(user.balance), 'figure'],
    [words.account, (user) => accountBadge(visit, user)],
  ]);
}

async function found(visit: Visit) {
  const words = USER_STRINGS[visit.language];
  const typed = tidyLine(visit.query.q ?? '');
  if (!typed) return null;
  const { items, pager } = await paged(visit, findUsers(visit.db, typed));
  return [usersTable(visit, items, words.noMatch), pager];
}

export const usersPage: Page = {
  path: '/users',
  isOpenToSupport: true,
  async render(visit) {
    const words = USER_STRINGS[visit.language];
    const resets = await paged(visit, queues(visit).pinResets, 'resets');
    return {
      title: words.title,
      body: html`${[
        filterForm(visit, words.find, [
          { name: 'q', label: words.search, type: 'search' },
        ]),
        await found(visit),
        section(
          words.waitingForReset,
          usersTable(visit, resets.items, words.nobodyWaiting),
          resets.pager
        ),
      ]}`,
    };
  },
};
