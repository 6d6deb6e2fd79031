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
import type { Texts, Visit } from '../page';
import { readChoice, readOptionalText, readText } from '../readForm';
import { CATEGORY_STRINGS } from '../strings/categories';
import { STATUS_STRINGS } from '../strings/statuses';
import { yesOrNo } from '../view/forms';
import type { Input } from '../view/forms';

type Category = Row<'categories'>;

const POSITION_MAX = 9999;

function lengthText(
  { language }: Visit,
  { destinationKind, destinationPattern: pattern }: Category
): string {
  if (destinationKind === 'phone')
    return pattern === MOBILE_PATTERN ? '' : pattern;
  return digitsText(pattern, language) ?? pattern;
}

function textInputs(visit: Visit, category?: Category): Input[] {
  const words = CATEGORY_STRINGS[visit.language];
  const names = Object.keys(words.texts) as (keyof CategoryText)[];
  return names.flatMap((name) => [
    {
      name,
      label: words.english(words.texts[name]),
      value: category?.[name],
      isOptional: name === 'destinationHint' || name === 'notice',
    },
    {
      name: `id.${name}`,
      label: words.indonesian(words.texts[name]),
      value: category?.translations.id?.[name],
      isOptional: true,
    },
  ]);
}

export function categoryInputs(visit: Visit, category?: Category): Input[] {
  const words = CATEGORY_STRINGS[visit.language];
  const flag = (
    name: 'detectsOperator' | 'needsInquiry' | 'isHidden',
    label: string
  ) => ({
    name,
    label,
    choices: yesOrNo(visit),
    value: fieldText(category?.[name] ?? false),
  });
  return [
    ...textInputs(visit, category),
    {
      name: 'position',
      label: words.position,
      value: String(category?.position ?? 100),
    },
    {
      name: 'destinationKind',
      label: words.destinationKind,
      choices: STATUS_STRINGS[visit.language].destinationKind,
      value: category?.destinationKind,
    },
    {
      name: 'destinationPattern',
      label: words.destinationLength,
      help: `${words.lengthHelp} ${words.usualLength}`,
      value: category && lengthText(visit, category),
      isOptional: true,
    },
    flag('isHidden', words.isHidden),
    flag('detectsOperator', words.detectsOperator),
    flag('needsInquiry', words.needsInquiry),
    {
      name: 'snKind',
      label: words.snIs,
      choices: words.snKinds,
      value: category?.snKind,
    },
  ];
}

function readDestination(form: Texts) {
  const chosen = readChoice(form.destinationKind, DESTINATION_KINDS, {
    en: 'a destination kind',
    id: 'jenis tujuan',
  });
  const typed = readOptionalText(
    form.destinationPattern,
    { en: 'a pattern', id: 'pola' },
    200
  );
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
  const hint = readOptionalText(
    typed('destinationHint'),
    { en: 'a hint', id: 'petunjuk' },
    120
  );
  // A hint that only counts digits follows the length.
  const counted =
    (!hint || digitsPattern(hint)) && digitsText(pattern, language);
  const isTrue =
    digitsPattern(hint) === pattern && form[`${prefix}destinationHint`];
  return {
    name: readText(typed('name'), { en: 'a name', id: 'nama' }, 40),
    destinationLabel: readText(
      typed('destinationLabel'),
      { en: 'a label', id: 'label' },
      60
    ),
    destinationHint: isTrue ? hint : counted || hint,
    notice: readOptionalText(
      typed('notice'),
      { en: 'a notice', id: 'pesan' },
      300
    ),
  };
}

export function readCategory(form: Texts): Omit<Category, 'code'> {
  const position = parseSerial(form.position?.trim());
  if (position === null || position > POSITION_MAX) {
    throw new StaffProblem({
      en: `Give a position from 0 to ${POSITION_MAX}.`,
      id: `Isi urutan dari 0 sampai ${POSITION_MAX}.`,
    });
  }
  const snKinds = Object.keys(CATEGORY_STRINGS.en.snKinds) as SnKind[];
  const destination = readDestination(form);
  return {
    ...readTexts(form, 'en', destination.destinationPattern),
    translations: { id: readTexts(form, 'id', destination.destinationPattern) },
    position,
    ...destination,
    isHidden: form.isHidden === 'yes',
    detectsOperator: form.detectsOperator === 'yes',
    needsInquiry: form.needsInquiry === 'yes',
    snKind: readChoice(form.snKind, snKinds, {
      en: 'what the SN is',
      id: 'jenis SN',
    }),
  };
}
