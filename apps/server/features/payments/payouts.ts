import { type LedgerEntry, SECOND, after, formatCents } from "@tagalong/contract";

import type { PayoutRow, Transaction } from "@server/adapters/database";
import type { Context, DueTask } from "@server/context";
import { notify } from "@server/features/notices";
import { ApiError } from "@server/lib/errors";

import { workOnDue } from "./claim-due";
import { addPendingEntry, selectEntries, toLedgerEntry } from "./entries";
import { ASK_AGAIN_MS, askGateway } from "./gateway-calls";
import { post } from "./journal";

type PayoutRequest = Pick<PayoutRow, "id" | "userId" | "amountCents">;

export const lockWallet = (tx: Transaction, userId: string) =>
  tx.selectFrom("wallets").selectAll().where("userId", "=", userId).forUpdate().executeTakeFirst();

/** The amount leaves the balance before the gateway hears of it, so parallel requests cannot overdraw. */
async function recordIntent(tx: Transaction, now: Date, request: PayoutRequest): Promise<PayoutRow> {
  const { id, userId, amountCents } = request;
  const wallet = await lockWallet(tx, userId);
  const repeated = await tx.selectFrom("payouts").selectAll().where("id", "=", id).executeTakeFirst();
  if (repeated) return repeated;
  if (!wallet?.payoutMethodId) throw new ApiError(403, "payout_method_needed", "Add a payout method first");
  if (amountCents > wallet.availableCents) {
    const message = `You have ${formatCents(wallet.availableCents)} available`;
    throw new ApiError(409, "balance_too_low", message, { amountCents: message });
  }
  const payout = { ...request, payoutMethodId: wallet.payoutMethodId, dueAt: after(now, ASK_AGAIN_MS), createdAt: now };
  await addPendingEntry(tx, now, { ...request, deliveryId: null, type: "payout" });
  await tx.insertInto("payouts").values(payout).execute();
  await post(tx, now, { kind: "payout", payoutId: id, userId, cents: amountCents });
  return payout;
}

const noticeOf = (status: "paid" | "failed", cents: number) =>
  status === "paid"
    ? { title: "Payout sent", body: `${formatCents(cents)} is on its way to your bank.` }
    : { title: "Payout failed", body: `${formatCents(cents)} is back in your balance. Check your payout method.` };

async function carryOut(context: Context, payout: PayoutRow, { tellUser }: { tellUser: boolean }): Promise<void> {
  const { id, userId, amountCents, payoutMethodId } = payout;
  if (!payoutMethodId) return;
  const reply = await askGateway(context, () =>
    context.gateway.requestPayout({ key: id, payoutMethodId, amountCents }),
  );
  if (reply === "unknown") return;

  const status = reply.status === "succeeded" ? "paid" : "failed";
  await context.db.transaction().execute(async (tx) => {
    const now = context.clock.now();
    const open = tx.updateTable("payouts").where("id", "=", id).where("dueAt", "is not", null);
    const { numUpdatedRows } = await open.set({ dueAt: null, payoutMethodId: null }).executeTakeFirstOrThrow();
    if (!numUpdatedRows) return;
    await tx.updateTable("ledgerEntries").set({ status }).where("id", "=", id).execute();
    await post(tx, now, { kind: `payout_${status}`, payoutId: id, userId, cents: amountCents });
    const notice = { ...noticeOf(status, amountCents), userId, targetId: null, aboutUserId: null };
    if (tellUser) await notify(tx, now, { ...notice, kind: "wallet" });
  });
}

/** A repeat with the same id pays nothing more. */
export async function payOut(context: Context, request: PayoutRequest): Promise<LedgerEntry> {
  const { db, clock } = context;
  const payout = await db.transaction().execute((tx) => recordIntent(tx, clock.now(), request));
  await carryOut(context, payout, { tellUser: false });
  return toLedgerEntry(await selectEntries(db).where("id", "=", payout.id).executeTakeFirstOrThrow());
}

const finishPayouts = (context: Context): Promise<number> =>
  workOnDue(context, "payouts", (payout) => carryOut(context, payout, { tellUser: true }));

export const duePayouts: DueTask = { name: "finish payouts", everyMs: 5 * SECOND, run: finishPayouts };
