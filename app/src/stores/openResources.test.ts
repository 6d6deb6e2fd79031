import { holdOpen, reloadDueResources } from './openResources';

test('a slow load is not begun twice, and holds up no other', async () => {
  jest.useFakeTimers();
  const recheckAfterMs = () => 1000;
  const slow = jest.fn(() => new Promise(() => {}));
  const quick = jest.fn(async () => 'answer');
  holdOpen({ key: 'slow', load: slow, recheckAfterMs });
  holdOpen({ key: 'quick', load: quick, recheckAfterMs });

  for (let tick = 0; tick < 3; tick += 1) {
    await reloadDueResources();
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect([slow.mock.calls.length, quick.mock.calls.length]).toEqual([1, 3]);
});
