import { readablePeriods } from './periods';

test.each([
  ['202611,202612', 'en', 'Nov 2026, Dec 2026'],
  ['202612', 'id', 'Des 2026'],
  ['MEI 2026,JUN 2026', 'en', 'MEI 2026, JUN 2026'],
  ['NOP 26', 'id', 'NOP 26'],
  ['202613', 'en', '202613'],
])('%s in %s reads %s', (period, language, written) => {
  expect(readablePeriods(period, language)).toBe(written);
});
