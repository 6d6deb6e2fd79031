import { html } from '@remix-run/html-template';
import { markPayoutPaid, payoutDueAt } from '../../accounts/payouts';
import { queues } from '../../books/workload';
import { parseSerial } from '../../util/identifiers';
import { jakartaTime } from '../../util/time';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { PAYOUT_STRINGS } from '../strings/payouts';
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

function deadline({ language, now }: Visit, dueAt: Date) {
  const overdue = badge(PAYOUT_STRINGS[language].overdue, 'bad');
  return html`${jakartaTime(dueAt)} ${dueAt < now() ? overdue : null}`;
}

function markPaid(visit: Visit) {
  const { form } = visit;
  const seen = {
    reference: form.target ?? '',
    amount: parseSerial(form.amount),
  };
  return perform(visit, async (trx) => {
    const { userId, reference, amount } = await markPayoutPaid(
      trx,
      seen,
      visit.now()
    );
    return { userId, subject: reference, detail: { amount }, moved: amount };
  });
}

export const payoutsPage: Page = {
  path: '/payouts',
  isOpenToSupport: true,
  async render(visit) {
    const words = PAYOUT_STRINGS[visit.language];
    const { items, pager } = await paged(visit, queues(visit).unpaidPayouts);
    const payouts = items.map((payout) =>
      section(
        `${payout.reference}: ${visit.rupiah(payout.amount)}`,
        facts({
          [words.user]: userLink(visit, payout),
          [words.phone]: identifier(payout.phone),
          [words.owedSince]: jakartaTime(payout.createdAt),
          [words.payBy]: deadline(visit, payoutDueAt(payout.createdAt)),
        }),
        actionForm(visit, {
          action: PAID,
          button: words.markPaid,
          target: payout.reference,
          hidden: { amount: String(payout.amount) },
          reasonHelp: words.reasonHelp,
        })
      )
    );
    return {
      title: words.title,
      body: html`${[hint(words.hint), payouts.length > 0 ? payouts : hint(words.none), pager]}`,
    };
  },
  supportActions: { [PAID]: markPaid },
};
