import { html } from '@remix-run/html-template';
import { parseRupiah } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import { membersWithSpending, setDailyLimit } from '../../staff/dailyLimit';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { readAmount } from '../readForm';
import { STAFF_STRINGS } from '../strings/staff';
import { actionForm, choicesOf } from '../view/forms';
import { badge, hint, section, table } from '../view/parts';

const LIMIT_SET = 'daily limit set';

function readLimit(typed = ''): Rupiah {
  return parseRupiah(typed) === 0 ? 0 : readAmount(typed);
}

function setLimit(visit: Visit) {
  const { member = '', limit } = visit.form;
  const dailyLimit = readLimit(limit);
  return perform(visit, async (trx) => {
    await setDailyLimit(trx, member, dailyLimit);
    return { subject: member, detail: { dailyLimit } };
  });
}

function limitSection(visit: Visit, usernames: string[]) {
  const words = STAFF_STRINGS[visit.language];
  if (usernames.length === 0) return null;
  return section(
    words.setLimit,
    hint(words.limitHint),
    actionForm(visit, {
      action: LIMIT_SET,
      button: words.save,
      inputs: [
        { name: 'member', label: words.member, choices: choicesOf(usernames) },
        {
          name: 'limit',
          label: words.dailyLimit,
          help: words.limitHelp,
          inputMode: 'numeric',
        },
      ],
    })
  );
}

export const staffPage: Page = {
  path: '/staff',
  async render(visit) {
    const words = STAFF_STRINGS[visit.language];
    const members = await membersWithSpending(visit.db, visit.now()).execute();
    const limited = members.filter(({ role }) => role === 'support');
    return {
      title: words.title,
      body: html`${[
        hint(words.hint),
        table(members, '', [
          [words.name, (row) => row.username],
          [words.role, (row) => words.roles[row.role]],
          [
            words.status,
            (row) =>
              row.disabledAt
                ? badge(words.disabled, 'bad')
                : badge(words.active, 'good'),
          ],
          [words.factor, (row) => (row.hasFactor ? words.yes : words.no)],
          [
            words.dailyLimit,
            (row) =>
              row.role === 'owner'
                ? words.noLimit
                : visit.rupiah(row.dailyLimit),
            'figure',
          ],
          [words.movedToday, (row) => visit.rupiah(row.movedToday), 'figure'],
        ]),
        limitSection(
          visit,
          limited.map(({ username }) => username)
        ),
      ]}`,
    };
  },
  actions: { [LIMIT_SET]: setLimit },
};
