import { FAIL_REASONS } from '@topup/contract';
import type { Row } from '../../db/tables';
import {
  acceptLateSuccess,
  correctionMark,
  reverseSuccess,
  setSn,
  settleFlagged,
} from '../../fulfilment/byHand';
import { isFlagged } from '../../fulfilment/flags';
import type { ActionName, Actions, Visit } from '../page';
import { performOnSale } from '../perform';
import { readChoice, readOptionalText, readText } from '../readForm';
import { ORDER_RECORD_STRINGS } from '../strings/order';
import { STATUS_STRINGS } from '../strings/statuses';
import { actionForm } from '../view/forms';
import type { Input } from '../view/forms';
import { hint, section } from '../view/parts';

const SUCCEEDED = 'order settled as successful';
const FAILED = 'order refunded';
const SN_ADDED = 'SN added';
const SN_REPLACED = 'SN replaced';
const REVERSED = 'success reversed';
const SUCCEEDED_LATE = 'late success accepted';

const SN_MAX_LENGTH = 300;

const AN_SN = { en: 'an SN', id: 'SN' };
const SN: Input = { name: 'sn', label: 'SN' };
const OPTIONAL_SN: Input = { ...SN, isOptional: true };

/** What staff may do to this sale as it stands. */
export function orderForms(visit: Visit, sale: Row<'sales'>) {
  const words = ORDER_RECORD_STRINGS[visit.language];
  const cause: Input = {
    name: 'cause',
    label: words.causeShown,
    value: 'rejected',
    choices: STATUS_STRINGS[visit.language].failReason,
  };
  const hidden = { seen: correctionMark(sale) };
  const form = (action: ActionName, button: string, input: Input) =>
    actionForm(visit, { action, button, inputs: [input], hidden });
  if (sale.status === 'refunded') {
    return section(
      words.deliveredAfterAll,
      hint(words.chargeHint),
      form(SUCCEEDED_LATE, words.charge, OPTIONAL_SN)
    );
  }
  if (sale.status === 'success') {
    const snSection = sale.sn
      ? section(words.snIsWrong, form(SN_REPLACED, words.replaceSn, SN))
      : section(words.noSn, form(SN_ADDED, words.addSn, SN));
    return [
      sale.destination ? snSection : null,
      section(
        words.notDeliveredAfterAll,
        hint(words.reverseHint),
        form(REVERSED, words.reverse, cause)
      ),
    ];
  }
  if (!isFlagged(sale, visit.now())) return null;
  return [
    section(words.delivered, form(SUCCEEDED, words.settle, OPTIONAL_SN)),
    section(
      words.notDelivered,
      hint(words.refundHint),
      form(FAILED, words.refund, cause)
    ),
  ];
}

export function readOptionalSn(typed: string | undefined) {
  return readOptionalText(typed, AN_SN, SN_MAX_LENGTH) || undefined;
}

const causeIn = ({ form }: Visit) =>
  readChoice(form.cause, FAIL_REASONS, { en: 'a cause', id: 'penyebab' });
const seenIn = ({ form }: Visit) => form.seen ?? '';

function saveSn(visit: Visit) {
  const sn = readText(visit.form.sn, AN_SN, SN_MAX_LENGTH);
  return performOnSale(visit, (act) => setSn(act, sn, seenIn(visit)));
}

export const orderActions: Actions = {
  [SUCCEEDED]: (visit) =>
    performOnSale(visit, (act) =>
      settleFlagged(act, {
        verdict: 'success',
        sn: readOptionalSn(visit.form.sn),
      })
    ),
  [FAILED]: (visit) =>
    performOnSale(visit, (act) =>
      settleFlagged(act, { verdict: 'failed', reason: causeIn(visit) })
    ),
  [SN_ADDED]: saveSn,
  [SN_REPLACED]: saveSn,
  [REVERSED]: (visit) =>
    performOnSale(visit, (act) =>
      reverseSuccess(act, causeIn(visit), seenIn(visit))
    ),
  [SUCCEEDED_LATE]: (visit) =>
    performOnSale(visit, (act) =>
      acceptLateSuccess(act, readOptionalSn(visit.form.sn), seenIn(visit))
    ),
};
