import { type NearbyJob, type Point, greatCircleKm } from "@tagalong/contract";

// About this many price tags fit side by side between the centre of a phone's map and its edge.
const TAGS_PER_REACH = 2.6;

/** The best-paid jobs whose price tags hide neither each other nor the centre. The rest are drawn as dots. */
export function jobsWithRoom(jobs: readonly NearbyJob[], center: Point): Set<NearbyJob> {
  const apartKm = Math.max(0, ...jobs.map(({ awayKm }) => awayKm)) / TAGS_PER_REACH;
  const taken = [center];
  const priced = new Set<NearbyJob>();
  for (const job of [...jobs].sort((a, b) => b.earningCents - a.earningCents)) {
    if (taken.some((point) => greatCircleKm(point, job.pickup) < apartKm)) continue;
    taken.push(job.pickup);
    priced.add(job);
  }
  return priced;
}
