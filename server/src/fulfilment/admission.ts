import { orBusy } from '../db/commit';
import type { Database } from '../db/database';
import { prepared } from '../db/prepared';
import type { Lane } from '../db/tables';
import type { Supplier } from '../suppliers/supplier';
import { IS_ALIVE, roomOf } from './presence';

const READING_LASTS_MS = 200;

interface LaneLoad {
  supplierId: number;
  lane: Lane;
  waiting: number;
  /** At the workers of other processes. */
  room: number;
}

interface AtSupplier {
  supplierId: number;
}

const selectLoads = prepared<[number[], string | null], LaneLoad>(`
  select s.id as supplier_id, lane,
    (select count(*) from (
      select from attempts a
      where supplier_id = s.id and a.lane = lanes.lane and step = 'send' and due_at is not null
      order by turn offset 0
    ) queued) as waiting,
    (select coalesce(sum(case lane when 'single' then single_room else batch_room end), 0)
      from workers w
      where supplier_id = s.id and w.id is distinct from $2::uuid and ${IS_ALIVE}
    ) as room
  from unnest($1::integer[]) s (id), unnest(array['single', 'batch']) lanes (lane)
`);

/** The suppliers' queues, as lately read. */
export class Queues {
  constructor(
    private readonly loads: LaneLoad[],
    private readonly suppliers: Supplier[],
    private readonly hasOwnWorker: boolean
  ) {}

  /** The first of `choices` whose supplier can send this many soon. */
  choose<Choice extends AtSupplier>(
    choices: Choice[],
    lane: Lane,
    count: number
  ): Choice | undefined {
    return this.open(choices, lane).find((choice) => {
      const load = this.#loadOf(choice, lane) as LaneLoad;
      return load.waiting + count <= this.#roomIn(load);
    });
  }

  /** Those with a live worker and a supplier that takes orders, however long its queue. */
  open<Choice extends AtSupplier>(
    choices: Choice[],
    lane: Lane = 'single'
  ): Choice[] {
    const doubt = (choice: Choice) =>
      Number(this.#supplierOf(choice)?.health.isBestAvoided);
    return choices
      .filter((choice) => {
        const load = this.#loadOf(choice, lane);
        return load && this.#roomIn(load) > 0;
      })
      .sort((one, other) => doubt(one) - doubt(other));
  }

  join(choice: AtSupplier, lane: Lane, count: number): void {
    (this.#loadOf(choice, lane) as LaneLoad).waiting += count;
  }

  #supplierOf({ supplierId }: AtSupplier): Supplier | undefined {
    return this.suppliers.find(({ id }) => id === supplierId);
  }

  #loadOf({ supplierId }: AtSupplier, lane: Lane): LaneLoad | undefined {
    return this.loads.find(
      (load) => load.supplierId === supplierId && load.lane === lane
    );
  }

  #roomIn(load: LaneLoad): number {
    if (!this.hasOwnWorker) return load.room;
    const supplier = this.#supplierOf(load) as Supplier;
    // The other workers may only have yet to find out.
    const elsewhere = supplier.isTakingOrders ? load.room : 0;
    return roomOf(supplier, load.lane) + elsewhere;
  }
}

/** Money is taken only for what can be sent soon. */
export class Admission {
  #reading: { atMs: number; queues: Promise<Queues> } | undefined;

  /** `workerId` is this process's own, if it runs workers. */
  constructor(
    private readonly db: Database,
    private readonly suppliers: Supplier[],
    private readonly workerId: string | null
  ) {}

  queues(): Promise<Queues> {
    const { db, suppliers, workerId } = this;
    if (
      !this.#reading ||
      performance.now() - this.#reading.atMs > READING_LASTS_MS
    ) {
      const queues = selectLoads(
        db,
        suppliers.map(({ id }) => id),
        workerId
      ).then((loads) => new Queues(loads, suppliers, workerId !== null));
      // While it is under way it does not age, so a slow database gets one at a time.
      const reading = { atMs: Infinity, queues };
      this.#reading = reading;
      queues.then(
        () => (reading.atMs = performance.now()),
        () => (this.#reading = undefined)
      );
    }
    return orBusy(this.#reading.queues);
  }
}
