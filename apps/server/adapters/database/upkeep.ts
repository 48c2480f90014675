import { type Kysely, sql } from "kysely";

import type { Tables } from "./tables";

/**
 * What PostgreSQL's background processes would do, which the embedded database does not have: vacuum and analyze by
 * autovacuum's thresholds, and a checkpoint, without which the log and the time to recover from it grow without end.
 */
export async function tendEmbeddedDatabase(db: Kysely<Tables>): Promise<void> {
  await sql`select pg_stat_force_next_flush()`.execute(db);
  const { rows } = await sql<{ statement: string }>`
    select format('%s %I.%I', command, schemaname, stats.relname) as statement
    from pg_stat_all_tables stats join pg_class on pg_class.oid = relid,
    lateral (select case
      when n_dead_tup > 50 + 0.2 * reltuples or n_ins_since_vacuum > 1000 + 0.2 * reltuples
        or age(relfrozenxid) > 200000000 then 'vacuum analyze'
      when n_mod_since_analyze > 50 + 0.1 * reltuples then 'analyze' end as command) due
    where command is not null and relkind = 'r'`.execute(db);
  // One table at a time, so that requests get their turn in between.
  for (const { statement } of rows) await sql.raw(statement).execute(db);
  await sql`checkpoint`.execute(db);
}
