import { html } from '@remix-run/html-template';
import { markPayoutPaid, payoutDueAt } from '../../accounts/payouts';
import { queues } from '../../books/workload';
import { parseSerial } from '../../util/identifiers';
import { jakartaTime } from '../../util/time';
import type { Page } from '../page';
import { perform } from '../perform';
import { rupiah } from '../view/format';
import { actionForm } from '../view/forms';
import {
  badge,
  facts,
  hint,
  identifier,
  paged,
  section,
  userLink,
} from '../view/parts';

const PAID = 'payout marked as paid';

function deadline(dueAt: Date, now: Date) {
  const overdue = dueAt < now ? badge('Overdue', 'bad') : null;
  return html`${jakartaTime(dueAt)} ${overdue}`;
}

export const payoutsPage: Page = {
  path: '/payouts',
  async render(visit) {
    const { items, pager } = await paged(visit, queues(visit).unpaidPayouts);
    const payouts = items.map((payout) =>
      section(
        `${payout.reference}: ${rupiah(payout.amount)}`,
        facts({
          'User': userLink(payout),
          'Phone': identifier(payout.phone),
          'Owed since': jakartaTime(payout.createdAt),
          'Pay by': deadline(payoutDueAt(payout.createdAt), visit.now()),
        }),
        actionForm(visit, {
          action: PAID,
          button: 'Mark as paid',
          target: payout.reference,
          hidden: { amount: String(payout.amount) },
          reasonHelp: 'The transfer’s reference. Leave out names and numbers.',
        })
      )
    );
    return {
      title: 'Payouts',
      body: html`${[
        hint(
          'What was left in deleted accounts. The user quotes the reference; transfer the money from your bank, then mark it here. If they have not been in touch as the date nears, call them.'
        ),
        payouts.length > 0 ? payouts : hint('No payout is waiting.'),
        pager,
      ]}`,
    };
  },
  actions: {
    [PAID]: (visit) =>
      perform(visit, async (trx) => {
        const { userId, reference, amount } = await markPayoutPaid(
          trx,
          {
            reference: visit.form.target ?? '',
            amount: parseSerial(visit.form.amount),
          },
          visit.now()
        );
        return { userId, subject: reference, detail: { amount } };
      }),
  },
};
