import { setConnected } from '../testing/phone';
import { noteApiAnswer, noteApiSilence, watchNetwork } from './network';

let isOffline;
let stopWatching;

beforeEach(() => {
  stopWatching = watchNetwork((now) => (isOffline = now));
  setConnected(false);
});
afterEach(() => stopWatching());

test('an answer from the API outranks NetInfo, until the API falls silent', () => {
  noteApiAnswer(Date.now());
  expect(isOffline).toBe(false);

  noteApiSilence();
  expect(isOffline).toBe(true);
});

test('an answer to a request from before the link went proves nothing', () => {
  noteApiAnswer(Date.now() - 1000);
  expect(isOffline).toBe(true);
});
