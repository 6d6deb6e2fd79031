import { html } from '@remix-run/html-template';
import { NOTICE_APPS } from '../../banks/notices/apps';
import { recentNotices } from '../../payments/receiveNotice';
import { readSources } from '../../payments/sources';
import type { PaymentSource } from '../../payments/sources';
import { jakartaTime } from '../../util/time';
import type { Page, Visit } from '../page';
import { PAYMENT_STRINGS } from '../strings/payments';
import { SOURCE_STRINGS } from '../strings/sources';
import { methodName } from '../view/format';
import { badge, hint, identifier, paged, section, table } from '../view/parts';

/** What stands between backticks is to be typed as it is. */
function step(text: string) {
  const parts = text
    .split('`')
    .map((part, at) => (at % 2 ? identifier(part) : part));
  return html`<li>${parts}</li>`;
}

function state(visit: Visit, { fault, quietSince, heardAt }: PaymentSource) {
  const words = SOURCE_STRINGS[visit.language];
  if (fault) return badge(fault, 'bad');
  if (quietSince) return badge(words.quiet, 'bad');
  return heardAt
    ? badge(words.working, 'good')
    : badge(words.notHeard, 'waiting');
}

function phoneSection(visit: Visit) {
  const words = SOURCE_STRINGS[visit.language];
  const { notices } = visit.settings.deposits;
  const apps = [...NOTICE_APPS].map(([app, known]) => ({ app, ...known }));
  const limit = notices
    ? words.limit(visit.rupiah(notices.dailyLimit))
    : words.off;
  return section(
    words.setUp,
    hint(limit),
    html`<ol>
      ${Object.values(words.steps).map(step)}
    </ol>`,
    table(apps, '', [
      [words.app, (row) => row.name],
      [words.package, (row) => identifier(row.app)],
      [words.method, (row) => methodName(visit, row.method)],
      [
        words.listed,
        (row) => (notices?.apps.includes(row.app) ? words.yes : words.no),
      ],
      [
        words.credits,
        (row) =>
          row.wordings.length > 0 ? words.byItself : words.throughStaff,
      ],
    ])
  );
}

export const sourcesPage: Page = {
  path: '/payments/sources',
  async render(visit) {
    const words = SOURCE_STRINGS[visit.language];
    const { items, pager } = await paged(visit, recentNotices(visit.db));
    return {
      title: words.title,
      body: html`${[
        hint(words.hint),
        table(await readSources(visit.db), words.none, [
          [words.method, (row) => methodName(visit, row.method)],
          [
            words.source,
            (row) => PAYMENT_STRINGS[visit.language].sources[row.source],
          ],
          [words.state, (row) => state(visit, row)],
          [words.lastHeard, (row) => row.heardAt && jakartaTime(row.heardAt)],
        ]),
        phoneSection(visit),
        section(
          words.recent,
          table(items, words.noneRecent, [
            [words.received, (row) => jakartaTime(row.receivedAt)],
            [words.app, (row) => identifier(row.app)],
            [words.text, (row) => row.text],
            [words.readAs, (row) => words.outcomes[row.outcome]],
          ]),
          pager
        ),
      ]}`,
    };
  },
};
