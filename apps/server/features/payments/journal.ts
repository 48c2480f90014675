import { sql } from "kysely";

import type { Account, Database, PostingKind } from "@server/adapters/database";

type Transfer = readonly [debit: Account, credit: Account];

/** Each kind of posting moves its amount between two accounts. */
const transfers = {
  hold: ["cardHolds", "escrow"],
  capture: ["cash", "cardHolds"],
  void: ["refundsDue", "cardHolds"],
  refund: ["refundsDue", "cash"],
  write_off: ["losses", "cardHolds"],
  settlement: ["escrow", "revenue"],
  settlement_reversal: ["revenue", "escrow"],
  earning: ["revenue", "earningsPending"],
  earning_reversal: ["earningsPending", "revenue"],
  release: ["earningsPending", "earningsAvailable"],
  payout: ["earningsAvailable", "payoutsDue"],
  payout_paid: ["payoutsDue", "cash"],
  payout_failed: ["payoutsDue", "earningsAvailable"],
  forfeit: ["earningsAvailable", "revenue"],
} as const satisfies Record<PostingKind, Transfer>;

/** These also move the part of the fee that is the Shipper's refund. */
const refundTransfers: Partial<Record<PostingKind, Transfer>> = {
  settlement: ["revenue", "refundsDue"],
  settlement_reversal: ["refundsDue", "revenue"],
  write_off: ["refundsDue", "losses"],
};

export interface Posting {
  kind: PostingKind;
  userId: string;
  cents: number;
  refundCents?: number;
  deliveryId?: string | null;
  payoutId?: string;
  round?: number;
}

/** The one way into the journal. Call it in the transaction of the change that it records. */
export async function post(db: Database, now: Date, posting: Posting): Promise<void> {
  const { kind, userId, cents, refundCents = 0, deliveryId = null, payoutId = null, round = 0 } = posting;
  const share = (account: Account, transfer: Transfer | undefined): number => {
    if (account === transfer?.[0]) return 1;
    return account === transfer?.[1] ? -1 : 0;
  };
  const to = (account: Account): number =>
    share(account, transfers[kind]) * cents + share(account, refundTransfers[kind]) * refundCents;

  await sql`
    insert into postings (posted_at, kind, round, user_id, delivery_id, payout_id, card_holds, cash, escrow,
      refunds_due, earnings_pending, earnings_available, payouts_due, revenue, losses)
    values (${now}, ${kind}, ${round}, ${userId}, ${deliveryId}, ${payoutId}, ${to("cardHolds")}, ${to("cash")},
      ${to("escrow")}, ${to("refundsDue")}, ${to("earningsPending")}, ${to("earningsAvailable")},
      ${to("payoutsDue")}, ${to("revenue")}, ${to("losses")})`.execute(db);
}
