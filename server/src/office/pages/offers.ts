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
import { OFFER_STRINGS } from '../strings/offers';
import { actionForm, filterForm, tickBox, tickedIn } from '../view/forms';
import { badge, identifier, link, paged, table } from '../view/parts';

const CHANGED = 'offers changed';

export function offerKey({ supplierId, productCode }: DescribedOffer): string {
  return `${productCode} ${supplierId}`;
}

/** Each ticked key's parts: an offer's, and any that follow them. */
export function tickedOffers({ form }: Visit) {
  const ticked = tickedIn(form).map((key) => {
    const [productCode = '', supplierId, ...rest] = key.split(' ');
    return { productCode, supplierId: parseSerial(supplierId) ?? 0, rest };
  });
  if (ticked.length === 0)
    throw new StaffProblem({
      en: 'Tick at least one offer.',
      id: 'Centang paling sedikit satu penawaran.',
    });
  return ticked;
}

function offerBadge(visit: Visit, offer: DescribedOffer) {
  const words = OFFER_STRINGS[visit.language];
  if (offer.isPaused) return badge(words.paused, 'bad');
  if (offer.isSupplierPaused || offer.supplierPosition === null)
    return badge(words.supplierNotInUse, 'waiting');
  if (offer.cost > offer.basePrice) return badge(words.abovePrice, 'bad');
  return offer.inStock
    ? badge(words.inStock, 'good')
    : badge(words.outOfStock, 'waiting');
}

function changeOffers(visit: Visit) {
  const ticked = tickedOffers(visit);
  const change = readChoice(
    visit.form.change,
    Object.keys(OFFER_STRINGS.en.changes),
    { en: 'what to do', id: 'tindakannya' }
  );
  const to =
    change === 'link'
      ? readText(
          visit.form.to,
          {
            en: 'the code of the product to link to',
            id: 'kode produk tujuan tautan',
          },
          40
        )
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
    const words = OFFER_STRINGS[visit.language];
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
    const list = table(items, words.noMatch, [
      [words.tick, (row) => tickBox(visit, offerKey(row))],
      [
        words.product,
        (row) => link(`/products/${row.productCode}`, row.productCode),
      ],
      [words.name, (row) => row.name],
      [words.supplier, (row) => row.supplier],
      [words.itsCode, (row) => identifier(row.supplierCode)],
      [words.cost, (row) => visit.rupiah(row.cost), 'figure'],
      [words.price, (row) => visit.rupiah(row.basePrice), 'figure'],
      [
        words.closed,
        ({ closedHours: hours }) => hours && `${hours.from}-${hours.until}`,
      ],
      [words.state, (row) => offerBadge(visit, row)],
    ]);
    const form = actionForm(visit, {
      action: CHANGED,
      button: words.change,
      above: [list, pager],
      inputs: [
        { name: 'change', label: words.withTicked, choices: words.changes },
        {
          name: 'to',
          label: words.linkTo,
          help: words.linkToHelp,
          isOptional: true,
        },
      ],
    });
    return {
      title: words.title,
      body: html`${filterForm(visit, words.find, [
          { name: 'q', label: words.search, type: 'search' },
          {
            name: 'supplier',
            label: words.supplier,
            choices: { '': words.all, ...Object.fromEntries(suppliers) },
          },
          {
            name: 'show',
            label: words.show,
            choices: { '': words.all, 'paused': words.paused },
          },
        ])}
        <p>${link('/offers/suggestions', words.suggestions)}</p>
        ${items.length > 0 ? form : list}`,
    };
  },
  actions: { [CHANGED]: changeOffers },
};
