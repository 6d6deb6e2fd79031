import { html } from '@remix-run/html-template';
import { withoutSeparators } from '@topup/contract';
import { contradictedSales, salesKnownAs } from '../../books/saleRecords';
import { queues } from '../../books/workload';
import type { Claim, Row } from '../../db/tables';
import { settleFlagged } from '../../fulfilment/byHand';
import { isFlagged } from '../../fulfilment/flags';
import { StaffProblem } from '../../util/errors';
import { parseSerial } from '../../util/identifiers';
import { jakartaTime } from '../../util/time';
import type { Page, Visit } from '../page';
import { actOn, effectOn, perform } from '../perform';
import { readChoice } from '../readForm';
import { rupiah } from '../view/format';
import { actionForm, filterForm, tickBox, tickedIn } from '../view/forms';
import {
  badge,
  hint,
  identifier,
  orderLink,
  paged,
  section,
  table,
} from '../view/parts';
import type { Column } from '../view/parts';
import { readOptionalSn } from './orderActions';

type Sale = Row<'sales'>;

const SETTLED = 'flagged orders settled';
const FLAGGED_PER_PAGE = 200;

export function orderBadge(sale: Sale, now: Date) {
  if (sale.status === 'refunded') return badge('Failed, refunded', 'bad');
  if (sale.status === 'pending') {
    return badge(isFlagged(sale, now) ? 'Flagged' : 'Pending', 'waiting');
  }
  return isFlagged(sale, now)
    ? badge('Success, code missing', 'waiting')
    : badge('Success', 'good');
}

const SALE_COLUMNS: Column<Sale>[] = [
  ['Reference', (sale) => orderLink(sale.reference)],
  ['Placed', (sale) => jakartaTime(sale.createdAt)],
  ['Product', (sale) => sale.productName],
  ['Destination', (sale) => identifier(sale.destination)],
];

export function ordersTable({ now }: Visit, sales: Sale[], empty: string) {
  return table(sales, empty, [
    ...SALE_COLUMNS,
    ['Price', (sale) => rupiah(sale.price), 'figure'],
    ['Status', (sale) => orderBadge(sale, now())],
  ]);
}

async function found(visit: Visit) {
  if (!visit.query.reference) return null;
  const typed = withoutSeparators(visit.query.reference).replace(/^R?#/i, '');
  const sales = await salesKnownAs(visit.db, parseSerial(typed) ?? 0).execute();
  return ordersTable(visit, sales, 'No order has that reference.');
}

function snBox({ form }: Visit, { reference }: Sale) {
  const name = `sn:${reference}`;
  return html`<input
    name="${name}"
    value="${form[name]}"
    aria-label="SN of ${reference}"
    autocomplete="off"
  />`;
}

async function flaggedSection(visit: Visit) {
  const { flaggedOrders } = queues(visit);
  const { items, pager } = await paged(
    visit,
    flaggedOrders,
    'page',
    FLAGGED_PER_PAGE
  );
  const pending = items.filter(({ status }) => status === 'pending');
  const list = table(items, 'No order is flagged.', [
    [
      'Tick',
      (sale) =>
        pending.includes(sale) ? tickBox(visit, String(sale.reference)) : null,
    ],
    ...SALE_COLUMNS,
    ['refID', (sale) => identifier(String(sale.attemptReference))],
    [
      'SN',
      (sale) =>
        pending.includes(sale)
          ? snBox(visit, sale)
          : orderBadge(sale, visit.now()),
    ],
  ]);
  const form = actionForm(visit, {
    action: SETTLED,
    button: 'Settle them',
    above: [list, pager],
    hidden: { shown: pending.map(({ reference }) => reference).join(' ') },
    inputs: [
      {
        name: 'which',
        label: 'Orders',
        choices: {
          ticked: 'Those ticked',
          unticked: 'All pending on this page, except those ticked',
        },
      },
      {
        name: 'verdict',
        label: 'The supplier says',
        choices: {
          '': 'Choose',
          'success': 'Delivered: settle as successful',
          'failed': 'Not delivered: refund',
        },
      },
    ],
  });
  return section(
    'Flagged',
    hint(
      'Pending for over 30 minutes, or still without a token or voucher code. Ask the supplier about each refID, then settle.'
    ),
    pending.length > 0 ? form : [list, pager]
  );
}

/** All or none: if the supplier has settled one meanwhile, staff look again. */
function settleMany(visit: Visit) {
  const { form } = visit;
  const verdict = readChoice(
    form.verdict,
    ['success', 'failed'],
    'what the supplier says'
  );
  const ticked = tickedIn(form);
  const chosen = (form.shown ?? '')
    .split(' ', FLAGGED_PER_PAGE)
    .filter(
      (number) => ticked.includes(number) === (form.which !== 'unticked')
    );
  if (chosen.length === 0) throw new StaffProblem('Choose at least one order.');
  return perform(visit, async (trx) => {
    const effects = [];
    for (const number of chosen) {
      const sn = readOptionalSn(form[`sn:${number}`]);
      if (sn && verdict === 'failed') {
        throw new StaffProblem(
          `Order ${number} has an SN typed in, so it is not one to refund.`
        );
      }
      const claim: Claim = { verdict, sn, reason: 'unavailable' };
      effects.push(
        effectOn(await settleFlagged(actOn(visit, trx, number), claim))
      );
    }
    return effects;
  });
}

export const ordersPage: Page = {
  path: '/orders',
  bodyLimitBytes: 256 * 1024,
  async render(visit) {
    const contradicted = await paged(
      visit,
      contradictedSales(visit.db),
      'contradicted'
    );
    return {
      title: 'Orders',
      body: html`${[
        filterForm(visit, 'Find', [
          {
            name: 'reference',
            label: 'Order reference or refID',
            type: 'search',
          },
        ]),
        await found(visit),
        await flaggedSection(visit),
        section(
          'Contradicted',
          hint('Settled, and then the supplier reported otherwise.'),
          ordersTable(visit, contradicted.items, 'No order is contradicted.'),
          contradicted.pager
        ),
      ]}`,
    };
  },
  actions: { [SETTLED]: settleMany },
};
