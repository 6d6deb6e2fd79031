import { act, screen } from '@testing-library/react-native';
import { fetchDeposit } from '../services/api/deposits';
import { noteServerTime } from '../services/serverClock';
import { renderScreen } from '../testing/renderScreen';
import { Text } from './common/Text';
import { DepositScreen } from './DepositScreen';

jest.mock('../services/api/client', () => ({
  revalidate: () => new Promise(() => {}),
}));
jest.mock('../services/api/deposits');
jest.mock('./common/Text', () => ({
  Text: jest.fn(jest.requireActual('./common/Text').Text),
}));

const CREATED_AT = '2027-01-05T09:00:00.000Z';
const DEPOSIT = {
  id: 'deposit-1',
  method: 'store_cash',
  reference: 'D7K2M9',
  uniqueCode: 0,
  payAmount: 50_000,
  accountNumber: null,
  payCode: '889214698120',
  payeeName: 'Contoh Mart',
  status: 'waiting',
  createdAt: CREATED_AT,
  expiresAt: '2027-01-05T09:30:00.000Z',
  paidAt: null,
};

async function openAt(phoneTime) {
  jest.useFakeTimers({ now: new Date(phoneTime) });
  noteServerTime(CREATED_AT, Date.now());
  fetchDeposit.mockImplementation(async () => ({ ...DEPOSIT }));
  await renderScreen(DepositScreen, { depositId: DEPOSIT.id });
}

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

test.each([
  ['slow', '2027-01-05T08:00:00Z'],
  ['fast', '2027-01-05T10:00:00Z'],
])(
  'with the clock an hour %s, each tick re-renders only the countdown',
  async (_way, phoneTime) => {
    await openAt(phoneTime);
    expect(screen.getByText('30:00')).toBeOnTheScreen();

    Text.mockClear();
    fetchDeposit.mockClear();
    for (let second = 0; second < 4; second += 1) await wait(1000);

    expect(fetchDeposit).toHaveBeenCalled();
    expect(Text.mock.calls.map(([{ children }]) => children)).toEqual([
      '29:59',
      '29:58',
      '29:57',
      '29:56',
    ]);
  }
);

test('past its time without an answer, a deposit hides its code and is not called expired', async () => {
  await openAt(CREATED_AT);
  expect(screen.getByLabelText(DEPOSIT.payCode)).toBeOnTheScreen();
  fetchDeposit.mockImplementation(() => new Promise(() => {}));

  await wait(30 * 60 * 1000);

  expect(screen.getByText('Time is up')).toBeOnTheScreen();
  expect(screen.queryByLabelText(DEPOSIT.payCode)).toBeNull();
  expect(screen.queryByText('Deposit expired')).toBeNull();
});
