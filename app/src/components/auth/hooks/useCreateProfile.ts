import type { ProfileRequest } from '@topup/contract';
import { useAction } from '../../../hooks/useAction';
import { createProfile } from '../../../services/api/account';
import { rememberUser } from '../../../stores/account';
import { enterStage } from '../../../stores/session';

export function useCreateProfile() {
  return useAction(async (profile: ProfileRequest) => {
    rememberUser(await createProfile(profile));
    enterStage('signedIn');
  });
}
