import { html } from '@remix-run/html-template';
import { DEPOSIT_METHODS, withoutSeparators } from '@topup/contract';
import { matchingPayments } from '../../books/paymentRecord';
import { queues } from '../../books/workload';
import { dismissPayments, handKey, recordByHand } from '../../payments/byHand';
import { StaffProblem } from '../../util/errors';
import { isUuid } from '../../util/identifiers';
import { parseJakartaTime } from '../../util/time';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { readAmount, readChoice, readOptionalText } from '../readForm';
import { PAYMENT_STRINGS } from '../strings/payments';
import { methodName } from '../view/format';
import { actionForm, filterForm, tickBox, tickedIn } from '../view/forms';
import { hint, link, paged, section } from '../view/parts';
import { effectOf, paymentsTable } from './paymentParts';

const RECORDED = 'payment recorded';
const DISMISSED = 'payments dismissed';

function readNotice({ form, now }: Visit) {
  const method = readChoice(form.method, DEPOSIT_METHODS, {
    en: 'a method',
    id: 'metode',
  });
  const amount = readAmount(form.amount);
  const paidAt = parseJakartaTime(form.paidAt ?? '');
  if (!paidAt || paidAt > now()) {
    throw new StaffProblem({
      en: 'Give the time it was paid, in WIB and in the past.',
      id: 'Isi waktu bayar dalam WIB, dan yang sudah lewat.',
    });
  }
  const statementId = withoutSeparators(form.statementId ?? '').toUpperCase();
  if (!/^[!-~]{3,80}$/.test(statementId)) {
    throw new StaffProblem({
      en: 'Give the statement’s id: 3 to 80 characters.',
      id: 'Isi id mutasi: 3 sampai 80 karakter.',
    });
  }
  return {
    key: handKey(method, statementId),
    method,
    amount,
    paidAt,
    reference:
      readOptionalText(
        form.reference,
        { en: 'a reference', id: 'referensi' },
        60
      ) || null,
    payer:
      readOptionalText(form.payer, { en: 'a payer', id: 'pengirim' }, 100) ||
      null,
  };
}

async function recordPayment(visit: Visit) {
  const notice = readNotice(visit);
  let paymentId = '';
  await perform(visit, async (trx) => {
    const mayHaveTwin = visit.form.lookAlike === 'record';
    const { id, userId, amount, status } = await recordByHand(
      trx,
      notice,
      { mayHaveTwin },
      visit.now()
    );
    paymentId = id;
    return { userId, subject: id, detail: { amount, status }, moved: amount };
  });
  return `/payments/${paymentId}`;
}

function recordForm(visit: Visit) {
  const words = PAYMENT_STRINGS[visit.language];
  const methods = DEPOSIT_METHODS.map((it) => [it, methodName(visit, it)]);
  return actionForm(visit, {
    action: RECORDED,
    button: words.record,
    inputs: [
      {
        name: 'method',
        label: words.method,
        choices: { '': words.choose, ...Object.fromEntries(methods) },
      },
      { name: 'amount', label: words.amountReceived },
      { name: 'paidAt', label: words.paidAt, type: 'datetime-local' },
      {
        name: 'statementId',
        label: words.statementId,
        help: words.statementIdHelp,
      },
      {
        name: 'reference',
        label: words.depositReference,
        help: words.depositReferenceHelp,
        isOptional: true,
      },
      { name: 'payer', label: words.payer, isOptional: true },
      {
        name: 'lookAlike',
        label: words.ifLikeRecorded,
        choices: words.lookAlike,
      },
    ],
  });
}

function listed(visit: Visit) {
  const { status = '', q = '' } = visit.query;
  if (!status && !q.trim()) return queues(visit).unmatchedPayments;
  const wanted =
    status === 'credited' || status === 'dismissed' ? status : 'unmatched';
  return matchingPayments(
    visit.db,
    status === 'any' ? undefined : wanted,
    q.trim()
  );
}

async function listSection(visit: Visit) {
  const words = PAYMENT_STRINGS[visit.language];
  const { items, pager } = await paged(visit, listed(visit));
  const { unmatched, ...dealtWith } = words.statuses;
  const filter = filterForm(visit, words.find, [
    { name: 'q', label: words.search, type: 'search' },
    {
      name: 'status',
      label: words.status,
      choices: { '': unmatched, ...dealtWith, 'any': words.any },
    },
  ]);
  if (visit.query.status || items.length === 0) {
    const isQueue = !visit.query.status && !visit.query.q;
    const whenEmpty = isQueue ? words.noneWaiting : words.noMatch;
    return [filter, paymentsTable(visit, items, whenEmpty), pager];
  }
  const dismissForm = actionForm(visit, {
    action: DISMISSED,
    button: words.dismissTicked,
    above: [
      paymentsTable(visit, items, '', [
        words.tick,
        (row) => tickBox(visit, row.id),
      ]),
      pager,
    ],
  });
  return [filter, dismissForm];
}

function dismissTicked(visit: Visit) {
  const ids = tickedIn(visit.form).filter(isUuid);
  if (ids.length === 0)
    throw new StaffProblem({
      en: 'Tick at least one payment.',
      id: 'Centang paling sedikit satu pembayaran.',
    });
  return perform(visit, async (trx) =>
    (await dismissPayments(trx, ids)).map(effectOf)
  );
}

export const paymentsPage: Page = {
  path: '/payments',
  isOpenToSupport: true,
  render: async (visit) => {
    const words = PAYMENT_STRINGS[visit.language];
    return {
      title: words.title,
      body: html`${[
        visit.isOwner
          ? hint(link('/payments/sources', words.sourcesLink))
          : null,
        await listSection(visit),
        section(words.byHand, hint(words.byHandHint), recordForm(visit)),
      ]}`,
    };
  },
  supportActions: { [RECORDED]: recordPayment, [DISMISSED]: dismissTicked },
};
