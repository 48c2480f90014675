import type { PlannedStop, ReplyOf, acceptTrip } from "@tagalong/contract";

import type { DeliveryRow } from "@server/adapters/database";
import type { Context } from "@server/context";
import { acceptJob, toDelivery } from "@server/features/deliveries";
import { loadPeople } from "@server/features/users";
import { ApiError } from "@server/lib/errors";

const NOT_ON_OFFER = ["job_gone", "not_found", "own_job"];

async function rememberOrder(
  { db }: Context,
  travelerId: string,
  tripId: string,
  stops: PlannedStop[],
  won: DeliveryRow[],
): Promise<void> {
  const plans = won.map(({ id }) => ({
    travelerId,
    deliveryId: id,
    tripId,
    pickupPosition: stops.findIndex(({ jobId }) => jobId === id),
    dropoffPosition: stops.findLastIndex(({ jobId }) => jobId === id),
  }));
  const stillCarried = db
    .selectFrom("deliveries")
    .select("id")
    .where("travelerId", "=", travelerId)
    .where("listGroup", "=", "active");
  await db
    .deleteFrom("plannedJobs")
    .where("travelerId", "=", travelerId)
    .where("deliveryId", "not in", stillCarried)
    .execute();
  await db
    .insertInto("plannedJobs")
    .values(plans)
    .onConflict((conflict) =>
      conflict.columns(["travelerId", "deliveryId"]).doUpdateSet((eb) => ({
        tripId,
        pickupPosition: eb.ref("excluded.pickupPosition"),
        dropoffPosition: eb.ref("excluded.dropoffPosition"),
      })),
    )
    .execute();
}

/** Each job is won or lost by itself. Leaving stops out of a plan delays none of the others, so its order stands. */
export async function acceptPlannedJobs(
  context: Context,
  travelerId: string,
  tripId: string,
  stops: PlannedStop[],
): Promise<ReplyOf<typeof acceptTrip>> {
  const won: DeliveryRow[] = [];
  const goneJobIds: string[] = [];
  for (const jobId of new Set(stops.map((stop) => stop.jobId))) {
    try {
      won.push(await acceptJob(context, jobId, travelerId));
    } catch (error) {
      if (!(error instanceof ApiError && NOT_ON_OFFER.includes(error.code))) throw error;
      goneJobIds.push(jobId);
    }
  }
  if (won.length > 0) await rememberOrder(context, travelerId, tripId, stops, won);
  const personOf = await loadPeople(context.db, [travelerId, ...won.map((job) => job.shipperId)]);
  return { won: won.map((job) => toDelivery(job, "traveler", personOf)), goneJobIds };
}
