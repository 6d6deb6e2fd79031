import { html } from '@remix-run/html-template';
import {
  parseMobile,
  tidyLine,
  toE164,
  withoutSeparators,
} from '@topup/contract';
import type { Database } from '../../db/database';
import type { Row } from '../../db/tables';
import type { Page, Visit } from '../page';
import { containing, isUuid, parseSerial } from '../readForm';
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
import { queues } from '../../books/workload';

export function accountBadge(user: Row<'users'>) {
  if (user.erasedAt) return badge('Erased', 'bad');
  return user.deletionRequestedAt
    ? badge('Deleted', 'bad')
    : badge('Open', 'good');
}

function usersTable(users: Row<'users'>[], whenEmpty: string) {
  return table(users, whenEmpty, [
    ['Name', ({ id, name }) => userLink({ userId: id, name })],
    ['Phone', (user) => identifier(user.phone)],
    ['Shop', (user) => user.shopName],
    ['Balance', (user) => rupiah(user.balance), 'figure'],
    ['Account', accountBadge],
  ]);
}

function matchingUsers(db: Database, typed: string) {
  const users = db.selectFrom('users').selectAll();
  const phone = parseMobile(typed);
  if (phone) return users.where('phone', '=', toE164(phone));
  if (isUuid(typed)) return users.where('id', '=', typed);

  const reference = withoutSeparators(typed).toUpperCase();
  const ownerOf = (from: 'deposits' | 'payouts') =>
    db.selectFrom(from).select('userId').where('reference', '=', reference);
  const buyer = db
    .selectFrom('transactions')
    .select('userId')
    .where('reference', '=', parseSerial(reference) ?? 0);
  return users.where((eb) =>
    eb.or([
      eb('name', 'ilike', containing(typed)),
      eb('shopName', 'ilike', containing(typed)),
      eb(
        'id',
        'in',
        buyer.union(ownerOf('deposits')).union(ownerOf('payouts'))
      ),
    ])
  );
}

async function found(visit: Visit) {
  const typed = tidyLine(visit.query.q ?? '');
  if (!typed) return null;
  const { items, pager } = await paged(
    visit,
    matchingUsers(visit.db, typed).orderBy('createdAt', 'desc').orderBy('id')
  );
  return [usersTable(items, 'No user matches.'), pager];
}

export const usersPage: Page = {
  path: '/users',
  async render(visit) {
    const resets = await paged(
      visit,
      queues(visit).pinResets.selectAll().orderBy('pinResetRequestedAt'),
      'resets'
    );
    return {
      title: 'Users',
      body: html`${[
        filterForm(visit, 'Find', [
          { name: 'q', label: 'Phone, name or any reference', type: 'search' },
        ]),
        await found(visit),
        section(
          'Waiting for a PIN reset',
          usersTable(resets.items, 'Nobody is waiting.'),
          resets.pager
        ),
      ]}`,
    };
  },
};
