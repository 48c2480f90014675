import { sql } from "kysely";

import { type Page, type ReplyOf, type StuckPayment, formatCents, type retryStuckPayment } from "@tagalong/contract";

import type { Database, PaymentRow, Transaction } from "@server/adapters/database";
import type { DeclineReason } from "@server/adapters/payment-gateway";
import type { Context } from "@server/context";
import { findDelivery } from "@server/features/deliveries";
import { advancePayment, canWriteOff, retryPayment, writeOffPayment } from "@server/features/payments";
import { decodeCursor, timeAndId, toPage } from "@server/lib/paging";

import { logOperatorAction } from "./action-log";
import { caseSummaries, requireOutsider } from "./cases";

const failureWords: Record<string, string> = {
  declined: "The card's bank declined it",
  lapsed: "The hold on the card has lapsed",
  voided: "The hold was cancelled at the gateway",
} satisfies Partial<Record<DeclineReason, string>>;

const failedCall = ({ state, feeCents, refundCents }: PaymentRow): Pick<StuckPayment, "operation" | "amountCents"> =>
  state === "held"
    ? { operation: "capture", amountCents: feeCents }
    : { operation: "refund", amountCents: refundCents ?? 0 };

export async function stuckQueue(
  db: Database,
  operatorId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<StuckPayment>> {
  const last = decodeCursor(timeAndId, cursor);
  let query = db
    .selectFrom("payments")
    .innerJoin("deliveries", "deliveries.id", "payments.deliveryId")
    .selectAll("payments")
    .select(["itemTitle", "travelerId"])
    .where(sql<boolean>`stuck`)
    .$narrowType<{ failure: string; failingSince: Date }>();
  if (last) query = query.where((eb) => eb(eb.refTuple("failingSince", "payments.id"), ">", eb.tuple(...last)));
  const rows = await query
    .orderBy("failingSince")
    .orderBy("payments.id")
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, ({ failingSince, id }) => [failingSince, id]);
  const summary = await caseSummaries(db, operatorId, page.items);
  return {
    ...page,
    items: page.items.map((row) => ({
      ...summary(row),
      ...failedCall(row),
      failure: failureWords[row.failure] ?? `The gateway refused it (${row.failure})`,
      failingSince: row.failingSince.toISOString(),
      canWriteOff: canWriteOff(row),
    })),
  };
}

async function act(
  context: Context,
  {
    operatorId,
    deliveryId,
    action,
    reason,
  }: { operatorId: string; deliveryId: string; action: string; reason?: string },
  change: (tx: Transaction, now: Date, deliveryId: string) => Promise<PaymentRow>,
): Promise<void> {
  await context.db.transaction().execute(async (tx) => {
    const now = context.clock.now();
    requireOutsider(await findDelivery(tx, deliveryId), operatorId);
    const { amountCents } = failedCall(await change(tx, now, deliveryId));
    const detail = [formatCents(amountCents), reason].filter(Boolean).join(": ");
    await logOperatorAction(tx, now, { operatorId, action, targetId: deliveryId, detail });
  });
  await advancePayment(context, deliveryId);
}

export async function retryStuck(
  context: Context,
  operatorId: string,
  deliveryId: string,
): Promise<ReplyOf<typeof retryStuckPayment>> {
  await act(context, { operatorId, deliveryId, action: "Retried a payment" }, retryPayment);
  const stillStuck = await context.db
    .selectFrom("payments")
    .select("intent")
    .where("deliveryId", "=", deliveryId)
    .where("stuck", "=", true)
    .executeTakeFirst();
  if (!stillStuck) return { outcome: "succeeded" };
  return { outcome: stillStuck.intent ? "unknown" : "declined" };
}

export const writeOffStuck = (
  context: Context,
  operatorId: string,
  deliveryId: string,
  reason: string,
): Promise<void> => act(context, { operatorId, deliveryId, action: "Wrote off a charge", reason }, writeOffPayment);
