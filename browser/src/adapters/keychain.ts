interface Entry {
  service: string;
}

export const ACCESSIBLE = { WHEN_UNLOCKED_THIS_DEVICE_ONLY: undefined };

// A browser has no keychain; storage that only this origin can read is the nearest.

export async function getGenericPassword({ service }: Entry) {
  const password = localStorage.getItem(service);
  return password === null ? false : { password };
}

export async function setGenericPassword(
  _username: string,
  password: string,
  { service }: Entry
) {
  localStorage.setItem(service, password);
}

export async function resetGenericPassword({ service }: Entry) {
  localStorage.removeItem(service);
}
