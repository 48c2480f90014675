import type { PaymentRow, Transaction } from "@server/adapters/database";

import { freezeEarning, settleEarning } from "./earnings";
import { addPendingEntry } from "./entries";
import { noFailure } from "./payment-plan";
import { paymentInUse, postFor, savePayment } from "./payment-rows";

interface Settlement {
  deliveryId: string;
  shipperId: string;
  travelerId: string | null;
  feeCents: number;
  refundCents: number;
  travelerPayCents: number;
}

async function settleFee(tx: Transaction, now: Date, payment: PaymentRow, refundCents: number): Promise<void> {
  const { deliveryId, shipperId: userId } = payment;
  if (payment.refundCents === refundCents) return;
  if (payment.refundCents) throw new Error(`The refund for Delivery ${deliveryId} was already decided`);
  const isCorrection = payment.refundCents !== null;
  if (isCorrection) await postFor(tx, now, payment, { kind: "settlement_reversal" });
  await postFor(tx, now, payment, { kind: "settlement", refundCents, round: isCorrection ? 1 : 0 });
  if (refundCents > 0) await addPendingEntry(tx, now, { userId, deliveryId, type: "refund", amountCents: refundCents });
}

/**
 * Divides the fee and records the gateway's next call. Call it in the transaction that ends the Delivery, with its row
 * locked, and `advancePayment` after the commit. A dispute's end corrects what an earlier delivery settled.
 */
export async function settleDelivery(tx: Transaction, now: Date, settlement: Settlement): Promise<void> {
  const { deliveryId, shipperId, travelerId, feeCents, refundCents, travelerPayCents } = settlement;
  const payment = await paymentInUse(tx, deliveryId);
  const fits = (cents: number): boolean => Number.isInteger(cents) && cents >= 0 && cents <= feeCents;
  if (
    payment.shipperId !== shipperId ||
    payment.feeCents !== feeCents ||
    !fits(refundCents) ||
    !fits(travelerPayCents)
  ) {
    throw new Error(`The settlement of Delivery ${deliveryId} does not fit its payment`);
  }
  await settleFee(tx, now, payment, refundCents);
  await savePayment(tx, now, { ...payment, ...noFailure, refundCents, frozen: false });
  if (travelerId) await settleEarning(tx, now, { deliveryId, userId: travelerId, cents: travelerPayCents });
  else if (travelerPayCents > 0) throw new Error(`Delivery ${deliveryId} has no Traveler to pay`);
}

/** Call it in the transaction that opens a dispute. It refuses with a 409 if the earning has just been released. */
export async function freezeMoney(tx: Transaction, deliveryId: string): Promise<void> {
  await tx
    .updateTable("payments")
    .set({ frozen: true })
    .where("deliveryId", "=", deliveryId)
    .where("inUse", "=", true)
    .execute();
  await freezeEarning(tx, deliveryId);
}
