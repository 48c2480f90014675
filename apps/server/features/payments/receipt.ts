import { type CardPayment, type LedgerEntry, type Receipt, travelerShareCents } from "@tagalong/contract";

import type { Database, PaymentRow } from "@server/adapters/database";
import { notFound } from "@server/lib/errors";

import { selectEntries, toLedgerEntry } from "./entries";

function statusOf({ state, writtenOff }: PaymentRow): CardPayment["status"] {
  if (writtenOff) return "written_off";
  if (state === "captured") return "charged";
  return state === "released" ? "released" : "held";
}

function toCardPayment(payment: PaymentRow, entries: LedgerEntry[]): CardPayment {
  const refund = entries.find(({ type }) => type === "refund");
  return {
    cardLabel: payment.cardLabel ?? "Card",
    status: statusOf(payment),
    heldAt: payment.createdAt.toISOString(),
    chargedCents: payment.state === "captured" ? payment.feeCents : 0,
    chargedAt: payment.capturedAt?.toISOString() ?? null,
    refund: refund ? { amountCents: refund.amountCents, status: refund.status } : null,
    totalCents: payment.writtenOff ? 0 : payment.feeCents - (payment.refundCents ?? 0),
  };
}

/** Both parties' sides. */
export async function readDeliveryMoney(
  db: Database,
  deliveryId: string,
): Promise<{ payment: CardPayment | null; entries: LedgerEntry[] }> {
  const inUse = db.selectFrom("payments").selectAll().where("deliveryId", "=", deliveryId).where("inUse", "=", true);
  const payment = await inUse.executeTakeFirst();
  const rows = await selectEntries(db).where("deliveryId", "=", deliveryId).orderBy("position").execute();
  const entries = rows.map(toLedgerEntry);
  return { payment: payment ? toCardPayment(payment, entries) : null, entries };
}

export async function readReceipt(db: Database, viewerId: string, deliveryId: string): Promise<Receipt> {
  const { shipperId, state, itemTitle, feeCents } = await db
    .selectFrom("deliveries")
    .select(["shipperId", "state", "itemTitle", "feeCents"])
    .where("id", "=", deliveryId)
    .where("discardedAt", "is", null)
    .where((eb) => eb("shipperId", "=", viewerId).or("travelerId", "=", viewerId))
    .executeTakeFirstOrThrow(notFound);
  const money = await readDeliveryMoney(db, deliveryId);
  const entries = money.entries.filter(({ userId }) => userId === viewerId);
  const isShipper = shipperId === viewerId;
  return {
    deliveryId,
    itemTitle,
    viewerRole: isShipper ? "shipper" : "traveler",
    feeCents,
    shareCents: travelerShareCents(feeCents),
    isFrozen: state === "disputed",
    payment: isShipper ? money.payment : null,
    earning: entries.find(({ type, status }) => type === "earning" && status !== "failed") ?? null,
    entries,
  };
}
