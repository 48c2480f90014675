import { LRUCache } from "lru-cache";

import type { Delivery, Person, Place } from "@tagalong/contract";

import type { Database } from "@server/adapters/database";
import { batched } from "@server/lib/batch";

import { readCards } from "./card-rows";

const MAX_CARDS = 30_000;
// Swapping in every card that is read keeps the garbage collector busy for nothing. One in demand soon gets its turn.
const READS_PER_SWAP = 8;

// An object made by adding to a spread gets a hidden class of its own, which is larger than the object.
const compact = ({ lat, lng, label }: Place): Place => ({ lat, lng, label });

export type Cards = ReadonlyMap<string, Delivery>;

/** Jobs shown lately, ready to send. Shippers are kept apart, as one's rating is on all of their jobs. */
export class CardCache {
  private readonly jobs = new LRUCache<string, Delivery>({ max: MAX_CARDS });
  private readonly shippers = new LRUCache<string, Person>({ max: MAX_CARDS });
  /** For each read under way, the jobs and Shippers that have changed since it began. */
  private readonly reads = new Set<Set<string>>();
  private readonly read = batched((idLists: string[][]) => this.readAndKeep(idLists), { maxSize: 8, maxRunning: 4 });
  private readsWhileFull = 0;

  constructor(private readonly db: Database) {}

  /** True as of the last catch-up. */
  get(id: string): Delivery | undefined {
    const job = this.jobs.get(id);
    const shipper = job && this.shippers.get(job.shipperId);
    return shipper && (job.shipper === shipper ? job : this.keepWith(shipper, job));
  }

  /** Reads those of the jobs that are not kept, if they are open. */
  async readMissing(ids: string[]): Promise<Cards> {
    const missing = ids.filter((id) => !this.get(id));
    return missing.length > 0 ? this.read(missing) : new Map();
  }

  /** Takes the id of a job or of a Shipper. */
  forget(id: string): void {
    this.jobs.delete(id);
    this.shippers.delete(id);
    for (const changed of this.reads) changed.add(id);
  }

  private async readAndKeep(idLists: string[][]): Promise<Cards[]> {
    const changed = new Set<string>();
    this.reads.add(changed);
    try {
      const jobs = await readCards(this.db, idLists.flat());
      for (const job of jobs) if (!changed.has(job.id) && !changed.has(job.shipperId)) this.keep(job);
      const cards = new Map(jobs.map((job) => [job.id, job]));
      return idLists.map(() => cards);
    } finally {
      this.reads.delete(changed);
    }
  }

  private keep(job: Delivery): void {
    const needsRoom = this.jobs.size === MAX_CARDS && !this.jobs.has(job.id);
    if (needsRoom && ++this.readsWhileFull % READS_PER_SWAP !== 0) return;
    if (!this.shippers.has(job.shipperId)) this.shippers.set(job.shipperId, job.shipper);
    this.keepWith(this.shippers.get(job.shipperId)!, job);
  }

  private keepWith(shipper: Person, job: Delivery): Delivery {
    const card = { ...job, shipperId: shipper.id, shipper, pickup: compact(job.pickup), dropoff: compact(job.dropoff) };
    this.jobs.set(card.id, card);
    return card;
  }
}
