import type { PaymentRow, Transaction } from "@server/adapters/database";

import { type Posting, post } from "./journal";
import { planned } from "./payment-plan";

/**
 * The Delivery's row guards all of its money, and is always locked first. Resolves to every attempt to pay for it.
 * A payment's `dueAt` alone may change without this lock.
 */
export async function lockPayments(tx: Transaction, deliveryId: string): Promise<PaymentRow[]> {
  await tx.selectFrom("deliveries").select("id").where("id", "=", deliveryId).forNoKeyUpdate().execute();
  return tx.selectFrom("payments").selectAll().where("deliveryId", "=", deliveryId).execute();
}

export function latestOf({ id }: PaymentRow, attempts: PaymentRow[]): PaymentRow {
  const payment = attempts.find((attempt) => attempt.id === id);
  if (!payment) throw new Error(`Payment ${id} is missing`);
  return payment;
}

export const lockAgain = async (tx: Transaction, payment: PaymentRow): Promise<PaymentRow> =>
  latestOf(payment, await lockPayments(tx, payment.deliveryId));

/** For a caller who has the Delivery locked. */
export const paymentInUse = (tx: Transaction, deliveryId: string): Promise<PaymentRow> =>
  tx
    .selectFrom("payments")
    .selectAll()
    .where("deliveryId", "=", deliveryId)
    .where("inUse", "=", true)
    .executeTakeFirstOrThrow(() => new Error(`Delivery ${deliveryId} was never paid for`));

export async function savePayment(tx: Transaction, now: Date, changed: PaymentRow): Promise<PaymentRow> {
  const payment = planned(changed, now);
  const { id, deliveryId, shipperId, feeCents, createdAt, ...changes } = payment;
  await tx.updateTable("payments").set(changes).where("id", "=", id).execute();
  return payment;
}

/** Posts the whole fee on the Shipper's side, unless `posting` says otherwise. */
export const postFor = (
  tx: Transaction,
  now: Date,
  { deliveryId, shipperId, feeCents }: PaymentRow,
  posting: Pick<Posting, "kind"> & Partial<Posting>,
): Promise<void> => post(tx, now, { deliveryId, userId: shipperId, cents: feeCents, ...posting });
