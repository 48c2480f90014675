import { sql } from "kysely";

import { DAY, MINUTE, SECOND, before, transitions } from "@tagalong/contract";

import type { Transaction } from "@server/adapters/database";
import type { Context, DueTask } from "@server/context";

import { openDispute } from "./disputes";
import { move, settle } from "./moves";

// The states are literals so that the planner can use the partial indexes.
const claimOverdue = (tx: Transaction, states: readonly string[], cutoff: Date) =>
  tx
    .selectFrom("deliveries")
    .selectAll()
    .where(sql<boolean>`state in (${sql.join(states.map((state) => sql.lit(state)))})`)
    .where("deliverBy", "<=", cutoff)
    .orderBy("deliverBy")
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();

function expireOne({ db, clock }: Context): Promise<number> {
  return db.transaction().execute(async (tx) => {
    const now = clock.now();
    const row = await claimOverdue(tx, transitions.expire.from, now);
    if (!row) return 0;
    await settle(tx, now, await move(tx, now, row, "expire", "system"), {
      refundCents: row.feeCents,
      travelerPayCents: 0,
    });
    return 1;
  });
}

function disputeOneStalledTrip(context: Context): Promise<number> {
  return context.db.transaction().execute(async (tx) => {
    const row = await claimOverdue(tx, transitions.report.from, before(context.clock.now(), DAY));
    if (!row) return 0;
    await openDispute(context, tx, row, "system", "The trip was still under way 24 hours after it was due.");
    return 1;
  });
}

export const deliveryTasks: DueTask[] = [
  { name: "expire jobs", everyMs: 2 * SECOND, run: expireOne },
  { name: "dispute stalled trips", everyMs: MINUTE, run: disputeOneStalledTrip },
];
