import { DESTINATION_KINDS, MOBILE_PATTERN } from '@topup/contract';
import type { CategoryText } from '@topup/contract';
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
  const flag = (name: 'detectsOperator' | 'needsInquiry', label: string) => ({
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
      label: 'Destination pattern',
      value: category?.destinationPattern ?? MOBILE_PATTERN,
    },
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

function readTexts(form: Texts, prefix: string): CategoryText {
  // What is not translated is shown in English.
  const typed = (name: string) => form[prefix + name]?.trim() || form[name];
  return {
    name: readText(typed('name'), 'a name', 40),
    destinationLabel: readText(typed('destinationLabel'), 'a label', 60),
    destinationHint: readOptionalText(typed('destinationHint'), 'a hint', 120),
    notice: readOptionalText(typed('notice'), 'a notice', 300),
  };
}

export function readCategory(form: Texts): Omit<Category, 'code'> {
  const position = parseSerial(form.position?.trim());
  if (position === null || position > POSITION_MAX) {
    throw new StaffProblem(`Give a position from 0 to ${POSITION_MAX}.`);
  }
  const snKinds = Object.keys(SN_KINDS) as SnKind[];
  return {
    ...readTexts(form, ''),
    translations: { id: readTexts(form, 'id.') },
    position,
    destinationKind: readChoice(
      form.destinationKind,
      DESTINATION_KINDS,
      'a destination kind'
    ),
    destinationPattern: readPattern(
      readText(form.destinationPattern, 'a pattern', 200)
    ),
    detectsOperator: form.detectsOperator === 'yes',
    needsInquiry: form.needsInquiry === 'yes',
    snKind: readChoice(form.snKind, snKinds, 'what the SN is'),
  };
}
