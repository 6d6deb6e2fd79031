import { act, fireEvent, screen } from '@testing-library/react-native';
import { fetchTransactions } from '../services/api/transactions';
import { rememberTransactions } from '../stores/transactions';
import { renderScreen } from '../testing/renderScreen';
import { sale } from '../testing/sales';
import { destinationWithZone } from '../utils/destinations';
import { HistoryScreen } from './HistoryScreen';

jest.mock('../services/api/client', () => ({
  callApi: () => new Promise(() => {}),
  revalidate: () => new Promise(() => {}),
}));
jest.mock('../services/api/transactions');
jest.mock('../utils/orderNames');
// A row writes its destination once in each render.
jest.mock('../utils/destinations', () => ({
  destinationWithZone: jest.fn(({ destination }) => destination),
}));

const SALES = Array.from({ length: 8 }, (_, index) =>
  sale({
    id: `sale-${index}`,
    destination: `08120000000${index}`,
    status: 'pending',
  })
);

function takeRenderedRows() {
  const ids = destinationWithZone.mock.calls.map(([{ id }]) => id);
  destinationWithZone.mockClear();
  return ids;
}

beforeEach(async () => {
  jest.useFakeTimers();
  fetchTransactions.mockImplementation(async ({ cursor }) =>
    cursor
      ? { items: SALES.slice(6), nextCursor: null }
      : { items: SALES.slice(0, 6), nextCursor: 'older' }
  );
  await renderScreen(HistoryScreen);
  expect(takeRenderedRows()).toHaveLength(6);
});

test('the next page renders only its own rows', async () => {
  await act(async () =>
    fireEvent(screen.getByText('081200000005'), 'endReached')
  );
  expect(takeRenderedRows()).toEqual(['sale-6', 'sale-7']);
});

test('an order that settles re-renders only its row', async () => {
  await act(async () =>
    rememberTransactions([{ ...SALES[2], status: 'success' }])
  );
  expect(takeRenderedRows()).toEqual(['sale-2']);
});

test('typing re-renders no row, and searches once it pauses', async () => {
  fetchTransactions.mockClear();
  for (const typed of ['7', '78', '789']) {
    fireEvent.changeText(screen.getByLabelText(/^Number, name/), typed);
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
  expect(takeRenderedRows()).toEqual([]);
  await act(() => jest.advanceTimersByTimeAsync(300));
  expect(fetchTransactions.mock.calls.map(([{ q }]) => q)).toEqual(['789']);
});
