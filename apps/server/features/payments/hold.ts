import { randomUUID } from "node:crypto";

import { after } from "@tagalong/contract";

import type { PaymentRow, Transaction } from "@server/adapters/database";
import type { GatewayReply } from "@server/adapters/payment-gateway";
import type { Context } from "@server/context";
import { invalidField } from "@server/lib/errors";

import { carryOutIntents } from "./advance";
import { REPEATABLE_FOR_MS, afterAuthorization, awaitsAuthorization } from "./authorization";
import { addPendingEntry } from "./entries";
import { ASK_AGAIN_MS, askGateway } from "./gateway-calls";
import { keyOf, noFailure } from "./payment-plan";
import { latestOf, lockPayments, postFor, savePayment } from "./payment-rows";

interface HoldRequest {
  deliveryId: string;
  shipperId: string;
  feeCents: number;
  paymentMethod: string;
}
type OpenDraft = (tx: Transaction, paymentId: string) => Promise<boolean>;
type HoldOutcome = "held" | "declined" | "unknown" | "unused";

/** The attempt to make or to join, or null if the Delivery is paid for. */
async function recordIntent(tx: Transaction, now: Date, request: HoldRequest): Promise<PaymentRow | null> {
  const { paymentMethod: cardToken, ...terms } = request;
  const attempts = await lockPayments(tx, terms.deliveryId);
  if (attempts.some(({ inUse }) => inUse)) return null;

  const dueAt = after(now, ASK_AGAIN_MS);
  const unanswered = attempts.filter(
    ({ state, feeCents, createdAt }) =>
      state === "authorizing" && feeCents === terms.feeCents && now < after(createdAt, REPEATABLE_FOR_MS),
  );
  // An attempt with another card is seen through first, unless it has timed out: only one hold is wanted.
  const joined =
    unanswered.find((attempt) => attempt.cardToken === cardToken) ??
    unanswered.find(({ failure, createdAt }) => !failure && now < after(createdAt, ASK_AGAIN_MS));
  if (joined) return savePayment(tx, now, { ...joined, dueAt });

  return tx
    .insertInto("payments")
    .values({
      ...terms,
      ...noFailure,
      id: randomUUID(),
      cardToken,
      state: "authorizing",
      inUse: false,
      frozen: false,
      refunded: false,
      writtenOff: false,
      intent: "authorize",
      intentNumber: 1,
      dueAt,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function recordOutcome(
  tx: Transaction,
  now: Date,
  asked: PaymentRow,
  reply: GatewayReply | "unknown",
  open: OpenDraft,
): Promise<{ payment: PaymentRow; isPaid: boolean }> {
  const { deliveryId } = asked;
  const attempts = await lockPayments(tx, deliveryId);
  const isPaid = attempts.some(({ inUse }) => inUse);
  const payment = latestOf(asked, attempts);
  if (reply === "unknown" && payment.state === "authorizing") {
    return { isPaid, payment: await savePayment(tx, now, { ...payment, failure: "timeout" }) };
  }
  if (reply === "unknown" || !awaitsAuthorization(payment)) return { isPaid, payment };

  const inUse = !isPaid && reply.status === "succeeded" && (await open(tx, reply.paymentId));
  if (inUse) {
    const { shipperId: userId, feeCents: amountCents } = payment;
    await postFor(tx, now, payment, { kind: "hold" });
    await addPendingEntry(tx, now, { userId, deliveryId, type: "charge", amountCents });
  }
  const saved = await savePayment(tx, now, { ...afterAuthorization(payment, reply), inUse });
  return { isPaid: isPaid || inUse, payment: saved };
}

/**
 * Holds the fee on the card. `open` makes the draft open, in the transaction that records the hold; if it answers
 * false, the hold is voided. Parallel and repeated calls for one Delivery share one authorization.
 */
export async function holdFee(context: Context, request: HoldRequest, open: OpenDraft): Promise<HoldOutcome> {
  const { db, clock, gateway } = context;
  const attempt = await db.transaction().execute((tx) => recordIntent(tx, clock.now(), request));
  if (!attempt) return "held";

  const paymentMethod = attempt.cardToken ?? request.paymentMethod;
  const terms = { key: keyOf(attempt), deliveryId: attempt.deliveryId, amountCents: attempt.feeCents, paymentMethod };
  const reply = await askGateway(context, () => gateway.authorize(terms));
  const { payment, isPaid } = await db
    .transaction()
    .execute((tx) => recordOutcome(tx, clock.now(), attempt, reply, open));
  if (payment.intent === "void") await carryOutIntents(context, payment);

  if (isPaid) return "held";
  if (paymentMethod !== request.paymentMethod) return holdFee(context, request, open);
  if (payment.failure === "unknown_method") throw invalidField("paymentMethod", "Choose one of the listed cards");
  if (!awaitsAuthorization(payment)) return "unused";
  return payment.failure === "timeout" ? "unknown" : "declined";
}
