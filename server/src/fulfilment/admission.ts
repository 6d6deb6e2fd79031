import { orBusy } from '../db/commit';
import type { Database } from '../db/database';
import { prepared } from '../db/prepared';
import type { Lane } from '../db/tables';
import type { Supplier } from '../suppliers/supplier';
import { IS_ALIVE, roomOf } from './presence';

const READING_LASTS_MS = 200;

interface LaneLoad {
  lane: Lane;
  waiting: number;
  /** At the workers of other processes. */
  room: number;
}

const selectLoads = prepared<[number, string | null], LaneLoad>(`
  select lane,
    (select count(*) from (
      select from attempts a
      where supplier_id = $1 and a.lane = lanes.lane and step = 'send' and due_at is not null
      order by turn offset 0
    ) queued) as waiting,
    (select coalesce(sum(case lane when 'single' then single_room else batch_room end), 0)
      from workers
      where supplier_id = $1 and id is distinct from $2::uuid and ${IS_ALIVE}
    ) as room
  from unnest(array['single', 'batch']) lanes (lane)
`);

/** Money is taken only for what can be sent soon. */
export class Admission {
  #reading: { atMs: number; loads: Promise<LaneLoad[]> } | undefined;

  /** `workerId` is this process's own, if it runs workers. */
  constructor(
    private readonly db: Database,
    private readonly supplier: Supplier,
    private readonly workerId: string | null
  ) {}

  /** Takes places in a lane's queue, if it is short enough, and gives their supplier's id. */
  async admit(lane: Lane, count: number): Promise<number | undefined> {
    const load = await this.#loadOf(lane);
    if (load.waiting + count > this.#roomIn(load)) return undefined;
    load.waiting += count;
    return this.supplier.id;
  }

  /** A worker is alive and its supplier takes orders, however long the queue. */
  async isOpen(): Promise<boolean> {
    return this.#roomIn(await this.#loadOf('single')) > 0;
  }

  #roomIn({ lane, room }: LaneLoad): number {
    if (!this.workerId) return room;
    // The other workers may only have yet to find out.
    const elsewhere = this.supplier.health.isSound ? room : 0;
    return roomOf(this.supplier, lane) + elsewhere;
  }

  async #loadOf(lane: Lane): Promise<LaneLoad> {
    const atMs = performance.now();
    if (!this.#reading || atMs - this.#reading.atMs > READING_LASTS_MS) {
      const loads = selectLoads(this.db, this.supplier.id, this.workerId);
      // While it is under way it does not age, so a slow database gets one at a time.
      const reading = { atMs: Infinity, loads };
      this.#reading = reading;
      loads.then(
        () => (reading.atMs = performance.now()),
        () => (this.#reading = undefined)
      );
    }
    const loads = await orBusy(this.#reading.loads);
    return loads.find((load) => load.lane === lane) as LaneLoad;
  }
}
