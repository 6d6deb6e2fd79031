import { html } from '@remix-run/html-template';
import { tidyLine } from '@topup/contract';
import {
  findDeposits,
  findPayments,
  findSales,
  findUsers,
} from '../../books/search';
import type { Page, Visit } from '../page';
import { SEARCH_STRINGS } from '../strings/search';
import { hint, paged, section } from '../view/parts';
import { depositsTable } from './deposits';
import { ordersTable } from './orders';
import { paymentsTable } from './paymentParts';
import { usersTable } from './users';

async function results(visit: Visit, typed: string) {
  const words = SEARCH_STRINGS[visit.language];
  const { db } = visit;
  const [users, sales, deposits, payments] = await Promise.all([
    paged(visit, findUsers(db, typed), 'users'),
    paged(visit, findSales(db, typed), 'orders'),
    paged(visit, findDeposits(db, typed), 'deposits'),
    paged(visit, findPayments(db, typed), 'payments'),
  ]);
  const kinds = [
    {
      ...users,
      heading: words.users,
      list: usersTable(visit, users.items, ''),
    },
    {
      ...sales,
      heading: words.orders,
      list: ordersTable(visit, sales.items, ''),
    },
    {
      ...deposits,
      heading: words.deposits,
      list: depositsTable(visit, deposits.items),
    },
    {
      ...payments,
      heading: words.payments,
      list: paymentsTable(visit, payments.items, ''),
    },
  ].filter(({ items }) => items.length > 0);
  if (kinds.length === 0) return hint(words.nothing);
  return kinds.map(({ heading, list, pager }) => section(heading, list, pager));
}

export const searchPage: Page = {
  path: '/search',
  isOpenToSupport: true,
  async render(visit) {
    const words = SEARCH_STRINGS[visit.language];
    const typed = tidyLine(visit.query.q ?? '');
    return {
      title: words.title,
      body: html`${typed ? await results(visit, typed) : hint(words.hint)}`,
    };
  },
};
