import { sql } from "kysely";
import pMap from "p-map";

import { after } from "@tagalong/contract";

import type { BookTables } from "@server/adapters/database";
import type { Context } from "@server/context";

import { ASK_AGAIN_MS } from "./gateway-calls";

/**
 * Takes up a batch of due rows, oldest first. A claim only moves `dueAt` on, so no lock is held during a gateway call,
 * and a row whose server dies falls due again.
 */
export async function workOnDue<Table extends "payments" | "payouts">(
  { db, clock }: Context,
  table: Table,
  work: (row: BookTables[Table]) => Promise<void>,
): Promise<number> {
  const now = clock.now();
  const { rows } = await sql<BookTables[Table]>`
    with claimed as (
      update ${sql.table(table)} set due_at = ${after(now, ASK_AGAIN_MS)}
      where id = any(array(
        select id from ${sql.table(table)} where due_at <= ${now}
        order by due_at, created_at limit 32 for no key update skip locked))
      returning *)
    select * from claimed order by created_at`.execute(db);
  await pMap(rows, work, { concurrency: 4, stopOnError: false });
  return rows.length;
}
