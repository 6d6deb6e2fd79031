import type { Verdict } from '../port';
import {
  ABOUT_ANOTHER_REQUEST,
  DOUBTFUL_PHRASES,
  FAILURE_WORDS,
  FOLLOWS_A_SUCCESS,
  IDLE_PHRASES,
  LABELLED_STATUS,
  LEADS_A_STATUS,
  MAYBE_ANOTHER_REQUEST,
  NO_SUCCESS,
  PENDING_PHRASES,
  SUCCESS_WORDS,
} from './words';

const GREETING = /\b(?:yth|kepada|halo|hai|dear)\b\.?[^,.:]*/gi;

const everywhere = ({ source }: RegExp) => new RegExp(source, 'gi');
const IDLE = everywhere(IDLE_PHRASES);
const SUCCESSES = everywhere(SUCCESS_WORDS);
const FAILURES = everywhere(FAILURE_WORDS);

/** Each is taken out in turn, so that its words are not read again alone. */
const PHRASES: [Verdict | 'no_success', RegExp][] = [
  ['pending', everywhere(PENDING_PHRASES)],
  ['unknown', everywhere(DOUBTFUL_PHRASES)],
  ['no_success', everywhere(NO_SUCCESS)],
];

/** `vouched` names the verdicts that count even after an unknown word. */
export function verdictsIn(clause: string, vouched: Verdict[]): Verdict[] {
  const found = new Set<Verdict | 'no_success'>();
  let rest = clause.replace(GREETING, '').replace(IDLE, '');
  for (const [sign, phrases] of PHRASES) {
    const without = rest.replace(phrases, '.');
    if (without !== rest) found.add(sign);
    rest = without;
  }
  const stands = (verdict: Verdict, at: number) =>
    vouched.includes(verdict) || LEADS_A_STATUS.test(rest.slice(0, at));
  for (const { index } of rest.matchAll(FAILURES)) {
    if (stands('failed', index)) found.add('failed');
  }
  for (const { index, 0: word } of rest.matchAll(SUCCESSES)) {
    const isWhole = FOLLOWS_A_SUCCESS.test(rest.slice(index + word.length));
    if (isWhole && stands('success', index)) found.add('success');
  }
  if (found.delete('no_success') && !found.has('failed')) found.add('unknown');
  return [...found] as Verdict[];
}

/**
 * What the words say of the order. Its status usually follows the destination,
 * and what comes before that can be a shop's or a product's name.
 */
export function statedVerdicts(
  clause: string,
  subjectEnd: number,
  hasSn: boolean
): Verdict[] {
  const [before, after] = [
    clause.slice(0, subjectEnd),
    clause.slice(subjectEnd),
  ];
  const isBare = !LABELLED_STATUS.test(after) && !hasSn;
  if (isBare && ABOUT_ANOTHER_REQUEST.test(before)) return ['unknown'];
  const vouched: Verdict[] = hasSn ? ['success'] : [];
  const following = verdictsIn(
    after,
    before ? [...vouched, 'failed'] : vouched
  );
  const mayBeOther = isBare && MAYBE_ANOTHER_REQUEST.test(before);
  if (mayBeOther && following.includes('success')) return ['unknown'];
  const leading = verdictsIn(before, vouched);
  const doubts = leading.filter((verdict) => verdict === 'unknown' && !hasSn);
  return following.length > 0 ? [...following, ...doubts] : leading;
}

/** Final only when every sign agrees. */
export function agreedVerdict(signs: Verdict[]): Verdict {
  const [first = 'unknown'] = signs;
  if (signs.every((sign) => sign === first)) return first;
  return signs.includes('pending') ? 'pending' : 'unknown';
}
