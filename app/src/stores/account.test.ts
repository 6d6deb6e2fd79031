import { rememberUser, useAccount } from './account';
import { emptyUserStores } from './userStore';

const siti = {
  id: 'siti',
  name: 'Siti',
  balance: 75_000,
  owed: 0,
  balanceVersion: 2,
};
const shown = () => useAccount.getState().user;

beforeEach(() => {
  emptyUserStores();
  rememberUser(siti);
});

test('a reply that was overtaken keeps the newer balance', () => {
  rememberUser({
    ...siti,
    name: 'Bu Siti',
    balance: 0,
    owed: 1,
    balanceVersion: 1,
  });
  expect(shown()).toEqual({ ...siti, name: 'Bu Siti' });
});

test('a later balance replaces the one shown', () => {
  rememberUser({ ...siti, balance: 50_000, balanceVersion: 3 });
  expect(shown().balance).toBe(50_000);
});

test("one user's balance is never kept for another", () => {
  const budi = { id: 'budi', name: 'Budi', balance: 10_000, balanceVersion: 1 };
  rememberUser(budi);
  expect(shown()).toEqual(budi);
});
