import { html } from '@remix-run/html-template';
import { linkOffer } from '../../catalogue/manageOffers';
import { reprice } from '../../catalogue/priceList/markupRules';
import { suggestLinks } from '../../catalogue/suggestLinks';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { OFFER_STRINGS } from '../strings/offers';
import { actionForm, tickBox } from '../view/forms';
import { hint, pageable, paged, table } from '../view/parts';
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
    const words = OFFER_STRINGS[visit.language];
    const all = await suggestLinks(visit.db);
    const { items, pager } = await paged(visit, pageable(all));
    const list = table(items, words.noSuggestions, [
      [
        words.tick,
        ({ offer, beside }) =>
          tickBox(visit, `${offerKey(offer)} ${beside.productCode}`),
      ],
      [
        words.thisOffer,
        ({ offer }) =>
          words.offerAt(offer.name, offer.supplierCode, offer.supplier),
      ],
      [words.cost, ({ offer }) => visit.rupiah(offer.cost), 'figure'],
      [
        words.couldJoin,
        ({ beside }) =>
          words.offerAt(beside.name, beside.productCode, beside.supplier),
      ],
      [words.costThere, ({ beside }) => visit.rupiah(beside.cost), 'figure'],
      [words.price, ({ beside }) => visit.rupiah(beside.basePrice), 'figure'],
    ]);
    const form = actionForm(visit, {
      action: LINKED,
      button: words.linkTicked,
      above: [list, pager],
    });
    return {
      title: words.suggestions,
      body: html`${[
        hint(words.suggestionsHint),
        items.length > 0 ? form : list,
      ]}`,
    };
  },
  actions: { [LINKED]: linkTicked },
};
