import { stringify } from "csv-stringify/sync";

import type { Account, Database } from "@server/adapters/database";

const ROWS_PER_READ = 2000;
// Without this mark, Excel reads the file in the system's old encoding.
const BYTE_ORDER_MARK = "\uFEFF";

const accountNames: Record<Account, string> = {
  cardHolds: "card_holds",
  cash: "cash",
  escrow: "escrow",
  refundsDue: "refunds_due",
  earningsPending: "earnings_pending",
  earningsAvailable: "earnings_available",
  payoutsDue: "payouts_due",
  revenue: "revenue",
  losses: "losses",
};
const accounts = Object.entries(accountNames) as [Account, string][];
const header = [
  "posting",
  "time",
  "kind",
  "account",
  "debit_cents",
  "credit_cents",
  "user",
  "delivery",
  "payout",
  "item",
];

const toCsv = (rows: unknown[][]): string =>
  stringify(rows, { escape_formulas: true, record_delimiter: "windows", quoted_match: /[;\t\n]/ });

/** A line for each account that a posting touches. A posting is read whole, so debits equal credits in any export. */
export async function* journalCsv(db: Database): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + toCsv([header]);
  for (let lastId: number | undefined = 0; lastId !== undefined;) {
    const postings = await readAfter(db, lastId);
    yield toCsv(
      postings.flatMap((posting) => {
        const { id, postedAt, kind, userId, deliveryId, payoutId, itemTitle } = posting;
        return accounts
          .filter(([account]) => posting[account] !== 0)
          .map(([account, name]) => {
            const sides = [Math.max(posting[account], 0), Math.max(-posting[account], 0)];
            return [id, postedAt.toISOString(), kind, name, ...sides, userId, deliveryId, payoutId, itemTitle];
          });
      }),
    );
    lastId = postings[ROWS_PER_READ - 1]?.id;
  }
}

const readAfter = (db: Database, lastId: number) =>
  db
    .selectFrom("postings")
    .selectAll()
    .select((eb) => eb.selectFrom("deliveries").select("itemTitle").whereRef("id", "=", "deliveryId").as("itemTitle"))
    .where("id", ">", lastId)
    .orderBy("id")
    .limit(ROWS_PER_READ)
    .execute();
