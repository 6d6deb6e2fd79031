import { StaffProblem } from '../util/errors';
import type { Phrase } from '../util/errors';
import { hashToken } from '../util/secrets';
import type { Visit } from './page';

/** Goes into a form as `seen`. */
export function fingerprint(shown: unknown): string {
  return hashToken(JSON.stringify(shown ?? null));
}

/** Saving a stale form would quietly undo what somebody else has changed. */
export function requireUnchanged({ form }: Visit, now: unknown, what: Phrase) {
  if (form.seen === fingerprint(now)) return;
  throw new StaffProblem({
    en: `The ${what.en} changed after you opened this page, so nothing was saved. Open it again to see what it holds now.`,
    id: `Data ${what.id} berubah setelah Anda membuka halaman ini, jadi tidak ada yang disimpan. Buka lagi untuk melihat isinya sekarang.`,
  });
}
