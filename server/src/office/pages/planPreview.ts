import { html } from '@remix-run/html-template';
import {
  changesOf,
  describeChange,
  questionsOf,
  sideEffectsOf,
  summarisePlan,
} from '../../catalogue/priceList/describePlan';
import type { Question } from '../../catalogue/priceList/describePlan';
import type { ListSupplier } from '../../catalogue/priceList/currentCatalogue';
import { placeWord, readAnswer } from '../../catalogue/priceList/listWords';
import type { Plan } from '../../catalogue/priceList/planChanges';
import { loadCategories } from '../../catalogue/priceList/storedCatalogue';
import { inSlices } from '../../sheets/inSlices';
import { StaffProblem } from '../../util/errors';
import type { Texts, Visit } from '../page';
import { perform } from '../perform';
import { fingerprint } from '../staleForms';
import { sentence } from '../view/format';
import { actionForm, field } from '../view/forms';
import {
  bullets,
  hint,
  identifier,
  paged,
  section,
  table,
} from '../view/parts';
import type { Column, Content } from '../view/parts';
import { categoryChoices } from './products';

export const WORDS_PLACED = 'words placed';

const ROWS_PER_PAGE = 200;
const QUESTIONS_PER_PAGE = 30;
const EXAMPLES = 2;
const NOT_SOLD = '-';

/** Stands for all that applying the plan would do. */
export async function gistOf(plan: Plan): Promise<string[]> {
  const gist = sideEffectsOf(plan);
  await inSlices(changesOf(plan), (change) => {
    gist.push(`${change.entry.product.code} ${describeChange(change)}`);
  });
  return gist;
}

export const seenOf = async (plan: Plan) => fingerprint(await gistOf(plan));

function pageOf<Item>(
  visit: Visit,
  all: Item[],
  parameter: string,
  size = ROWS_PER_PAGE
) {
  const limit = (count: number) => ({
    offset: (from: number) => ({
      execute: async () => all.slice(from, from + count),
    }),
  });
  return paged(visit, { limit }, parameter, size);
}

async function pagedSection<Item>(
  visit: Visit,
  heading: string,
  all: Item[],
  columns: Column<Item>[]
) {
  if (all.length === 0) return null;
  const { items, pager } = await pageOf(
    visit,
    all,
    heading.toLowerCase().replace(' ', '-')
  );
  return section(
    `${heading} (${all.length})`,
    table(items, 'There are no more.', columns),
    pager
  );
}

function questionFields(
  visit: Visit,
  { word, reason, rows }: Question,
  categories: Record<string, string>
) {
  const examples = rows
    .slice(0, EXAMPLES)
    .map(({ code, name }) => `${code} ${name}`);
  const inputs = [
    {
      name: `category:${word}`,
      label: `Category of ${word}`,
      help: `${reason}. ${rows.length} left out, such as ${examples.join('; ')}.`,
      choices: { '': 'Not decided', ...categories, [NOT_SOLD]: 'Not for sale' },
    },
    {
      name: `operator:${word}`,
      label: `Operator of ${word}`,
      help: 'If its rows do not tell it.',
    },
  ];
  return html`<div class="fields">
    ${inputs.map((input) => field({ ...input, isOptional: true }, visit.form))}
  </div>`;
}

async function questionSection(visit: Visit, plan: Plan, hidden: Texts) {
  const questions = questionsOf(plan);
  if (questions.length === 0) return null;
  const { items, pager } = await pageOf(
    visit,
    questions,
    'words',
    QUESTIONS_PER_PAGE
  );
  const categories = await categoryChoices(visit);
  return section(
    `Words to place (${questions.length})`,
    hint(
      `Each is remembered for the lists and feeds of ${plan.supplier.name}. A word such as SA* stands for codes such as SA10.`
    ),
    actionForm(visit, {
      action: WORDS_PLACED,
      button: 'Place the words',
      hidden,
      above: items.map((question) =>
        questionFields(visit, question, categories)
      ),
    }),
    pager
  );
}

export function placeWords(
  visit: Visit,
  supplier: ListSupplier
): Promise<void> {
  const { form } = visit;
  const words = Object.keys(form).flatMap(
    (name) => /^category:(.+)/.exec(name)?.[1] ?? []
  );
  const halfPlaced = words.find(
    (word) => !form[`category:${word}`] && form[`operator:${word}`]?.trim()
  );
  if (halfPlaced)
    throw new StaffProblem(`Choose a category for ${halfPlaced} too.`);
  const placed = words.filter((word) => form[`category:${word}`]);
  if (placed.length === 0)
    throw new StaffProblem('Choose a category for at least one word.');
  return perform(visit, async (trx) => {
    const categories = await loadCategories(trx);
    const effects = [];
    for (const word of placed) {
      const category = form[`category:${word}`];
      const answer = readAnswer(
        categories,
        category === NOT_SOLD
          ? {}
          : { category, operator: form[`operator:${word}`] }
      );
      await placeWord(trx, supplier, word, answer);
      effects.push({
        subject: word,
        detail: {
          supplier: supplier.name,
          category: answer.categoryCode ?? 'not sold',
        },
      });
    }
    return effects;
  });
}

/** All that a list or feed would do, a page at a time. `decision` holds the forms that settle it. */
export async function planPreview(
  visit: Visit,
  plan: Plan,
  hidden: Texts,
  decision: Content
): Promise<Content> {
  const text: Column<string>[] = [['What was seen', (line) => line]];
  return [
    section(
      'Preview',
      html`<p>${plan.supplier.name}: ${summarisePlan(plan)}.</p>`,
      bullets(sideEffectsOf(plan)),
      decision
    ),
    await pagedSection(visit, 'Warnings', plan.warnings, text),
    await questionSection(visit, plan, hidden),
    await pagedSection(visit, 'Changes', changesOf(plan), [
      ['Code', (change) => identifier(change.entry.product.code)],
      ['Outcome', (change) => sentence(change.outcome)],
      ['Change', describeChange],
    ]),
    await pagedSection(visit, 'Left out', plan.leftOut, [
      ['Where', (row) => row.place],
      ['Code', (row) => identifier(row.code)],
      ['Name', (row) => row.name],
      ['Why', (row) => row.reason],
    ]),
    await pagedSection(visit, 'Passed over', plan.notes, text),
  ];
}
