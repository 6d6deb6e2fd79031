import { formatRupiah } from '@topup/contract';
import type { Instant, Language, Rupiah } from '@topup/contract';
import type { ApiError } from '../services/api/ApiError';
import { errorStrings } from '../strings/errors';
import {
  formatDate,
  formatDateTime,
  formatShortDateTime,
} from '../utils/dates';
import { useLanguage } from './useLanguage';

function formatsIn(language: Language) {
  return {
    language,
    rupiah: (amount: Rupiah) => formatRupiah(amount, language),
    decimal: (figure: number) =>
      String(figure).replace('.', language === 'id' ? ',' : '.'),
    date: (at: Instant | Date) => formatDate(at, language),
    dateTime: (at: Instant | Date) => formatDateTime(at, language),
    shortDateTime: (at: Instant | Date) => formatShortDateTime(at, language),
    error({ code, details }: Pick<ApiError, 'code' | 'details'>): string {
      const message = errorStrings[language][code];
      return typeof message === 'string' ? message : message(details);
    },
  };
}

const FORMATS = { en: formatsIn('en'), id: formatsIn('id') };

export type Format = ReturnType<typeof formatsIn>;

export function useFormat(): Format {
  return FORMATS[useLanguage()];
}
