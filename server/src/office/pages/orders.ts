import { html } from '@remix-run/html-template';
import { tidyLine } from '@topup/contract';
import { contradictedSales } from '../../books/saleRecords';
import { findSales } from '../../books/search';
import { queues } from '../../books/workload';
import type { Claim, Row } from '../../db/tables';
import { settleFlagged } from '../../fulfilment/byHand';
import { isFlagged } from '../../fulfilment/flags';
import { StaffProblem } from '../../util/errors';
import { jakartaTime } from '../../util/time';
import type { Page, Visit } from '../page';
import { actOn, effectOn, perform } from '../perform';
import { readChoice } from '../readForm';
import { ORDER_STRINGS } from '../strings/orders';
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

export function orderBadge(visit: Visit, sale: Sale) {
  const words = ORDER_STRINGS[visit.language];
  if (sale.status === 'refunded') return badge(words.refunded, 'bad');
  const isLate = isFlagged(sale, visit.now());
  if (sale.status === 'pending') {
    return badge(isLate ? words.flagged : words.pending, 'waiting');
  }
  return isLate
    ? badge(words.codeMissing, 'waiting')
    : badge(words.success, 'good');
}

function saleColumns(visit: Visit): Column<Sale>[] {
  const words = ORDER_STRINGS[visit.language];
  return [
    [words.reference, (sale) => orderLink(sale.reference)],
    [words.placed, (sale) => jakartaTime(sale.createdAt)],
    [words.product, (sale) => sale.productName],
    [words.destination, (sale) => identifier(sale.destination)],
  ];
}

export function ordersTable(visit: Visit, sales: Sale[], empty: string) {
  const words = ORDER_STRINGS[visit.language];
  return table(sales, empty, [
    ...saleColumns(visit),
    [words.price, (sale) => visit.rupiah(sale.price), 'figure'],
    [words.status, (sale) => orderBadge(visit, sale)],
  ]);
}

async function found(visit: Visit) {
  const words = ORDER_STRINGS[visit.language];
  const typed = tidyLine(visit.query.reference ?? '');
  if (!typed) return null;
  const { items, pager } = await paged(
    visit,
    findSales(visit.db, typed),
    'found'
  );
  return [ordersTable(visit, items, words.noMatch), pager];
}

function snBox({ form, language }: Visit, { reference }: Sale) {
  const name = `sn:${reference}`;
  return html`<input
    name="${name}"
    value="${form[name]}"
    aria-label="${ORDER_STRINGS[language].snOf(reference)}"
    autocomplete="off"
  />`;
}

async function flaggedSection(visit: Visit) {
  const words = ORDER_STRINGS[visit.language];
  const { flaggedOrders } = queues(visit);
  const { items, pager } = await paged(
    visit,
    flaggedOrders,
    'page',
    FLAGGED_PER_PAGE
  );
  const pending = items.filter(({ status }) => status === 'pending');
  const list = table(items, words.noneFlagged, [
    [
      words.tick,
      (sale) =>
        pending.includes(sale) ? tickBox(visit, String(sale.reference)) : null,
    ],
    ...saleColumns(visit),
    ['refID', (sale) => identifier(String(sale.attemptReference))],
    [
      'SN',
      (sale) =>
        pending.includes(sale) ? snBox(visit, sale) : orderBadge(visit, sale),
    ],
  ]);
  const form = actionForm(visit, {
    action: SETTLED,
    button: words.settle,
    above: [list, pager],
    hidden: { shown: pending.map(({ reference }) => reference).join(' ') },
    inputs: [
      {
        name: 'which',
        label: words.title,
        choices: words.which,
      },
      {
        name: 'verdict',
        label: words.supplierSays,
        choices: { '': words.choose, ...words.verdicts },
      },
    ],
  });
  return section(
    words.flagged,
    hint(words.flaggedHint),
    pending.length > 0 ? form : [list, pager]
  );
}

/** All or none: if the supplier has settled one meanwhile, staff look again. */
function settleMany(visit: Visit) {
  const { form } = visit;
  const verdict = readChoice(form.verdict, ['success', 'failed'], {
    en: 'what the supplier says',
    id: 'jawaban supplier',
  });
  const ticked = tickedIn(form);
  const chosen = (form.shown ?? '')
    .split(' ', FLAGGED_PER_PAGE)
    .filter(
      (number) => ticked.includes(number) === (form.which !== 'unticked')
    );
  if (chosen.length === 0)
    throw new StaffProblem({
      en: 'Choose at least one order.',
      id: 'Pilih paling sedikit satu pesanan.',
    });
  return perform(visit, async (trx) => {
    const effects = [];
    for (const number of chosen) {
      const sn = readOptionalSn(form[`sn:${number}`]);
      if (sn && verdict === 'failed') {
        throw new StaffProblem({
          en: `Order ${number} has an SN typed in, so it is not one to refund.`,
          id: `Pesanan ${number} sudah diisi SN, jadi bukan untuk dikembalikan dananya.`,
        });
      }
      const claim: Claim = { verdict, sn, reason: 'unavailable' };
      const sale = await settleFlagged(actOn(visit, trx, number), claim);
      effects.push(await effectOn(trx, sale));
    }
    return effects;
  });
}

export const ordersPage: Page = {
  path: '/orders',
  isOpenToSupport: true,
  bodyLimitBytes: 256 * 1024,
  async render(visit) {
    const words = ORDER_STRINGS[visit.language];
    const contradicted = await paged(
      visit,
      contradictedSales(visit.db),
      'contradicted'
    );
    return {
      title: words.title,
      body: html`${[
        filterForm(visit, words.find, [
          {
            name: 'reference',
            label: words.search,
            type: 'search',
          },
        ]),
        await found(visit),
        await flaggedSection(visit),
        section(
          words.contradicted,
          hint(words.contradictedHint),
          ordersTable(visit, contradicted.items, words.noneContradicted),
          contradicted.pager
        ),
      ]}`,
    };
  },
  supportActions: { [SETTLED]: settleMany },
};
