import { useState } from "react";

import { MAX_TRIP_JOBS, type RouteJob } from "@tagalong/contract";

import { toast } from "@/lib/toast";

import { useTripPlan } from "../api/plan-trip";
import type { OwnTrip } from "../terms";

interface Choice {
  /** The line that the jobs were found along; another line starts afresh. */
  polyline?: string;
  /** The one card that is opened. */
  chosenId?: string;
  ticked: RouteJob[];
  isReviewing?: boolean;
}

/** Which jobs the Traveler is looking at or has ticked, and the trips that those make. */
export function useTripChoice(trip: OwnTrip | undefined, listed: RouteJob[]) {
  const polyline = trip?.polyline;
  const [stored, setStored] = useState<Choice>({ ticked: [] });
  const choice: Choice = stored.polyline === polyline ? stored : { ticked: [] };
  const change = (part: Partial<Choice>) => setStored({ ...choice, ...part, polyline });

  const { ticked } = choice;
  const isReviewing = choice.isReviewing === true && ticked.length > 0;
  const chosen = listed.find(({ id }) => id === choice.chosenId);
  const shown = chosen ? [chosen] : ticked;
  const ids = (jobs: RouteJob[]) => jobs.map(({ id }) => id);
  const tickedPlan = useTripPlan(trip, ids(ticked));
  const shownPlan = useTripPlan(trip, ids(shown));

  function untick(jobIds: string[]): void {
    const left = ticked.filter(({ id }) => !jobIds.includes(id));
    change({ ticked: left, chosenId: undefined, isReviewing: isReviewing && left.length > 0 });
  }

  function tick(job: RouteJob): void {
    if (ticked.length < MAX_TRIP_JOBS) change({ ticked: [...ticked, job], chosenId: undefined });
    else toast.info(`A trip takes at most ${MAX_TRIP_JOBS} jobs`);
  }

  return {
    chosen,
    ticked,
    tickedPlan,
    earningCents: ticked.reduce((sum, job) => sum + job.earningCents, 0),
    shown,
    shownPlan,
    isReviewing,
    tick,
    untick,
    clear: () => untick(ids(ticked)),
    choose: (chosenId: string | undefined) => change({ chosenId }),
    review: (isReviewing: boolean) => change({ isReviewing, chosenId: undefined }),
  };
}

export type TripChoice = ReturnType<typeof useTripChoice>;
