import { sql } from "kysely";
import pMap from "p-map";

import { EARNING_HOLD_MS, SECOND, after, formatCents } from "@tagalong/contract";

import type { Database, EntryRow, Transaction } from "@server/adapters/database";
import type { Context, DueTask } from "@server/context";
import { notify } from "@server/features/notices";
import { ApiError } from "@server/lib/errors";

import { addPendingEntry } from "./entries";
import { post } from "./journal";

/** The lock on an earning's entry is what decides between a dispute and the release. */
const lockEarnings = (tx: Transaction, deliveryId: string): Promise<EntryRow[]> =>
  tx
    .selectFrom("ledgerEntries")
    .selectAll()
    .where("deliveryId", "=", deliveryId)
    .where("type", "=", "earning")
    .forUpdate()
    .execute();

async function changeEntry(tx: Transaction, id: string, changes: Partial<Pick<EntryRow, "status" | "frozen">>) {
  await tx.updateTable("ledgerEntries").set(changes).where("id", "=", id).execute();
}

export async function freezeEarning(tx: Transaction, deliveryId: string): Promise<void> {
  const [earning] = await lockEarnings(tx, deliveryId);
  if (earning?.status === "available") {
    throw new ApiError(409, "too_late", "A problem can be reported for 24 hours after the delivery");
  }
  if (earning) await changeEntry(tx, earning.id, { frozen: true });
}

/** Leaves the Delivery with one standing earning of this amount, or with none for 0. */
export async function settleEarning(
  tx: Transaction,
  now: Date,
  earning: { deliveryId: string; userId: string; cents: number },
): Promise<void> {
  const { deliveryId, userId, cents } = earning;
  const earlier = await lockEarnings(tx, deliveryId);
  const standing = earlier.find(({ status }) => status !== "failed");
  if (standing?.amountCents === cents) return changeEntry(tx, standing.id, { frozen: false });
  if (standing) {
    if (standing.status !== "pending") throw new Error(`The earning of Delivery ${deliveryId} is already released`);
    await changeEntry(tx, standing.id, { status: "failed" });
    const round = earlier.length - 1;
    await post(tx, now, { ...earning, kind: "earning_reversal", cents: standing.amountCents, round });
  }
  if (cents === 0) return;
  const availableAt = after(now, EARNING_HOLD_MS);
  await addPendingEntry(tx, now, { userId, deliveryId, type: "earning", amountCents: cents, availableAt });
  await post(tx, now, { ...earning, kind: "earning", round: earlier.length });
}

const selectDue = (db: Database, now: Date) =>
  db
    .selectFrom("ledgerEntries")
    .where(sql<boolean>`type = 'earning' and status = 'pending' and not frozen`)
    .where("availableAt", "<=", now);

/** False if a dispute or another server got there first. */
async function release(tx: Transaction, now: Date, id: string): Promise<boolean> {
  const earning = await selectDue(tx, now).selectAll().where("id", "=", id).forUpdate().skipLocked().executeTakeFirst();
  if (!earning) return false;
  const { userId, deliveryId, amountCents: cents } = earning;
  await changeEntry(tx, id, { status: "available" });
  await post(tx, now, { kind: "release", userId, deliveryId, cents });
  const words = { title: `${formatCents(cents)} is now available`, body: "You can pay it out from your wallet." };
  await notify(tx, now, { ...words, userId, kind: "wallet", targetId: null, aboutUserId: null });
  return true;
}

/** Each has its own transaction, so one that fails does not hold up the others. */
async function releaseEarnings({ db, clock }: Context): Promise<number> {
  const now = clock.now();
  const due = await selectDue(db, now).select("id").orderBy("availableAt").limit(200).execute();
  const released = await pMap(due, ({ id }) => db.transaction().execute((tx) => release(tx, now, id)), {
    concurrency: 4,
    stopOnError: false,
  });
  return released.filter(Boolean).length;
}

export const dueEarnings: DueTask = { name: "release earnings", everyMs: 5 * SECOND, run: releaseEarnings };
