import { findPostgres } from "./find-postgres";
import { startPostgres } from "./postgres";

/** Gives the whole test run one PostgreSQL, unless TEST_DATABASE_URL names one. */
export default async function setUp(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.TEST_DATABASE_URL || !findPostgres()) return undefined;
  const postgres = await startPostgres({ fsync: "off" });
  process.env.TEST_DATABASE_URL = postgres.url;
  return postgres.stop;
}
