import { html } from '@remix-run/html-template';
import { DEPOSIT_STATUSES } from '@topup/contract';
import { matchingDeposits } from '../../books/paymentRecord';
import type { Row } from '../../db/tables';
import { jakartaTime } from '../../util/time';
import type { Page, Visit } from '../page';
import { DEPOSIT_STRINGS } from '../strings/deposits';
import { STATUS_STRINGS } from '../strings/statuses';
import { depositStatusText, methodName } from '../view/format';
import { filterForm } from '../view/forms';
import { identifier, link, paged, table, userLink } from '../view/parts';

export function depositsTable(
  visit: Visit,
  deposits: (Row<'deposits'> & { name: string })[]
) {
  const words = DEPOSIT_STRINGS[visit.language];
  return table(deposits, words.noMatch, [
    [words.created, (row) => jakartaTime(row.createdAt)],
    [words.reference, (row) => identifier(row.reference)],
    [words.user, (row) => userLink(visit, row)],
    [words.method, (row) => methodName(visit, row.method)],
    [
      words.bankAccount,
      (row) => identifier(row.instructions.accountNumber ?? null),
    ],
    [words.toPay, (row) => visit.rupiah(row.payAmount), 'figure'],
    [words.status, (row) => depositStatusText(visit, row)],
    [
      words.payments,
      (row) => link(`/payments?status=any&q=${row.reference}`, words.show),
    ],
  ]);
}

export const depositsPage: Page = {
  path: '/deposits',
  isOpenToSupport: true,
  async render(visit) {
    const words = DEPOSIT_STRINGS[visit.language];
    const { q = '', status } = visit.query;
    const wanted = DEPOSIT_STATUSES.find((each) => each === status);
    const { items, pager } = await paged(
      visit,
      matchingDeposits(visit, wanted, q.trim())
    );
    const statuses = STATUS_STRINGS[visit.language].deposit;
    return {
      title: words.title,
      body: html`${[
        filterForm(visit, words.find, [
          { name: 'q', label: words.search, type: 'search' },
          {
            name: 'status',
            label: words.status,
            choices: { '': words.any, ...statuses },
          },
        ]),
        depositsTable(visit, items),
        pager,
      ]}`,
    };
  },
};
