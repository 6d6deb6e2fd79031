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
    const categories: Record<string, string> = {
      '': 'All without their own',
      ...(await categoryChoices(visit)),
    };
    const rules = table(
      await loadRules(visit.db),
      'No mark-up is saved, so feeds add no products.',
      [
        ['Category', (rule) => categories[rule.categoryCode ?? '']],
        ['Mark-up', (rule) => markupText(rule.markup)],
      ]
    );
    const form = actionForm(visit, {
      action: SAVED,
      button: 'Save the mark-up',
      inputs: [
        { name: 'category', label: 'Category', choices: categories },
        {
          name: 'markup',
          label: 'Mark-up',
          help: '500, 2.5% or 2%+300. Empty removes the rule.',
        },
        { name: 'round', label: 'Round up to', help: 'Such as 100.' },
      ].map((input) => ({ ...input, isOptional: true })),
    });
    return {
      title: 'Mark-up rules',
      body: html`${rules}${section(
        'Set a rule',
        hint(
          'Prices that follow the mark-up move at once, and then with their costs. A price that was typed or listed stays.'
        ),
        form
      )}`,
    };
  },
  actions: { [SAVED]: save },
};
