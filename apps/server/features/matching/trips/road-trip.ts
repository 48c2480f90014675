import { type Delivery, MINUTE, type Point, type TripPlanInput } from "@tagalong/contract";

import type { Leg, Router } from "@server/adapters/maps";
import type { Context } from "@server/context";

import { departure } from "../departure";
import { parsePolyline } from "../matcher/polyline";
import { jobIndexOf } from "../search/job-index";
import {
  type DriveMinutes,
  END,
  MINUTES_PER_STOP,
  START,
  type Schedule,
  type Window,
  dropoffOf,
  pickupOf,
} from "./stop-order";

/** A drive from one numbered place of a trip to another. */
export type Drive = readonly [from: number, to: number];

export const drivesAlone = (job: number): Drive[] => [
  [START, pickupOf(job)],
  [pickupOf(job), dropoffOf(job)],
  [dropoffOf(job), END],
];

export const tenths = (value: number): number => Math.round(value * 10) / 10;

/** A Traveler's own trip, the jobs that they might add to it, and what the roads between those places cost. */
export class RoadTrip {
  readonly places: readonly Point[];
  private readonly legs = new Map<number, Leg | null>();

  constructor(
    private readonly router: Router,
    line: readonly Point[],
    readonly departAt: Date,
    readonly jobs: readonly Delivery[],
  ) {
    this.places = [line[0]!, line.at(-1)!, ...jobs.flatMap((job) => [job.pickup, job.dropoff])];
  }

  /** Asks the router once for all of these drives, and for the trip without any job. */
  async price(wanted: readonly Drive[]): Promise<void> {
    const drives = [[START, END] as const, ...wanted].filter(([from, to]) => !this.legs.has(this.key(from, to)));
    const legs = await this.router.legs(drives.map(([from, to]) => [this.places[from]!, this.places[to]!]));
    drives.forEach(([from, to], index) => this.legs.set(this.key(from, to), legs[index] ?? null));
  }

  readonly driveMinutes: DriveMinutes = (from, to) => this.leg(from, to)?.durationMin ?? Infinity;

  hasRoadsFor(job: number): boolean {
    return [[START, END] as const, ...drivesAlone(job)].every(([from, to]) => this.leg(from, to));
  }

  windowOf(job: number): Window {
    const minutesTo = (time: string) => (Date.parse(time) - this.departAt.getTime()) / MINUTE;
    return { readyMin: minutesTo(this.jobs[job]!.readyAt), dueMin: minutesTo(this.jobs[job]!.deliverBy) };
  }

  distanceKm({ visits }: Schedule): number {
    const places = [START, ...visits.map((visit) => visit.place), END];
    return places.slice(1).reduce((km, place, index) => km + this.leg(places[index]!, place)!.distanceKm, 0);
  }

  /** The quickest road is not always the shortest, so a detour can come out shorter. It then counts as nothing. */
  extraCost(schedule: Schedule) {
    const direct = this.leg(START, END)!;
    const { visits, driveMin } = schedule;
    const extraMin = Math.max(0, driveMin - direct.durationMin) + visits.length * MINUTES_PER_STOP;
    const waitMin = visits.reduce((sum, visit) => sum + visit.waitMin, 0);
    const earningCents = visits
      .filter((visit) => visit.kind === "dropoff")
      .reduce((sum, visit) => sum + this.jobs[visit.job]!.earningCents, 0);
    return {
      extraKm: tenths(Math.max(0, this.distanceKm(schedule) - direct.distanceKm)),
      extraMin: Math.round(extraMin),
      waitMin: Math.round(waitMin),
      earningCents,
      earningPerHourCents: Math.round((earningCents * 60) / (extraMin + waitMin)),
    };
  }

  private leg(from: number, to: number): Leg | null | undefined {
    return this.legs.get(this.key(from, to));
  }

  private key(from: number, to: number): number {
    return from * this.places.length + to;
  }
}

/** Its jobs are those that the viewer can still take, at the rounded points that the viewer may see. */
export async function openRoadTrip(context: Context, viewerId: string, input: TripPlanInput): Promise<RoadTrip> {
  const line = parsePolyline(input.polyline);
  const now = context.clock.now();
  const jobs = await jobIndexOf(context.db).visibleJobs(viewerId, input.jobIds, now);
  return new RoadTrip(context.maps.router, line, departure(input.departAt, now), jobs);
}
