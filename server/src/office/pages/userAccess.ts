import { parseMobile, toE164 } from '@topup/contract';
import { setFrozen } from '../../accounts/freeze';
import { moveAccount } from '../../accounts/moveAccount';
import type { Row } from '../../db/tables';
import { StaffProblem } from '../../util/errors';
import type { Actions, Visit } from '../page';
import { perform } from '../perform';
import { requireUuid } from '../readForm';
import { USER_STRINGS } from '../strings/users';
import { actionForm } from '../view/forms';
import { hint, section } from '../view/parts';

const FROZEN = 'account frozen';
const UNFROZEN = 'account unfrozen';
const MOVED = 'account moved to a new number';

export function freezeSection(visit: Visit, { frozenAt }: Row<'users'>) {
  const words = USER_STRINGS[visit.language];
  const text = frozenAt ? words.unfreeze : words.freeze;
  const action = frozenAt ? UNFROZEN : FROZEN;
  return section(
    text.heading,
    hint(text.hint),
    actionForm(visit, { action, button: text.button })
  );
}

function freeze(visit: Visit, frozenAt: Date | null) {
  const userId = requireUuid(visit.id);
  return perform(visit, async (trx) => {
    await setFrozen(trx, userId, frozenAt);
    return { userId };
  });
}

export const freezeActions: Actions = {
  [FROZEN]: (visit) => freeze(visit, visit.now()),
  [UNFROZEN]: (visit) => freeze(visit, null),
};

export function moveSection(visit: Visit) {
  const words = USER_STRINGS[visit.language];
  if (!visit.may(MOVED)) return null;
  return section(
    words.move,
    hint(words.moveHint),
    actionForm(visit, {
      action: MOVED,
      button: words.moveButton,
      inputs: [
        { name: 'phone', label: words.newPhone, type: 'tel' },
        { name: 'phoneAgain', label: words.newPhoneAgain, type: 'tel' },
      ],
    })
  );
}

function readNewPhone({ form }: Visit): string {
  const phone = parseMobile(form.phone ?? '');
  if (!phone) {
    throw new StaffProblem({
      en: 'Give an Indonesian mobile number, such as 0812 3456 7890.',
      id: 'Isi nomor HP Indonesia, misalnya 0812 3456 7890.',
    });
  }
  // One wrong digit is somebody else's number.
  if (phone !== parseMobile(form.phoneAgain ?? '')) {
    throw new StaffProblem({
      en: 'The two numbers differ.',
      id: 'Kedua nomor itu berbeda.',
    });
  }
  return toE164(phone);
}

export const moveActions: Actions = {
  [MOVED](visit) {
    const userId = requireUuid(visit.id);
    const phone = readNewPhone(visit);
    return perform(visit, async (trx) => {
      await moveAccount(trx, userId, phone);
      // The audit log outlives erasure, so it holds neither number.
      return { userId };
    });
  },
};
