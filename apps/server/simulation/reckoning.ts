import type { Database } from "@server/adapters/database";
import { gatewayRecords } from "@server/adapters/payment-gateway";

import type { Cast } from "./cast";

function totalsOf(amounts: [key: string | undefined, cents: number][]): (key: string) => number {
  const totals = new Map<string | undefined, number>();
  for (const [key, cents] of amounts) totals.set(key, (totals.get(key) ?? 0) + cents);
  return (key) => totals.get(key) ?? 0;
}

/** Once all is quiet: compares what the gateway really moved, and what wallets show, with what the actors expect. */
export async function reckon(db: Database, { members, expected, writtenOff, payouts }: Cast): Promise<string[]> {
  const holds = await gatewayRecords(db).selectFrom("gateway.holds").selectAll().execute();
  const sent = await gatewayRecords(db).selectFrom("gateway.payouts").selectAll().execute();
  const wallets = await db.selectFrom("wallets").selectAll().execute();
  const deliveries = await db.selectFrom("deliveries").select(["id", "state"]).execute();
  const pending = await db.selectFrom("ledgerEntries").selectAll().where("status", "=", "pending").execute();

  const captured = holds.filter(({ status }) => status === "captured");
  const chargedFor = totalsOf(captured.map((hold) => [hold.reference, hold.amountCents - hold.refundedCents]));
  const earnedBy = totalsOf([...expected.values()].map((end) => [end.travelerId, end.travelerGetsCents]));
  const sentTo = totalsOf(sent.map(({ key, amountCents }) => [payouts.get(key), amountCents]));
  const heldFor = totalsOf(wallets.map(({ userId, availableCents }) => [userId, availableCents]));

  const problems = [
    ...holds.filter(({ status }) => status === "held").map(({ reference }) => `Delivery ${reference} still has a hold`),
    ...pending.map(
      ({ type, userId, deliveryId }) => `A ${type} of ${userId} is still pending (Delivery ${deliveryId})`,
    ),
  ];
  for (const { id, state } of deliveries) {
    const end = expected.get(id);
    const cents = writtenOff.has(id) ? 0 : end?.shipperPaysCents;
    if (state !== end?.state) problems.push(`Delivery ${id} is ${state}, not ${end?.state}`);
    if (chargedFor(id) !== cents)
      problems.push(`Delivery ${id} cost its Shipper ${chargedFor(id)} cents, not ${cents}`);
  }
  for (const { id } of members) {
    const has = sentTo(id) + heldFor(id);
    if (has !== earnedBy(id)) problems.push(`${id} earned ${earnedBy(id)} cents, and has ${has}`);
  }
  return problems;
}
