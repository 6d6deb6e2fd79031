import { html } from '@remix-run/html-template';
import { tidyLine } from '@topup/contract';
import { readSupplierStates } from '../../books/supplierState';
import {
  linkOffer,
  matchingOffers,
  pauseOffers,
} from '../../catalogue/manageOffers';
import type { DescribedOffer } from '../../catalogue/manageOffers';
import { reprice } from '../../catalogue/priceList/markupRules';
import { StaffProblem } from '../../util/errors';
import { parseSerial } from '../../util/identifiers';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { readChoice, readText } from '../readForm';
import { rupiah } from '../view/format';
import { actionForm, filterForm, tickBox, tickedIn } from '../view/forms';
import { badge, identifier, link, paged, table } from '../view/parts';

const CHANGED = 'offers changed';

const CHANGES = {
  pause: 'Pause them',
  resume: 'Resume them',
  link: 'Link them to another product',
};

export function offerKey({ supplierId, productCode }: DescribedOffer): string {
  return `${productCode} ${supplierId}`;
}

/** Each ticked key's parts: an offer's, and any that follow them. */
export function tickedOffers({ form }: Visit) {
  const ticked = tickedIn(form).map((key) => {
    const [productCode = '', supplierId, ...rest] = key.split(' ');
    return { productCode, supplierId: parseSerial(supplierId) ?? 0, rest };
  });
  if (ticked.length === 0) throw new StaffProblem('Tick at least one offer.');
  return ticked;
}

function offerBadge(offer: DescribedOffer) {
  if (offer.isPaused) return badge('Paused', 'bad');
  if (offer.isSupplierPaused || offer.supplierPosition === null)
    return badge('Supplier not in use', 'waiting');
  if (offer.cost > offer.basePrice) return badge('Above the price', 'bad');
  return offer.inStock
    ? badge('In stock', 'good')
    : badge('Out of stock', 'waiting');
}

function changeOffers(visit: Visit) {
  const ticked = tickedOffers(visit);
  const change = readChoice(
    visit.form.change,
    Object.keys(CHANGES),
    'what to do'
  );
  const to =
    change === 'link'
      ? readText(visit.form.to, 'the code of the product to link to', 40)
      : null;
  return perform(visit, async (trx) => {
    for (const { supplierId, productCode } of ticked) {
      await (to
        ? linkOffer(trx, supplierId, productCode, to)
        : pauseOffers(trx, supplierId, [productCode], change === 'pause'));
    }
    await reprice(trx);
    return ticked.map(({ supplierId, productCode }) => ({
      subject: productCode,
      detail: { supplierId, change, to },
    }));
  });
}

export const offersPage: Page = {
  path: '/offers',
  async render(visit) {
    const { q = '', supplier, show } = visit.query;
    const suppliers = (await readSupplierStates(visit.db)).map(
      ({ id, name }) => [id, name]
    );
    const filter = {
      text: tidyLine(q),
      supplierId: parseSerial(supplier),
      isPaused: show === 'paused',
    };
    const { items, pager } = await paged(
      visit,
      matchingOffers(visit.db, filter)
    );
    const list = table(items, 'No offer matches.', [
      ['Tick', (row) => tickBox(visit, offerKey(row))],
      [
        'Product',
        (row) => link(`/products/${row.productCode}`, row.productCode),
      ],
      ['Name', (row) => row.name],
      ['Supplier', (row) => row.supplier],
      ['Its code', (row) => identifier(row.supplierCode)],
      ['Cost', (row) => rupiah(row.cost), 'figure'],
      ['Price', (row) => rupiah(row.basePrice), 'figure'],
      [
        'Closed',
        ({ closedHours: hours }) => hours && `${hours.from}-${hours.until}`,
      ],
      ['State', offerBadge],
    ]);
    const form = actionForm(visit, {
      action: CHANGED,
      button: 'Change the offers',
      above: [list, pager],
      inputs: [
        { name: 'change', label: 'With the ticked offers', choices: CHANGES },
        {
          name: 'to',
          label: 'Product to link to',
          help: 'Its code.',
          isOptional: true,
        },
      ],
    });
    return {
      title: 'Offers',
      body: html`${filterForm(visit, 'Find', [
          { name: 'q', label: 'Code or name', type: 'search' },
          {
            name: 'supplier',
            label: 'Supplier',
            choices: { '': 'All', ...Object.fromEntries(suppliers) },
          },
          {
            name: 'show',
            label: 'Show',
            choices: { '': 'All', 'paused': 'Paused' },
          },
        ])}
        <p>${link('/offers/suggestions', 'Suggested links')}</p>
        ${items.length > 0 ? form : list}`,
    };
  },
  actions: { [CHANGED]: changeOffers },
};
