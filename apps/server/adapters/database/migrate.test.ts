import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";

import { createScratchData, onPostgres } from "@server/testing/database";

import { appliedMigrations, migrate, openDatabase } from ".";
import { migrations } from "./migrations";

async function openEmpty(connections = 1) {
  const { settings, remove } = await createScratchData(onPostgres ? process.env.TEST_DATABASE_URL : undefined);
  const where = { dataDir: settings.DATA_DIR, databaseUrl: settings.DATABASE_URL };
  const opened = await Promise.all(Array.from({ length: connections }, () => openDatabase(where)));
  onTestFinished(() => Promise.all(opened.map((db) => db.destroy())).then(remove));
  return opened;
}

test.runIf(onPostgres)("servers that start together migrate once", async () => {
  const servers = await openEmpty(4);
  await Promise.all(servers.map(migrate));
  expect(await appliedMigrations(servers[0])).toEqual(Object.keys(migrations).sort());
});

test("data from a newer release is refused, untouched", async () => {
  const [db] = await openEmpty();
  await sql`create table migrations (name text primary key); insert into migrations values ('9999-drones')`.execute(db);
  await expect(migrate(db)).rejects.toThrow("This data is from a newer release (it has 9999-drones)");
  expect((await db.introspection.getTables()).map(({ name }) => name)).toEqual(["migrations"]);
  expect(await appliedMigrations(db)).toEqual(["9999-drones"]);
});
