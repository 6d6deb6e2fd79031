import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import { startPostgres } from '../testing/postgres';
import { simulate } from './simulate';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: randomUUID().slice(0, 8) },
    operations: { type: 'string', default: '100000' },
  },
});

console.log(
  `Simulating ${values.operations} operations with --seed ${values.seed}`
);
// Nothing crashes here, so waiting for the disk would only slow it down.
const postgres = await startPostgres({ fsync: 'off' });
try {
  console.log(
    await simulate(postgres.url, values.seed, Number(values.operations))
  );
} finally {
  postgres.stop();
}
