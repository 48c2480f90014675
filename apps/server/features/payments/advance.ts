import { SECOND } from "@tagalong/contract";

import type { PaymentRow, Transaction } from "@server/adapters/database";
import type { GatewayReply, PaymentGateway } from "@server/adapters/payment-gateway";
import type { Context, DueTask } from "@server/context";
import { notifyDesk } from "@server/features/notices";

import { lookUpAuthorization } from "./authorization";
import { workOnDue } from "./claim-due";
import { endEntries } from "./entries";
import { askGateway } from "./gateway-calls";
import { afterDecline, keyOf, noFailure } from "./payment-plan";
import { lockAgain, postFor, savePayment } from "./payment-rows";

function callFor(gateway: PaymentGateway, payment: PaymentRow): Promise<GatewayReply> {
  const request = { key: keyOf(payment), paymentId: payment.gatewayPaymentId ?? "" };
  if (payment.intent === "refund") return gateway.refund({ ...request, amountCents: payment.refundCents ?? 0 });
  return payment.intent === "capture" ? gateway.capture(request) : gateway.void(request);
}

async function recordSuccess(tx: Transaction, now: Date, payment: PaymentRow): Promise<PaymentRow> {
  const done = { ...payment, ...noFailure, intent: null };
  if (payment.intent === "capture") {
    await postFor(tx, now, payment, { kind: "capture" });
    await endEntries(tx, payment.deliveryId, ["charge"], "paid");
    return { ...done, state: "captured", capturedAt: now };
  }
  if (payment.intent === "refund") {
    await postFor(tx, now, payment, { kind: "refund", cents: payment.refundCents ?? 0 });
    await endEntries(tx, payment.deliveryId, ["refund"], "paid");
    return { ...done, refunded: true };
  }
  if (payment.inUse && !payment.writtenOff) {
    await postFor(tx, now, payment, { kind: "void" });
    await endEntries(tx, payment.deliveryId, ["charge", "refund"], "paid");
  }
  return { ...done, state: "released" };
}

/** Null if another server recorded this intent's outcome first. */
async function recordReply(context: Context, tx: Transaction, asked: PaymentRow, reply: GatewayReply) {
  const now = context.clock.now();
  const payment = await lockAgain(tx, asked);
  if (!payment.intent || payment.intentNumber !== asked.intentNumber) return null;
  const isGone = reply.status === "declined" && (reply.reason === "lapsed" || reply.reason === "voided");
  if (reply.status === "succeeded" || (payment.intent === "void" && isGone)) {
    return savePayment(tx, now, await recordSuccess(tx, now, payment));
  }
  const declined = await savePayment(tx, now, afterDecline(payment, reply.reason, now));
  if (declined.stuck && !payment.stuck) {
    const delivery = tx.selectFrom("deliveries").select("travelerId").where("id", "=", payment.deliveryId);
    const { travelerId } = await delivery.executeTakeFirstOrThrow();
    await notifyDesk(context, tx, "payment", [payment.shipperId, travelerId]);
  }
  return declined;
}

/** Calls and records until the payment has no open intent, or the gateway stops answering. */
export async function carryOutIntents(context: Context, start: PaymentRow): Promise<void> {
  const { db, gateway, log } = context;
  let payment = start.intent === "authorize" ? await lookUpAuthorization(context, start) : start;
  while (payment?.intent) {
    const asked = payment;
    const reply = await askGateway(context, () => callFor(gateway, asked));
    if (reply === "unknown") return;
    payment = await db.transaction().execute((tx) => recordReply(context, tx, asked, reply));
    if (payment?.stuck) log.warn({ deliveryId: payment.deliveryId }, "a payment is stuck, and waits for an operator");
  }
}

/** Call it after the commit that ended a Delivery. Whatever the gateway leaves unanswered, due work takes up. */
export async function advancePayment(context: Context, deliveryId: string): Promise<void> {
  const open = await context.db
    .selectFrom("payments")
    .selectAll()
    .where("deliveryId", "=", deliveryId)
    .where("intent", "<>", "authorize")
    .execute();
  for (const payment of open) await carryOutIntents(context, payment);
}

function advanceDuePayments(context: Context): Promise<number> {
  const openIntent = (payment: PaymentRow): Promise<PaymentRow> =>
    context.db.transaction().execute(async (tx) => savePayment(tx, context.clock.now(), await lockAgain(tx, payment)));
  return workOnDue(context, "payments", async (payment) =>
    carryOutIntents(context, payment.intent ? payment : await openIntent(payment)),
  );
}

export const duePayments: DueTask = { name: "advance payments", everyMs: 2 * SECOND, run: advanceDuePayments };
