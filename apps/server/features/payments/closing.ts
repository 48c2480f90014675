import { randomUUID } from "node:crypto";

import { sql } from "kysely";

import type { Database, Transaction } from "@server/adapters/database";
import type { Context } from "@server/context";
import { ApiError } from "@server/lib/errors";

import { post } from "./journal";
import { lockWallet, payOut } from "./payouts";
import { readWallet } from "./wallet";

const pendingEntries = (db: Database, userId: string) =>
  db
    .selectFrom("ledgerEntries")
    .select("id")
    .where("userId", "=", userId)
    .where(sql<boolean>`status = 'pending'`);

/** A hold, charge, refund, earning or payout of theirs is still under way. An available balance does not count. */
export async function hasUnsettledMoney(db: Database, userId: string): Promise<boolean> {
  return (await pendingEntries(db, userId).limit(1).executeTakeFirst()) !== undefined;
}

/** Pays out the available balance. Only a payout that is known to have failed can be given up. */
export async function closeWallet(
  context: Context,
  userId: string,
  { forfeit }: { forfeit: boolean },
): Promise<"closed" | "payout_failed"> {
  const { availableCents: amountCents, payoutMethod } = await readWallet(context.db, userId);
  if (amountCents === 0) return "closed";
  const payout = payoutMethod && (await payOut(context, { id: randomUUID(), userId, amountCents }));
  if (payout?.status === "paid") return "closed";
  if (!forfeit || payout?.status === "pending") return "payout_failed";

  await context.db.transaction().execute(async (tx) => {
    const cents = Math.min(amountCents, (await lockWallet(tx, userId))?.availableCents ?? 0);
    if (cents > 0) await post(tx, context.clock.now(), { kind: "forfeit", userId, cents });
  });
  return "closed";
}

/** The last step of a deletion. It refuses with a 409 if money has arrived since the wallet was closed. */
export async function erasePayoutMethod(tx: Transaction, userId: string): Promise<void> {
  const wallet = await tx
    .updateTable("wallets")
    .set({ payoutMethodId: null, payoutMethodLabel: null })
    .where("userId", "=", userId)
    .returning("availableCents")
    .executeTakeFirst();
  if (wallet?.availableCents || (await hasUnsettledMoney(tx, userId))) {
    throw new ApiError(
      409,
      "active_delivery",
      "Some of your money is still on its way. Try again once it has settled.",
    );
  }
}
