import {
  DESTINATION_KINDS,
  destinationRule,
  MOBILE_PATTERN,
} from '@topup/contract';
import type { CategoryText, Language } from '@topup/contract';
import { digitsPattern, digitsText } from '../../catalogue/digitCounts';
import { fieldText } from '../../catalogue/priceList/fields';
import { readPattern } from '../../catalogue/priceList/readCells';
import type { Row, SnKind } from '../../db/tables';
import { StaffProblem } from '../../util/errors';
import { parseSerial } from '../../util/identifiers';
import type { Texts } from '../page';
import { readChoice, readOptionalText, readText } from '../readForm';
import { choicesOf, YES_OR_NO } from '../view/forms';
import type { Input } from '../view/forms';

type Category = Row<'categories'>;

const POSITION_MAX = 9999;

const SN_KINDS: Record<SnKind, string> = {
  plain: 'A proof of purchase',
  token: 'An electricity token',
  redeemable: 'A code that anyone could redeem',
};

const TEXT_LABELS: Record<keyof CategoryText, string> = {
  name: 'Name',
  destinationLabel: 'Destination label',
  destinationHint: 'Destination hint',
  notice: 'Notice after buying',
};

export const LENGTH_HELP =
  'Such as 12 digits, 11 to 12 digits, or 13 or 16 digits. A regular expression works too.';

function lengthText({
  destinationKind,
  destinationPattern: pattern,
}: Category): string {
  if (destinationKind === 'phone')
    return pattern === MOBILE_PATTERN ? '' : pattern;
  return digitsText(pattern) ?? pattern;
}

function textInputs(category?: Category): Input[] {
  const names = Object.keys(TEXT_LABELS) as (keyof CategoryText)[];
  return names.flatMap((name) => [
    {
      name,
      label: TEXT_LABELS[name],
      value: category?.[name],
      isOptional: name === 'destinationHint' || name === 'notice',
    },
    {
      name: `id.${name}`,
      label: `${TEXT_LABELS[name]} (Indonesian)`,
      value: category?.translations.id?.[name],
      isOptional: true,
    },
  ]);
}

export function categoryInputs(category?: Category): Input[] {
  const flag = (
    name: 'detectsOperator' | 'needsInquiry' | 'isHidden',
    label: string
  ) => ({
    name,
    label,
    choices: YES_OR_NO,
    value: fieldText(category?.[name] ?? false),
  });
  return [
    ...textInputs(category),
    {
      name: 'position',
      label: 'Position on Home',
      value: String(category?.position ?? 100),
    },
    {
      name: 'destinationKind',
      label: 'Destination kind',
      choices: choicesOf(DESTINATION_KINDS),
      value: category?.destinationKind,
    },
    {
      name: 'destinationPattern',
      label: 'Destination length',
      help: `${LENGTH_HELP} Empty takes what is usual for the kind.`,
      value: category && lengthText(category),
      isOptional: true,
    },
    flag('isHidden', 'Hidden, and not for sale'),
    flag('detectsOperator', 'The number chooses the operator'),
    flag('needsInquiry', 'Its products are billers'),
    {
      name: 'snKind',
      label: 'The SN is',
      choices: SN_KINDS,
      value: category?.snKind,
    },
  ];
}

function readDestination(form: Texts) {
  const chosen = readChoice(
    form.destinationKind,
    DESTINATION_KINDS,
    'a destination kind'
  );
  const typed = readOptionalText(form.destinationPattern, 'a pattern', 200);
  const usual = destinationRule(
    { destinationKind: 'phone', destinationPattern: MOBILE_PATTERN },
    { destinationKind: chosen, destinationPattern: null }
  );
  const destinationPattern = typed ? readPattern(typed) : usual.pattern;
  // Read as a phone number, an ID that starts with 62 or 8 would be rewritten.
  const isCounted =
    chosen === 'phone' &&
    digitsText(destinationPattern) !== null &&
    typed !== destinationPattern;
  return {
    destinationKind: isCounted ? 'digits' : chosen,
    destinationPattern,
  } as const;
}

function readTexts(
  form: Texts,
  language: Language,
  pattern: string
): CategoryText {
  const prefix = language === 'en' ? '' : `${language}.`;
  // What is not translated is shown in English.
  const typed = (name: string) => form[prefix + name]?.trim() || form[name];
  const hint = readOptionalText(typed('destinationHint'), 'a hint', 120);
  // A hint that only counts digits follows the length.
  const counted =
    (!hint || digitsPattern(hint)) && digitsText(pattern, language);
  const isTrue =
    digitsPattern(hint) === pattern && form[`${prefix}destinationHint`];
  return {
    name: readText(typed('name'), 'a name', 40),
    destinationLabel: readText(typed('destinationLabel'), 'a label', 60),
    destinationHint: isTrue ? hint : counted || hint,
    notice: readOptionalText(typed('notice'), 'a notice', 300),
  };
}

export function readCategory(form: Texts): Omit<Category, 'code'> {
  const position = parseSerial(form.position?.trim());
  if (position === null || position > POSITION_MAX) {
    throw new StaffProblem(`Give a position from 0 to ${POSITION_MAX}.`);
  }
  const snKinds = Object.keys(SN_KINDS) as SnKind[];
  const destination = readDestination(form);
  return {
    ...readTexts(form, 'en', destination.destinationPattern),
    translations: { id: readTexts(form, 'id', destination.destinationPattern) },
    position,
    ...destination,
    isHidden: form.isHidden === 'yes',
    detectsOperator: form.detectsOperator === 'yes',
    needsInquiry: form.needsInquiry === 'yes',
    snKind: readChoice(form.snKind, snKinds, 'what the SN is'),
  };
}
