import type { CallPackage } from '@topup/contract';

const FIGURE = '(?<![\\d.,])(\\d{1,3}(?:[.,]\\d{3})|\\d{1,6})(?: ?- ?\\d+)?';
const MINUTES = new RegExp(
  `${FIGURE} ?(?:menit|mnt|minutes?|mins?)\\b(\\D*)`,
  'g'
);
const SMS = new RegExp(
  `${FIGURE} ?sms\\b|\\bsms ${FIGURE}(?![\\d.,]| ?(?:rb|ribu|k|hari|hr|menit|mnt|sms)\\b)`,
  'g'
);
const VALIDITY = /(?<![\d.,])(\d{1,3}) ?(hari|hr|h|days?|d|minggu|bulan|bln)\b/;
const DAYS: Partial<Record<string, number>> = { minggu: 7, bulan: 30, bln: 30 };
const ALL_NETWORKS =
  /\b(?:all|semua|lain|lainnya|any ?net|off ?net|allnet|allop\w*)\b/;
const SAME_NETWORK =
  /\b(?:sesama|on ?net|tsel|telkomsel|isat|indosat|xl|axis|tri|smartfren)\b/;
// "SMS 5.000" is the package's face value.
const SMS_WITHOUT_UNIT_MAX = 2000;

const figure = (text = '') => Number(text.replace(/\D/g, ''));

function allowances(text: string): Omit<CallPackage, 'validityDays'> | null {
  const found = { sameNetworkMinutes: 0, allNetworkMinutes: 0, smsCount: 0 };
  for (const part of text.split(/\+|;|,(?!\d{3})|\bdan\b/)) {
    let from = 0;
    for (const { 0: whole, 1: count, 2: after = '', index } of part.matchAll(
      MINUTES
    )) {
      const isLabelled = ALL_NETWORKS.test(after) || SAME_NETWORK.test(after);
      const label = isLabelled ? after : part.slice(from, index);
      // Minutes that are not said to reach every network are not promised to.
      const isAll = ALL_NETWORKS.test(label) && !/\bsesama\b/.test(label);
      found[isAll ? 'allNetworkMinutes' : 'sameNetworkMinutes'] +=
        figure(count);
      from = index + whole.length;
    }
    for (const [, before, after] of part.matchAll(SMS)) {
      if (
        before ||
        (figure(after) <= SMS_WITHOUT_UNIT_MAX && /^\d+$/.test(after ?? ''))
      ) {
        found.smsCount += figure(before ?? after);
      }
    }
  }
  return Object.values(found).some(Boolean) ? found : null;
}

/** What a package's name, or else its description, says that it holds. A range counts as its least. */
export function readCallPackage(
  name: string,
  description = ''
): CallPackage | null {
  const texts = [name.toLowerCase(), description.toLowerCase()];
  const held = texts.map(allowances).find(Boolean);
  if (!held) return null;
  const [, count, unit = ''] =
    texts.map((text) => VALIDITY.exec(text)).find(Boolean) ?? [];
  return { ...held, validityDays: figure(count) * (DAYS[unit] ?? 1) };
}
