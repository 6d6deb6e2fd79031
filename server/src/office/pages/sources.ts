import { html } from '@remix-run/html-template';
import { NOTICE_APPS } from '../../banks/notices/apps';
import type { NoticeOutcome } from '../../db/tables';
import { recentNotices } from '../../payments/receiveNotice';
import { readSources } from '../../payments/sources';
import type { PaymentSource } from '../../payments/sources';
import { jakartaTime } from '../../util/time';
import type { Page, Visit } from '../page';
import { methodName, rupiah } from '../view/format';
import { badge, hint, identifier, paged, section, table } from '../view/parts';
import { SOURCE_NAMES } from './paymentParts';

const OUTCOMES: Record<NoticeOutcome, string> = {
  payment: 'A payment',
  no_payment: 'Not a payment',
  unread: 'Wording not known: check the account',
  not_listed: 'Not in NOTICE_APPS',
};

const TEMPLATE =
  '{"app":"PACKAGE NAME","title":"TITLE","text":"TEXT","at":"TIME"}';

function state({ fault, quietSince, heardAt }: PaymentSource) {
  if (fault) return badge(fault, 'bad');
  if (quietSince) return badge('Quiet', 'bad');
  return heardAt ? badge('Working', 'good') : badge('Not yet heard', 'waiting');
}

function phoneSection({ settings }: Visit) {
  const { notices } = settings.deposits;
  const apps = [...NOTICE_APPS].map(([app, known]) => ({ app, ...known }));
  const limit = notices
    ? `Alone, notifications credit one user at most ${rupiah(notices.dailyLimit)} a day.`
    : 'Notifications are off. Set NOTICE_HOOK_SECRET and NOTICE_APPS to turn them on.';
  return section(
    'Set up a phone to forward notifications',
    hint(limit),
    html`<ol>
      <li>
        Sign a spare Android phone in to your bank’s or QRIS merchant’s app, and
        turn on its notifications for money coming in.
      </li>
      <li>
        Install an automation app that can post a notification over HTTPS and
        checks certificates. Give it notification access, and exempt both apps
        from battery saving.
      </li>
      <li>
        Have it react to the apps listed below, and to nothing else. Never
        forward SMS: anyone can forge a sender.
      </li>
      <li>
        Have it POST to <code>/hooks/notices</code> at this server’s address,
        with the header <code>Authorization: Bearer</code> and your
        <code>NOTICE_HOOK_SECRET</code>.
      </li>
      <li>
        Make the body <code>${TEMPLATE}</code>, with the automation app’s own
        placeholders in place of the capitals.
      </li>
      <li>
        Deposit a small amount, and look for its notification at the foot of
        this page.
      </li>
      <li>
        Keep the phone charged and online, and load a statement each day:
        notifications do get lost.
      </li>
    </ol>`,
    table(apps, '', [
      ['App', (row) => row.name],
      ['Package', (row) => identifier(row.app)],
      ['Method', (row) => methodName(row.method)],
      ['Listed', (row) => (notices?.apps.includes(row.app) ? 'Yes' : 'No')],
      [
        'Credits',
        (row) => (row.wordings.length > 0 ? 'By itself' : 'Through staff'),
      ],
    ])
  );
}

export const sourcesPage: Page = {
  path: '/payments/sources',
  async render(visit) {
    const { items, pager } = await paged(visit, recentNotices(visit.db));
    return {
      title: 'Payment sources',
      body: html`${[
        hint(
          'Where a method has no working source, the app tells users that staff will credit their deposit.'
        ),
        table(
          await readSources(visit.db),
          'No source is set up, so every deposit waits for staff.',
          [
            ['Method', (row) => methodName(row.method)],
            ['Source', (row) => SOURCE_NAMES[row.source]],
            ['State', state],
            ['Last heard', (row) => row.heardAt && jakartaTime(row.heardAt)],
          ]
        ),
        phoneSection(visit),
        section(
          'The last week’s notifications',
          table(items, 'None has come.', [
            ['Received', (row) => jakartaTime(row.receivedAt)],
            ['App', (row) => identifier(row.app)],
            ['Text', (row) => row.text],
            ['Read as', (row) => OUTCOMES[row.outcome]],
          ]),
          pager
        ),
      ]}`,
    };
  },
};
