import { html } from '@remix-run/html-template';
import { DEPOSIT_STATUSES } from '@topup/contract';
import { matchingDeposits } from '../../books/paymentRecord';
import { depositStatus } from '../../deposits/readDeposits';
import { jakartaTime } from '../../util/time';
import type { Page } from '../page';
import { methodName, rupiah, sentence } from '../view/format';
import { filterForm } from '../view/forms';
import { identifier, link, paged, table, userLink } from '../view/parts';

const STATUSES = DEPOSIT_STATUSES.map((status) => [status, sentence(status)]);

export const depositsPage: Page = {
  path: '/deposits',
  async render(visit) {
    const { q = '', status } = visit.query;
    const wanted = DEPOSIT_STATUSES.find((each) => each === status);
    const { items, pager } = await paged(
      visit,
      matchingDeposits(visit, wanted, q.trim())
    );
    return {
      title: 'Deposits',
      body: html`${[
        filterForm(visit, 'Find', [
          {
            name: 'q',
            label: 'Reference, phone number or amount',
            type: 'search',
          },
          {
            name: 'status',
            label: 'Status',
            choices: { '': 'Any', ...Object.fromEntries(STATUSES) },
          },
        ]),
        table(items, 'No deposit matches.', [
          ['Created', (row) => jakartaTime(row.createdAt)],
          ['Reference', (row) => identifier(row.reference)],
          ['User', (row) => userLink(visit, row)],
          ['Method', (row) => methodName(row.method)],
          [
            'Account',
            (row) => identifier(row.instructions.accountNumber ?? null),
          ],
          ['To pay', (row) => rupiah(row.payAmount), 'figure'],
          ['Status', (row) => sentence(depositStatus(row, visit.now()))],
          [
            'Payments',
            (row) => link(`/payments?status=any&q=${row.reference}`, 'Show'),
          ],
        ]),
        pager,
      ]}`,
    };
  },
};
