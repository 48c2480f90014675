import { LRUCache } from "lru-cache";

import type { Delivery, Person } from "@tagalong/contract";

import { type CardRow, toCard } from "./card-rows";

const MAX_CARDS = 50_000;

/** The jobs shown most recently, ready to send. Shippers are kept apart, as one's rating is on all of their jobs. */
export class CardCache {
  private readonly jobs = new LRUCache<string, Delivery>({ max: MAX_CARDS });
  private readonly shippers = new LRUCache<string, Person>({ max: MAX_CARDS });

  get(id: string): Delivery | undefined {
    const job = this.jobs.get(id);
    const shipper = job && this.shippers.get(job.shipperId);
    return shipper && (job.shipper === shipper ? job : this.keepWith(shipper, job));
  }

  keep(row: CardRow): void {
    const job = toCard(row);
    if (!this.shippers.has(job.shipperId)) this.shippers.set(job.shipperId, job.shipper);
    this.keepWith(this.shippers.get(job.shipperId)!, job);
  }

  forgetJob(id: string): void {
    this.jobs.delete(id);
  }

  forgetShipper(id: string): void {
    this.shippers.delete(id);
  }

  private keepWith(shipper: Person, job: Delivery): Delivery {
    const card = { ...job, shipperId: shipper.id, shipper };
    this.jobs.set(card.id, card);
    return card;
  }
}
