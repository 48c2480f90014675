import type { PaymentRow, Transaction } from "@server/adapters/database";
import { ApiError } from "@server/lib/errors";

import { endEntries } from "./entries";
import { noFailure, withNextIntent } from "./payment-plan";
import { lockPayments, postFor, savePayment } from "./payment-rows";

/** A charge whose last try has no known outcome may yet succeed, and a disputed one may not be owed at all. */
export const canWriteOff = ({ state, intent, frozen, refundCents }: PaymentRow): boolean =>
  state === "held" && !intent && !frozen && refundCents !== null;

async function lockStuckPayment(tx: Transaction, deliveryId: string): Promise<PaymentRow> {
  const payment = (await lockPayments(tx, deliveryId)).find(({ stuck }) => stuck);
  if (!payment) throw new ApiError(409, "not_stuck", "This payment is no longer stuck");
  return payment;
}

/** Records one more try. Call `advancePayment` after the commit. */
export async function retryPayment(tx: Transaction, now: Date, deliveryId: string): Promise<PaymentRow> {
  return savePayment(tx, now, withNextIntent(await lockStuckPayment(tx, deliveryId), now));
}

/** The earning stands and the platform bears the loss. `advancePayment` then lets the hold go. */
export async function writeOffPayment(tx: Transaction, now: Date, deliveryId: string): Promise<PaymentRow> {
  const payment = await lockStuckPayment(tx, deliveryId);
  if (!canWriteOff(payment)) {
    throw new ApiError(
      409,
      "cannot_write_off",
      "Only a charge that was refused and is not disputed can be written off",
    );
  }
  await postFor(tx, now, payment, { kind: "write_off", refundCents: payment.refundCents ?? 0 });
  await endEntries(tx, deliveryId, ["charge", "refund"], "failed");
  return savePayment(tx, now, { ...payment, ...noFailure, writtenOff: true });
}
