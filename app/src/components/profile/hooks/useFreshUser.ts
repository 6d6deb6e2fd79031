import type { User } from '@topup/contract';
import { useResource } from '../../../hooks/useResource';
import type { ResourceView } from '../../../hooks/useResource';
import { useUser } from '../../../hooks/useUser';
import { refreshUser } from '../../../stores/account';

/** The cached user at once, asked for again whenever the screen gains focus. */
export function useFreshUser(): ResourceView<User> {
  const { error, refresh } = useResource({ key: 'user', load: refreshUser });
  return { data: useUser() ?? undefined, error, refresh };
}
