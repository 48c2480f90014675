import { sql } from "kysely";

import type { Database } from "@server/adapters/database";

export interface Table {
  /** With its schema, quoted where SQL needs it, as are the columns. */
  name: string;
  /** All but generated ones. */
  columns: string[];
  /** Those that hold a transaction id, which means nothing in another database. */
  stampColumns: string[];
}

const isOurSchema = sql`nspname !~ '^pg_' and nspname <> 'information_schema'`;

/** Read from the database, so that a new table is backed up with no change here. Extensions keep their own. */
export async function listTables(db: Database): Promise<Table[]> {
  const columns = sql`select quote_ident(attname) from pg_attribute
    where attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = ''`;
  const { rows } = await sql<Table>`
    select format('%I.%I', nspname, relname) as name,
      array(${columns} order by attnum) as columns,
      array(${columns} and atttypid = 'xid8'::regtype) as stamp_columns
    from pg_class join pg_namespace on pg_namespace.oid = relnamespace
    where relkind = 'r' and ${isOurSchema}
      and not exists (select from pg_depend where objid = pg_class.oid and deptype = 'e')
    order by 1`.execute(db);
  return rows;
}

export async function readSequences(db: Database): Promise<Record<string, string>> {
  const { rows } = await sql<{ name: string; value: string | null }>`
    select format('%I.%I', nspname, relname) as name, pg_sequence_last_value(pg_class.oid)::text as value
    from pg_class join pg_namespace on pg_namespace.oid = relnamespace where relkind = 'S' and ${isOurSchema}`.execute(
    db,
  );
  return Object.fromEntries(rows.flatMap(({ name, value }) => (value ? [[name, value]] : [])));
}

export async function listForeignKeys(db: Database, tables: Table[]): Promise<{ drop: string; add: string }[]> {
  const { rows } = await sql<{ drop: string; add: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint
    where contype = 'f' and conrelid = any(${tables.map(({ name }) => name)}::text[]::regclass[])`.execute(db);
  return rows;
}

/** For this transaction: values are written as any database reads them, and no time limit cuts a table short. */
export async function useExactText(tx: Database): Promise<void> {
  await sql`set local datestyle = 'ISO'; set local extra_float_digits = 3; set local statement_timeout = 0`.execute(tx);
}
