import { type RawBuilder, sql } from "kysely";

import type { Database } from "@server/adapters/database";
import { gatewayRecords } from "@server/adapters/payment-gateway";

/** The two sides are read apart and compared here, one slice at a time so that memory stays bounded. */
export interface Slice {
  index: number;
  of: number;
}

const inSlice = (column: string, { index, of }: Slice): RawBuilder<boolean> =>
  sql`(hashtext(${sql.ref(column)}::text) & 2147483647) % ${of} = ${index}`;

/** What the gateway may say of a payment in each state of the books, and while each call is unanswered. */
const agreeing: Record<string, string[]> = {
  held: ["held", "lapsed"],
  captured: ["captured"],
  released: ["voided", "lapsed"],
  capture: ["captured"],
  void: ["voided"],
};

export async function compareHolds(db: Database, slice: Slice): Promise<string[]> {
  const holds = await gatewayRecords(db)
    .selectFrom("gateway.holds")
    .selectAll()
    .where(inSlice("reference", slice))
    .execute();
  const payments = await db
    .selectFrom("payments")
    .select(["id", "deliveryId", "gatewayPaymentId", "feeCents", "state", "intent", "inUse", "refundCents", "refunded"])
    .where("state", "<>", "refused")
    .where(inSlice("deliveryId", slice))
    .execute();

  const problems: string[] = [];
  const unmatched = new Map(holds.map((hold) => [hold.id, hold]));
  const unanswered = new Map<string, number>();
  for (const { id, deliveryId, gatewayPaymentId, feeCents, state, intent, inUse, refundCents, refunded } of payments) {
    const terms = `${deliveryId} ${feeCents}`;
    if (state === "authorizing") {
      unanswered.set(terms, (unanswered.get(terms) ?? 0) + 1);
      continue;
    }
    const report = (fault: string): number => problems.push(`Payment ${id} of Delivery ${deliveryId}: ${fault}`);
    const hold = unmatched.get(gatewayPaymentId ?? "");
    unmatched.delete(gatewayPaymentId ?? "");
    const statuses = [state, intent].flatMap((word) => agreeing[word ?? ""] ?? []);
    const refunds = [refunded ? refundCents : 0, intent === "refund" ? refundCents : null];
    if (!hold) report("the gateway has no such hold");
    else if (`${hold.reference} ${hold.amountCents}` !== terms) report(`the gateway holds ${hold.amountCents} cents`);
    else if (!statuses.includes(hold.status)) report(`it is ${state} here, and ${hold.status} at the gateway`);
    else if (hold.status === "captured" && !inUse) report("an unused hold was captured");
    else if (!refunds.includes(hold.refundedCents)) report(`the gateway refunded ${hold.refundedCents} cents`);
  }

  for (const { id, reference, amountCents, status } of unmatched.values()) {
    const terms = `${reference} ${amountCents}`;
    const awaited = status === "held" ? (unanswered.get(terms) ?? 0) : 0;
    if (awaited > 0) unanswered.set(terms, awaited - 1);
    else problems.push(`The gateway has ${id} ${status} for ${amountCents} cents, and the books do not`);
  }
  return problems;
}

export async function comparePayouts(db: Database, slice: Slice): Promise<string[]> {
  const records = await gatewayRecords(db)
    .selectFrom("gateway.payouts")
    .selectAll()
    .where(inSlice("key", slice))
    .execute();
  const entries = await db
    .selectFrom("ledgerEntries")
    .select(["id", "amountCents", "status"])
    .where("type", "=", "payout")
    .where(inSlice("id", slice))
    .execute();

  const problems: string[] = [];
  const sent = new Map(records.map(({ key, amountCents }) => [key, amountCents]));
  for (const { id, amountCents, status } of entries) {
    const sentCents = sent.get(id) ?? 0;
    sent.delete(id);
    const agrees = sentCents === 0 ? status !== "paid" : status !== "failed" && sentCents === amountCents;
    if (!agrees) problems.push(`Payout ${id} of ${amountCents} cents is ${status}, and the gateway sent ${sentCents}`);
  }
  for (const [key, cents] of sent) problems.push(`The gateway sent ${cents} cents as ${key}, and the books did not`);
  return problems;
}
