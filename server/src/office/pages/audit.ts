import { html } from '@remix-run/html-template';
import type { Row } from '../../db/tables';
import { auditEntries } from '../../staff/auditLog';
import { jakartaTime } from '../../util/time';
import type { Page } from '../page';
import { requireUuid } from '../readForm';
import { sentence } from '../view/format';
import { identifier, link, paged, table } from '../view/parts';

function detailText({ detail }: Row<'auditLog'>): string {
  return Object.entries(detail)
    .map(([name, value]) => `${name}: ${value}`)
    .join(', ');
}

export const auditPage: Page = {
  path: '/audit',
  async render(visit) {
    const { user } = visit.query;
    const entries = auditEntries(visit.db, user && requireUuid(user));
    const { items, pager } = await paged(visit, entries);
    return {
      title: user ? 'Audit log of one user' : 'Audit log',
      body: html`${table(items, 'Staff have done nothing yet.', [
        ['Time', (row) => jakartaTime(row.createdAt)],
        ['Who', (row) => row.actor],
        ['Action', (row) => sentence(row.action)],
        ['On', (row) => identifier(row.subject)],
        ['Detail', detailText],
        ['Reason', (row) => row.reason || '(erased)'],
        ['User', (row) => row.userId && link(`/users/${row.userId}`, 'Open')],
      ])}
      ${pager}`,
    };
  },
};
