import { useResource } from '../../../hooks/useResource';
import { refreshUser } from '../../../stores/account';

/** Asks for the balance and the PIN lock each time the screen comes into view. */
export function useFreshUser(): void {
  useResource({ key: 'user', load: refreshUser });
}
