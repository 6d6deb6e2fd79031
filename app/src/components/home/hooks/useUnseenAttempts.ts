import { dismissAttempt, useAttempts } from '../../../stores/attempts';

export function useUnseenAttempts() {
  const attempts = useAttempts((state) => state.attempts);
  return { attempts, dismiss: dismissAttempt };
}
