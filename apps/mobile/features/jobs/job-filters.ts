import type { SizeClass } from "@tagalong/contract";

export interface JobFilters {
  /** None means any. */
  size: SizeClass[];
  minFeeCents: number;
}

export const NO_JOB_FILTERS: JobFilters = { size: [], minFeeCents: 0 };

export const countJobFilters = ({ size, minFeeCents }: JobFilters): number =>
  Number(size.length > 0) + Number(minFeeCents > 0);

/** "1 job", or "20+ jobs" while there are more pages. */
export const countJobs = (count: number, hasMore = false): string =>
  hasMore ? `${count}+ jobs` : count === 1 ? "1 job" : `${count || "No"} jobs`;
