import { useServerTime } from '../../../hooks/useServerTime';
import { dayStartMs } from '../../../utils/dates';

/** By the server's clock, in the phone's zone. */
export function useToday(): Date {
  return new Date(useServerTime(dayStartMs));
}
