import { html } from '@remix-run/html-template';
import type { ListSupplier } from '../../catalogue/priceList/currentCatalogue';
import {
  changesOf,
  describeChange,
  questionsOf,
  sideEffectsOf,
  summarisePlan,
} from '../../catalogue/priceList/describePlan';
import type { Question } from '../../catalogue/priceList/describePlan';
import { placeWord, readAnswer } from '../../catalogue/priceList/listWords';
import type { Plan } from '../../catalogue/priceList/planChanges';
import { loadCategories } from '../../catalogue/priceList/storedCatalogue';
import { inSlices } from '../../sheets/inSlices';
import { StaffProblem } from '../../util/errors';
import type { Texts, Visit } from '../page';
import { perform } from '../perform';
import { fingerprint } from '../staleForms';
import { PLAN_STRINGS } from '../strings/plan';
import { countsText } from '../view/format';
import { actionForm, field } from '../view/forms';
import {
  bullets,
  hint,
  identifier,
  pageable,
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

async function pagedSection<Item>(
  visit: Visit,
  name: keyof typeof PLAN_STRINGS.en.sections,
  all: Item[],
  columns: Column<Item>[]
) {
  const words = PLAN_STRINGS[visit.language];
  if (all.length === 0) return null;
  const { items, pager } = await paged(
    visit,
    pageable(all),
    name,
    ROWS_PER_PAGE
  );
  return section(
    `${words.sections[name]} (${all.length})`,
    table(items, words.noMore, columns),
    pager
  );
}

function questionFields(
  visit: Visit,
  { word, reason, rows }: Question,
  categories: Record<string, string>
) {
  const words = PLAN_STRINGS[visit.language];
  const examples = rows
    .slice(0, EXAMPLES)
    .map(({ code, name }) => `${code} ${name}`);
  const inputs = [
    {
      name: `category:${word}`,
      label: words.categoryOf(word),
      help: `${reason}. ${words.leftOutSuchAs(rows.length, examples.join('; '))}`,
      choices: {
        '': words.notDecided,
        ...categories,
        [NOT_SOLD]: words.notForSale,
      },
    },
    {
      name: `operator:${word}`,
      label: words.operatorOf(word),
      help: words.operatorHelp,
    },
  ];
  return html`<div class="fields">
    ${inputs.map((input) => field({ ...input, isOptional: true }, visit.form))}
  </div>`;
}

async function questionSection(visit: Visit, plan: Plan, hidden: Texts) {
  const words = PLAN_STRINGS[visit.language];
  const questions = questionsOf(plan);
  if (questions.length === 0) return null;
  const { items, pager } = await paged(
    visit,
    pageable(questions),
    'words',
    QUESTIONS_PER_PAGE
  );
  const categories = await categoryChoices(visit);
  return section(
    words.toPlace(questions.length),
    hint(words.placeHint(plan.supplier.name)),
    actionForm(visit, {
      action: WORDS_PLACED,
      button: words.place,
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
    throw new StaffProblem({
      en: `Choose a category for ${halfPlaced} too.`,
      id: `Pilih juga kategori untuk ${halfPlaced}.`,
    });
  const placed = words.filter((word) => form[`category:${word}`]);
  if (placed.length === 0)
    throw new StaffProblem({
      en: 'Choose a category for at least one word.',
      id: 'Pilih kategori untuk paling sedikit satu kata.',
    });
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
  const words = PLAN_STRINGS[visit.language];
  const text: Column<string>[] = [[words.seen, (line) => line]];
  return [
    section(
      words.preview,
      html`<p>
        ${plan.supplier.name}: ${countsText(visit, summarisePlan(plan))}.
      </p>`,
      bullets(sideEffectsOf(plan)),
      decision
    ),
    await pagedSection(visit, 'warnings', plan.warnings, text),
    await questionSection(visit, plan, hidden),
    await pagedSection(visit, 'changes', changesOf(plan), [
      [words.code, (change) => identifier(change.entry.product.code)],
      [words.outcome, (change) => words.outcomes[change.outcome]],
      [words.change, describeChange],
    ]),
    await pagedSection(visit, 'left-out', plan.leftOut, [
      [words.location, (row) => row.place],
      [words.code, (row) => identifier(row.code)],
      [words.name, (row) => row.name],
      [words.why, (row) => row.reason],
    ]),
    await pagedSection(visit, 'passed-over', plan.notes, text),
  ];
}
