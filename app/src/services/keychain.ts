import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'topup.session';

export async function loadToken(): Promise<string | null> {
  const entry = await getGenericPassword({ service });
  return entry ? entry.password : null;
}

export async function saveToken(token: string): Promise<void> {
  await setGenericPassword('session', token, {
    service,
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
}

export async function forgetToken(): Promise<void> {
  await resetGenericPassword({ service });
}
