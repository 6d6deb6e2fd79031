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
import type { ActionName, Page, Visit } from '../page';
import { performOnSale } from '../perform';
import { readChoice, readOptionalText, readText } from '../readForm';
import { sentence } from '../view/format';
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

export const reasonText = (reason: string) =>
  sentence(reason.replaceAll('_', ' '));

const SN: Input = { name: 'sn', label: 'SN' };
const OPTIONAL_SN: Input = { ...SN, isOptional: true };
const CAUSE: Input = {
  name: 'cause',
  label: 'Cause shown to the user',
  value: 'rejected',
  choices: Object.fromEntries(FAIL_REASONS.map((it) => [it, reasonText(it)])),
};

/** What staff may do to this sale as it stands. */
export function orderForms(visit: Visit, sale: Row<'sales'>) {
  const hidden = { seen: correctionMark(sale) };
  const form = (action: ActionName, button: string, input: Input) =>
    actionForm(visit, { action, button, inputs: [input], hidden });
  if (sale.status === 'refunded') {
    return section(
      'It was delivered after all',
      hint(
        'The user is charged again, and owes what their balance can’t cover.'
      ),
      form(SUCCEEDED_LATE, 'Charge as successful', OPTIONAL_SN)
    );
  }
  if (sale.status === 'success') {
    const snSection = sale.sn
      ? section('The SN is wrong', form(SN_REPLACED, 'Replace the SN', SN))
      : section('No SN yet', form(SN_ADDED, 'Add the SN', SN));
    return [
      sale.destination ? snSection : null,
      section(
        'It was not delivered after all',
        hint(
          'The user gets the price back, and can pay the bill or use the serial again.'
        ),
        form(REVERSED, 'Reverse and refund', CAUSE)
      ),
    ];
  }
  if (!isFlagged(sale, visit.now())) return null;
  return [
    section(
      'The supplier delivered it',
      form(SUCCEEDED, 'Settle as successful', OPTIONAL_SN)
    ),
    section(
      'The supplier did not deliver it',
      hint('Refund only when the supplier has confirmed the failure.'),
      form(FAILED, 'Refund', CAUSE)
    ),
  ];
}

export function readOptionalSn(typed: string | undefined) {
  return readOptionalText(typed, 'an SN', SN_MAX_LENGTH) || undefined;
}

const causeIn = ({ form }: Visit) =>
  readChoice(form.cause, FAIL_REASONS, 'a cause');
const seenIn = ({ form }: Visit) => form.seen ?? '';

function saveSn(visit: Visit) {
  const sn = readText(visit.form.sn, 'an SN', SN_MAX_LENGTH);
  return performOnSale(visit, (act) => setSn(act, sn, seenIn(visit)));
}

export const orderActions: Page['actions'] = {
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
