import { type Kysely, sql } from "kysely";

import { SetupError } from "@server/lib/errors";

import { migrations } from "./migrations";
import type { Tables } from "./tables";

/** Applies what is missing, all or nothing. Servers that start together take turns. */
export async function migrate(db: Kysely<Tables>): Promise<void> {
  await db.transaction().execute(async (tx) => {
    await sql`select pg_advisory_xact_lock(hashtext('tagalong migrations'))`.execute(tx);
    await sql`create table if not exists migrations (name text primary key)`.execute(tx);
    const applied = (await tx.selectFrom("migrations").select("name").execute()).map(({ name }) => name);

    const unknown = applied.find((name) => !(name in migrations));
    if (unknown)
      throw new SetupError(`This data is from a newer release (it has ${unknown}). Upgrade Tagalong to open it.`);

    for (const [name, statements] of Object.entries(migrations)) {
      if (applied.includes(name)) continue;
      await sql.raw(statements).execute(tx);
      await tx.insertInto("migrations").values({ name }).execute();
    }
  });
}
