import { create } from 'zustand';
import { revokeSession } from '../services/api/account';
import { toApiError } from '../services/api/toApiError';
import { reportError } from '../services/crashReports';
import { savedSignOuts } from '../services/keychain';

/** Sessions that the user has left, and whose end the server has yet to confirm. */
export const useSignOuts = create(() => ({ tokens: [] as string[] }));

async function changeTokens(change: (tokens: string[]) => string[]) {
  const tokens = change(useSignOuts.getState().tokens);
  useSignOuts.setState({ tokens });
  const saving =
    tokens.length > 0
      ? savedSignOuts.write(JSON.stringify(tokens))
      : savedSignOuts.remove();
  await saving.catch(reportError);
}

export function queueSignOut(token: string): Promise<void> {
  return changeTokens((tokens) => [...tokens, token]);
}

export async function sendSignOuts(): Promise<void> {
  for (const token of useSignOuts.getState().tokens) {
    const failure = await revokeSession(token).then(() => null, toApiError);
    if (failure && failure.code !== 'session_invalid') return;
    await changeTokens((tokens) => tokens.filter((other) => other !== token));
  }
}

export async function restoreSignOuts(): Promise<void> {
  const saved = await savedSignOuts.read().catch(reportError);
  useSignOuts.setState({ tokens: saved ? JSON.parse(saved) : [] });
}
