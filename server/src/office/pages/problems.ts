import { html } from '@remix-run/html-template';
import { PROBLEM_MAX_LENGTH } from '@topup/contract';
import { queues } from '../../books/workload';
import { answerProblem } from '../../counter/problems';
import { parseSerial } from '../../util/identifiers';
import { jakartaTime } from '../../util/time';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { readText } from '../readForm';
import { PROBLEM_STRINGS } from '../strings/problems';
import { actionForm } from '../view/forms';
import {
  facts,
  hint,
  identifier,
  orderLink,
  paged,
  section,
} from '../view/parts';

const ANSWERED = 'problem answered';

function answer(visit: Visit) {
  const { form } = visit;
  const text = readText(
    form.answer,
    { en: 'an answer', id: 'jawaban' },
    PROBLEM_MAX_LENGTH
  );
  const seen = {
    reference: parseSerial(form.target) ?? 0,
    reports: parseSerial(form.reports),
  };
  return perform(visit, async (trx) => {
    const { userId, reference } = await answerProblem(
      trx,
      seen,
      text,
      visit.now()
    );
    return { userId, subject: String(reference) };
  });
}

export const problemsPage: Page = {
  path: '/problems',
  isOpenToSupport: true,
  async render(visit) {
    const words = PROBLEM_STRINGS[visit.language];
    const { items, pager } = await paged(visit, queues(visit).problems);
    const sales = items.map(
      ({ reference, productName, destination, problems }) =>
        section(
          productName,
          facts({
            [words.order]: orderLink(reference),
            [words.destination]: identifier(destination),
          }),
          problems?.map(
            (report) =>
              html`<p>
                  <small>${jakartaTime(new Date(report.reportedAt))}</small
                  ><br />${report.text}
                </p>
                ${report.answer ? hint(`${words.answer}: ${report.answer}`) : null}`
          ),
          actionForm(visit, {
            action: ANSWERED,
            button: words.send,
            target: String(reference),
            hidden: { reports: String(problems?.length) },
            inputs: [{ name: 'answer', label: words.answer }],
          })
        )
    );
    return {
      title: words.title,
      body: html`${[hint(words.hint), sales.length > 0 ? sales : hint(words.none), pager]}`,
    };
  },
  supportActions: { [ANSWERED]: answer },
};
