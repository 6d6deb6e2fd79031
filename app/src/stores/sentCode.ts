import {
  SECOND_MS,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_RESEND_SECONDS,
} from '@topup/contract';
import type { Instant } from '@topup/contract';
import { sendSignInCode } from '../services/api/account';
import { reportError } from '../services/crashReports';
import { serverNowMs } from '../services/serverClock';
import { userStorage } from '../services/storage';
import { createUserStore } from './userStore';

interface SentCode {
  phone: string;
  canResendAt: Instant;
  /** By the phone's clock, the only one known at start-up. */
  sentAtMs: number;
}

const STORAGE_KEY = 'sentCode';

/** Stored, since Android may close the app while the user reads the SMS. */
export const useSentCode = createUserStore<{ sent: SentCode | null }>({
  sent: null,
});

const isLive = ({ sentAtMs }: SentCode) =>
  Math.abs(Date.now() - sentAtMs) < SIGN_IN_CODE_LIFETIME_MS;

/** The number whose code can still be typed. */
export function phoneAwaitingCode(): string | undefined {
  const { sent } = useSentCode.getState();
  return sent && isLive(sent) ? sent.phone : undefined;
}

/** Within the wait between codes, the one already sent to that number stands. */
export async function sendCode(phone: string): Promise<void> {
  const last = useSentCode.getState().sent;
  if (last?.phone === phone && serverNowMs() < Date.parse(last.canResendAt)) {
    return;
  }
  await sendSignInCode(phone);
  const canResendAt = new Date(
    serverNowMs() + SIGN_IN_RESEND_SECONDS * SECOND_MS
  ).toISOString();
  const sent = { phone, canResendAt, sentAtMs: Date.now() };
  useSentCode.setState({ sent });
  userStorage.keep(STORAGE_KEY, sent);
}

export function forgetSentCode(): void {
  useSentCode.setState({ sent: null });
  userStorage.wipe(STORAGE_KEY).catch(reportError);
}

export async function restoreSentCode(): Promise<void> {
  const sent = await userStorage.read<SentCode>(STORAGE_KEY);
  if (!sent) return;
  if (isLive(sent)) useSentCode.setState({ sent });
  else forgetSentCode();
}
