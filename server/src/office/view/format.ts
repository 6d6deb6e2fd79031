import { BANK_NAMES, isBankMethod } from '@topup/contract';
import type { DepositMethod, Language } from '@topup/contract';
import type { Row } from '../../db/tables';
import { depositStatus } from '../../deposits/readDeposits';
import type { Visit } from '../page';
import { ACTION_STRINGS } from '../strings/actions';
import { COUNT_STRINGS } from '../strings/counts';
import { STATUS_STRINGS } from '../strings/statuses';

export function methodName({ language }: Visit, method: DepositMethod): string {
  if (isBankMethod(method)) return BANK_NAMES[method];
  return method === 'qris' ? 'QRIS' : STATUS_STRINGS[language].storeCash;
}

export function depositStatusText(
  { language, now }: Visit,
  deposit: Row<'deposits'>
): string {
  return STATUS_STRINGS[language].deposit[depositStatus(deposit, now())];
}

export function sentence(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** For a key that was stored, and that this release may no longer know. */
export function lookUp(
  words: Partial<Record<string, string>>,
  key: string
): string {
  return (Object.hasOwn(words, key) && words[key]) || key;
}

export function actionText(action: string, language: Language): string {
  return sentence(lookUp(ACTION_STRINGS[language], action));
}

const COUNTED = new RegExp(
  `\\b(?:${Object.keys(COUNT_STRINGS.en).join('|')})\\b`,
  'g'
);

/** Translates a count such as "3 added, 1 changed", which the commands print and the audit log keeps in English. */
export function countsText({ language }: Visit, english: string): string {
  return english.replace(COUNTED, (key) =>
    lookUp(COUNT_STRINGS[language], key)
  );
}
