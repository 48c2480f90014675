import type { Delivery } from "@tagalong/contract";

import type { Database } from "@server/adapters/database";
import { batched } from "@server/lib/batch";

import { type Match, type Search, findMatches } from "../matcher/find-matches";
import { JobGrid } from "../matcher/job-grid";
import { CardCache } from "./card-cache";
import { type Snapshot, readChanges, readOpenJobs } from "./changes";

interface Question {
  viewerId?: string;
  jobIds: readonly string[];
}

interface Answer {
  /** Those whom the viewer blocked or was blocked by. */
  blockedIds: string[];
}

export type Found = Match & { job: Delivery | undefined };

const idsOf = (matches: Match[]): string[] => matches.map(({ id }) => id);

/**
 * This server's copy of the open jobs. The database stays the truth: no answer leaves before a catch-up that began
 * after it was asked for.
 */
export class JobIndex {
  private grid = new JobGrid();
  private cards = new CardCache();
  private snapshot: Snapshot | null = null;
  private gridVersion = 0;
  // One at a time, or an older answer could undo a newer one.
  private readonly ask = batched((questions: Question[]) => this.answer(questions), { maxRunning: 1, maxSize: 64 });

  constructor(private readonly db: Database) {}

  async catchUp(): Promise<void> {
    await this.ask({ jobIds: [] });
  }

  /**
   * Searches first and catches up after, so that the same round trip brings the rows of what was found. Only if the
   * catch-up changes the answer can a second one be needed. `job` is undefined for a job that closed between the two.
   */
  async search(viewerId: string, search: Search): Promise<Found[]> {
    const version = this.gridVersion;
    let matches = findMatches(this.grid, search, [viewerId]);
    const { blockedIds } = await this.ask({ viewerId, jobIds: idsOf(matches) });
    if (version !== this.gridVersion || blockedIds.length > 0) {
      matches = findMatches(this.grid, search, [viewerId, ...blockedIds]);
    }
    const jobs = await this.cardsOf(idsOf(matches));
    return matches.map(({ rank, id }, index) => ({ rank, id, job: jobs[index] }));
  }

  /** Undefined for each job that a search would not show this viewer. */
  async visibleJobs(viewerId: string, jobIds: string[], now: Date): Promise<(Delivery | undefined)[]> {
    const { blockedIds } = await this.ask({ viewerId, jobIds });
    const isVisible = (job: Delivery) =>
      job.shipperId !== viewerId && !blockedIds.includes(job.shipperId) && new Date(job.deliverBy) > now;
    return (await this.cardsOf(jobIds)).map((job) => (job && isVisible(job) ? job : undefined));
  }

  private async cardsOf(jobIds: string[]): Promise<(Delivery | undefined)[]> {
    const cards = jobIds.map((id) => this.cards.get(id));
    if (!cards.includes(undefined)) return cards;
    await this.ask({ jobIds: jobIds.filter((_, index) => !cards[index]) });
    return cards.map((card, index) => card ?? this.cards.get(jobIds[index]!));
  }

  private async answer(questions: Question[]): Promise<Answer[]> {
    const since = this.snapshot ?? (await this.load());
    const viewerIds = questions.flatMap(({ viewerId }) => viewerId ?? []);
    const cardIds = questions.flatMap(({ jobIds }) => jobIds.filter((id) => !this.cards.get(id)));
    const { snapshot, jobs, profileIds, blocks, cards } = await readChanges(this.db, since, viewerIds, cardIds);

    // The database has gone back in time, as when a replica takes over.
    if (BigInt(snapshot.next) < BigInt(since.next)) {
      this.snapshot = null;
      return this.answer(questions);
    }

    for (const [id, job] of jobs) {
      if (job) this.grid.put(job);
      else this.grid.remove(id);
      this.cards.forgetJob(id);
      this.gridVersion++;
    }
    for (const id of profileIds) this.cards.forgetShipper(id);
    for (const row of cards) this.cards.keep(row);
    this.snapshot = snapshot;
    return questions.map(({ viewerId }) => ({
      blockedIds: blocks.filter(([viewer]) => viewer === viewerId).map(([, other]) => other),
    }));
  }

  private async load(): Promise<Snapshot> {
    const grid = new JobGrid();
    this.snapshot = await readOpenJobs(this.db, (job) => grid.put(job));
    this.grid = grid;
    this.cards = new CardCache();
    this.gridVersion++;
    return this.snapshot;
  }
}

const indexes = new WeakMap<Database, JobIndex>();

export function jobIndexOf(db: Database): JobIndex {
  if (!indexes.has(db)) indexes.set(db, new JobIndex(db));
  return indexes.get(db)!;
}
