import AsyncStorage from '@react-native-async-storage/async-storage';
import { setTimeout as sleep } from 'node:timers/promises';
import { phone } from '../testing/phone';
import { userStorage } from './storage';

test('a slow write is not overtaken by a later write or a wipe', async () => {
  const { setItem } = AsyncStorage;
  const slowOnce = () =>
    jest
      .spyOn(AsyncStorage, 'setItem')
      .mockImplementationOnce((...entry) =>
        sleep(5).then(() => setItem(...entry))
      );

  slowOnce();
  await Promise.all([userStorage.write('key', 1), userStorage.write('key', 2)]);
  expect(await userStorage.read('key')).toBe(2);

  slowOnce();
  await Promise.all([userStorage.write('other', 3), userStorage.wipe()]);
  expect(phone.storage.size).toBe(0);
});

test.each(['', 'x'])(
  'a large value is cut between characters, into rows that Android can read ("%s" first)',
  async (start) => {
    const text = start + '🔌'.repeat(600_000);
    await userStorage.write('key', text);

    for (const row of phone.storage.values()) {
      expect(new TextEncoder().encode(row).length).toBeLessThan(2_000_000);
      expect(row.isWellFormed()).toBe(true);
    }
    expect((await userStorage.read('key')) === text).toBe(true);

    await userStorage.write('key', 'small');
    expect(await userStorage.read('key')).toBe('small');
    await userStorage.wipe();
    expect(phone.storage.size).toBe(0);
  }
);
