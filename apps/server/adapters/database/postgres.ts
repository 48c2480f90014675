import type { PostgresPool, PostgresPoolClient } from "kysely";
import pg from "pg";

import { SECOND } from "@tagalong/contract";

import { ApiError, SetupError } from "@server/lib/errors";

import { plannerSettings, poolClient } from "./pool";

const MAX_CONNECTIONS = 20;
const MAX_PREPARED_STATEMENTS = 600;

// Lost connection, deadlock, resources run out, and shutdown or start-up: all pass by themselves.
const PASSING_FAULT = /^(08|40|53|57)/;

function failClearly(cause: Error): never {
  const passes =
    cause instanceof pg.DatabaseError ? PASSING_FAULT.test(cause.code ?? "") : !(cause instanceof TypeError);
  if (!passes) throw cause;
  const message = "The server cannot reach its data just now. Try again in a moment.";
  throw Object.assign(new ApiError(503, "database_unavailable", message), { cause });
}

export async function openPostgresPool(connectionString: string): Promise<PostgresPool> {
  // Counts and cents are numbers, as on the embedded database.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: 10 * SECOND,
    onConnect: (client) =>
      client.query(
        Object.entries(plannerSettings)
          .map(([name, value]) => `set ${name} = ${value}`)
          .join(";"),
      ),
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
  });

  // A lost connection also fails its query, which is where it is handled. Unheard, these events would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  await pool.query("select 1").catch(async (error: NodeJS.ErrnoException) => {
    await pool.end();
    throw new SetupError(`Cannot reach the database at DATABASE_URL: ${error.message || error.code}`);
  });

  // A named statement is parsed once per connection, not once per call.
  const names = new Map<string, string>();
  function nameOf(sql: string): string | undefined {
    if (!names.has(sql) && names.size < MAX_PREPARED_STATEMENTS) names.set(sql, `s${names.size}`);
    return names.get(sql);
  }

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect().catch(failClearly);
    return poolClient(
      (text, values) =>
        client.query({ text, values, name: values.length > 0 ? nameOf(text) : undefined }).catch(failClearly),
      () => client.release(),
    );
  }

  return { connect, end: () => pool.end() };
}
