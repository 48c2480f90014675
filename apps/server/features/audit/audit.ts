import { sql } from "kysely";

import type { AuditReport } from "@tagalong/contract";

import type { Database, Transaction } from "@server/adapters/database";

import { bookChecks } from "./book-checks";
import { type Slice, compareHolds, comparePayouts } from "./gateway-checks";

const PROBLEMS_NAMED = 20;
const RECORDS_PER_SLICE = 50_000;

type Check = AuditReport["checks"][number];

async function countRecords(db: Database): Promise<AuditReport["counts"]> {
  const count = async (table: string): Promise<number> => {
    const { rows } = await sql<{ count: number }>`select count(*) from ${sql.table(table)}`.execute(db);
    return rows[0]?.count ?? 0;
  };
  return {
    postings: await count("postings"),
    deliveries: await count("deliveries"),
    gatewayRecords: (await count("gateway.holds")) + (await count("gateway.payouts")),
  };
}

async function checkBooks(db: Database, name: string, query: string): Promise<Check> {
  const { rows } = await sql<{ problem: string; total: number }>`
    select problem, count(*) over () as total from (${sql.raw(query)}) as found
    order by problem limit ${sql.lit(PROBLEMS_NAMED)}`.execute(db);
  return { name, problemCount: rows[0]?.total ?? 0, problems: rows.map(({ problem }) => problem) };
}

async function checkGateway(db: Database, slices: number): Promise<Check> {
  const check: Check = { name: "The books agree with the gateway", problemCount: 0, problems: [] };
  for (let index = 0; index < slices; index += 1) {
    const slice: Slice = { index, of: slices };
    const found = [...(await compareHolds(db, slice)), ...(await comparePayouts(db, slice))];
    check.problemCount += found.length;
    check.problems = [...check.problems, ...found].slice(0, PROBLEMS_NAMED);
  }
  return check;
}

export async function auditSnapshot(tx: Transaction, recordsPerSlice = RECORDS_PER_SLICE): Promise<AuditReport> {
  // Every check reads whole tables. With stale statistics, a nested loop would read one again for each row.
  await sql`select set_config('enable_nestloop', 'off', true), set_config('jit', 'off', true)`.execute(tx);
  const counts = await countRecords(tx);
  const checks: Check[] = [];
  for (const [name, query] of Object.entries(bookChecks)) checks.push(await checkBooks(tx, name, query));
  checks.push(await checkGateway(tx, 1 + Math.floor(counts.gatewayRecords / recordsPerSlice)));
  return { ok: checks.every(({ problemCount }) => problemCount === 0), counts, checks };
}

/** Reads one snapshot and locks no row, so it is exact while servers keep writing. */
export const runAudit = (db: Database): Promise<AuditReport> =>
  db.transaction().setIsolationLevel("repeatable read").setAccessMode("read only").execute(auditSnapshot);
