import { html } from '@remix-run/html-template';
import { closeAlert } from '../../alerts/closeAlert';
import { queues } from '../../books/workload';
import type { AlertKind, Claim, Row } from '../../db/tables';
import { acceptContradiction } from '../../fulfilment/byHand';
import { parseSerial } from '../../util/identifiers';
import { jakartaTime } from '../../util/time';
import type { ActionName, Page, Visit } from '../page';
import { perform, performOnSale } from '../perform';
import { actionForm } from '../view/forms';
import {
  facts,
  hint,
  identifier,
  orderLink,
  paged,
  section,
} from '../view/parts';

const CLOSED = 'alert closed';
const ACCEPTED = 'later report accepted';

const ADVICE: Record<AlertKind, [heading: string, advice: string]> = {
  contradiction: [
    'The supplier contradicted a settled order',
    'No money has moved. Ask the supplier which report is true. Accepting the later one corrects the order and the user’s balance together; once rejected, it is not raised again.',
  ],
  duplicate_notice: [
    'The supplier took this order for a repeat',
    'Its answer may be about an earlier order, so no check will settle this one. Ask the supplier whether it was delivered.',
  ],
  partly_delivered: [
    'Only part of an order was delivered',
    'Ask the supplier to complete or cancel it, and settle the order once it is flagged.',
  ],
  abandoned_delivered: [
    'A supplier delivered an order that it had failed',
    'The order had moved on to another supplier, so the customer may have got it twice. The user pays once, and the books count this cost as yours. Ask the supplier to take it back.',
  ],
  question_would_buy: [
    'An inquiry or look-up code is a product that buys',
    'It was not sent. Correct the biller’s inquiry code, or the look-up on the supplier’s page.',
  ],
  feed_unreadable: [
    'A price feed can’t be read',
    'Costs and stock are not being updated. Suppliers has the cause.',
  ],
  sn_repeated: [
    'Two orders got one SN',
    'One of them may not have been delivered. Ask the supplier, then reverse it or replace its SN.',
  ],
  cost_above_price: [
    'A product cost more than its price',
    'That supplier’s offer is paused. Correct its cost or the price, then resume it under Offers.',
  ],
  feed_held: [
    'A price feed is held',
    'It looks wrong, so nothing was changed. Review it under Price list.',
  ],
  bill_amount_differs: [
    'A bill cost other than its quote',
    'The user paid the quote. Compare the SN with the order’s cost.',
  ],
  bill_unreadable: [
    'A biller’s total could not be told',
    'Its bills are refused. If they give only RP, ask the supplier whether that holds the admin fee, and say so on the product’s page.',
  ],
  debt_written_off: [
    'A deleted account owed money',
    'It is booked as your loss.',
  ],
  supplier_balance_empty: [
    'The balance at the supplier ran out',
    'Orders are refunded or refused until it is topped up, and then resume by themselves.',
  ],
  supplier_refused: [
    'The supplier refused our credentials',
    'Check the member ID, PIN and password, and that this server’s address is allowed.',
  ],
  source_quiet: [
    'A source of payments has fallen quiet',
    'Check the phone, the listener or the bank’s connection under Payment sources, and load a statement meanwhile. If nobody has paid, nothing is wrong. This closes when the source is heard again.',
  ],
  notice_unread: [
    'A notification could not be read',
    'Its app’s wording is not known, or the phone did not send it as JSON. Check the account, and load its statement or record the payment by hand.',
  ],
  statement_cut: [
    'The bank gave only part of a day’s statement',
    'Export that day from the bank, and load it under Statements.',
  ],
  payment_refunded: [
    'The bank refunded a QRIS payment',
    'Find the deposit under Deposits. If its payment was credited, take the credit back and dismiss it.',
  ],
  payment_unreadable: [
    'A payment notice could not be read',
    'Find the payment on the statement, and record it by hand under Payments.',
  ],
};

function claimText({ verdict, sn }: Claim) {
  if (verdict === 'failed') return 'It failed';
  return sn
    ? html`It succeeded, with the SN ${identifier(sn)}`
    : 'It succeeded';
}

export function alertSection(
  visit: Visit,
  alert: Row<'alerts'> & { reference: number | null }
) {
  const { claim } = alert;
  const [heading, advice] = ADVICE[alert.kind];
  const form = (action: ActionName, button: string) =>
    actionForm(visit, { action, button, target: String(alert.id) });
  return section(
    heading,
    hint(advice),
    facts({
      'Raised': jakartaTime(alert.createdAt),
      'Order': alert.reference ? orderLink(alert.reference) : null,
      'Detail': alert.detail,
      'The later report': claim && claimText(claim),
    }),
    claim && form(ACCEPTED, 'Accept the report'),
    form(CLOSED, claim ? 'Reject the report' : 'Close alert')
  );
}

const alertIdOf = ({ form }: Visit) => parseSerial(form.target) ?? 0;

export const alertActions: Page['actions'] = {
  [ACCEPTED]: (visit) =>
    performOnSale(visit, (act) => acceptContradiction(act, alertIdOf(visit))),
  [CLOSED]: (visit) =>
    perform(visit, async (trx) => {
      const { kind, sale } = await closeAlert(
        trx,
        alertIdOf(visit),
        visit.now()
      );
      const subject = sale && String(sale.reference);
      return { userId: sale?.userId, subject, detail: { kind } };
    }),
};

export const alertsPage: Page = {
  path: '/alerts',
  async render(visit) {
    const { items, pager } = await paged(visit, queues(visit).openAlerts);
    const alerts = items.map((alert) => alertSection(visit, alert));
    return {
      title: 'Alerts',
      body: html`${alerts.length > 0 ? alerts : hint('No alert is open.')}
      ${pager}`,
    };
  },
  actions: alertActions,
};
