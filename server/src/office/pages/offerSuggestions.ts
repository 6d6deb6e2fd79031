import { html } from '@remix-run/html-template';
import { linkOffer } from '../../catalogue/manageOffers';
import { reprice } from '../../catalogue/priceList/markupRules';
import { suggestLinks } from '../../catalogue/suggestLinks';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { rupiah } from '../view/format';
import { actionForm, tickBox } from '../view/forms';
import { hint, paged, table } from '../view/parts';
import { offerKey, tickedOffers } from './offers';

const LINKED = 'offers linked';

function linkTicked(visit: Visit) {
  const links = tickedOffers(visit).map(({ rest: [to = ''], ...offer }) => ({
    ...offer,
    to,
  }));
  return perform(visit, async (trx) => {
    for (const { supplierId, productCode, to } of links)
      await linkOffer(trx, supplierId, productCode, to);
    await reprice(trx);
    return links.map(({ productCode, ...detail }) => ({
      subject: productCode,
      detail,
    }));
  });
}

export const offerSuggestionsPage: Page = {
  path: '/offers/suggestions',
  async render(visit) {
    const all = await suggestLinks(visit.db);
    const { items, pager } = await paged(visit, {
      limit: (count) => ({
        offset: (start) => ({
          execute: async () => all.slice(start, start + count),
        }),
      }),
    });
    const list = table(items, 'No two suppliers’ products look alike.', [
      [
        'Tick',
        ({ offer, beside }) =>
          tickBox(visit, `${offerKey(offer)} ${beside.productCode}`),
      ],
      [
        'This offer',
        ({ offer }) =>
          `${offer.name} (${offer.supplierCode} at ${offer.supplier})`,
      ],
      ['Cost', ({ offer }) => rupiah(offer.cost), 'figure'],
      [
        'Could join',
        ({ beside }) =>
          `${beside.name} (${beside.productCode} at ${beside.supplier})`,
      ],
      ['Cost there', ({ beside }) => rupiah(beside.cost), 'figure'],
      ['Price', ({ beside }) => rupiah(beside.basePrice), 'figure'],
    ]);
    const form = actionForm(visit, {
      action: LINKED,
      button: 'Link the ticked offers',
      above: [list, pager],
    });
    return {
      title: 'Suggested links',
      body: html`${[
        hint(
          'Their category, operator and figures agree. Tick only those that give the customer the same thing: a buyer of the product may then get either.'
        ),
        items.length > 0 ? form : list,
      ]}`,
    };
  },
  actions: { [LINKED]: linkTicked },
};
