import { enterStage, signOut, useSession } from '../stores/session';

/** How far signing in has come, and the ways on from there. */
export function useSessionStage() {
  return { ...useSession(), enterStage, signOut };
}
