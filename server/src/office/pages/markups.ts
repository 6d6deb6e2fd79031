import { html } from '@remix-run/html-template';
import { requireCategory } from '../../catalogue/priceList/listWords';
import { markupText, parseMarkup } from '../../catalogue/priceList/markup';
import { saveRule } from '../../catalogue/priceList/markupRules';
import {
  loadCategories,
  loadRules,
} from '../../catalogue/priceList/storedCatalogue';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { PRICE_LIST_STRINGS } from '../strings/priceList';
import { actionForm } from '../view/forms';
import { hint, section, table } from '../view/parts';
import { categoryChoices } from './products';

const SAVED = 'mark-up saved';

function save(visit: Visit) {
  const { category, markup: rule, round } = visit.form;
  const markup = parseMarkup(rule, round);
  return perform(visit, async (trx) => {
    const code = category
      ? requireCategory(await loadCategories(trx), category).code
      : null;
    const repriced = await saveRule(trx, code, markup);
    return {
      subject: code ?? 'all',
      detail: { markup: markup ? markupText(markup) : 'removed', repriced },
    };
  });
}

export const markupsPage: Page = {
  path: '/price-list/mark-ups',
  async render(visit) {
    const words = PRICE_LIST_STRINGS[visit.language];
    const categories: Record<string, string> = {
      '': words.rules.allOthers,
      ...(await categoryChoices(visit)),
    };
    const rules = table(await loadRules(visit.db), words.rules.none, [
      [words.category, (rule) => categories[rule.categoryCode ?? '']],
      [words.markup, (rule) => markupText(rule.markup)],
    ]);
    const form = actionForm(visit, {
      action: SAVED,
      button: words.rules.save,
      inputs: [
        { name: 'category', label: words.category, choices: categories },
        {
          name: 'markup',
          label: words.markup,
          help: words.rules.markupHelp,
        },
        { name: 'round', label: words.round, help: words.rules.roundHelp },
      ].map((input) => ({ ...input, isOptional: true })),
    });
    return {
      title: words.rules.title,
      body: html`${rules}${section(
        words.rules.set,
        hint(words.rules.hint),
        form
      )}`,
    };
  },
  actions: { [SAVED]: save },
};
