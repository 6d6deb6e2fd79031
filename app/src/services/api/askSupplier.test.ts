import { askSupplier } from './askSupplier';
import { callApi } from './client';

jest.mock('./client', () => ({ callApi: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers();
  callApi.mockReset().mockImplementation(async () => {
    jest.advanceTimersByTime(2000);
    return { status: 'asking' };
  });
});

test('a question that the server never ends is given up after 70 s', async () => {
  await expect(askSupplier('/lookups', {})).rejects.toThrow('service_busy');
  expect(callApi).toHaveBeenCalledTimes(35);
});

test('a question that is no longer wanted is not repeated', async () => {
  await expect(askSupplier('/lookups', {}, () => false)).rejects.toThrow();
  expect(callApi).toHaveBeenCalledTimes(1);
});
