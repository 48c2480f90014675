import { createWriteStream, existsSync } from "node:fs";
import { mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";

import { sql } from "kysely";

import { type Transaction, appliedMigrations } from "@server/adapters/database";
import { SetupError } from "@server/lib/errors";
import { syncFolder } from "@server/lib/sync-files";

import type { Data } from "../data-commands";
import { listTables, readSequences, useExactText } from "./catalog";
import { FORMAT, type Manifest, describeContents, photosIn, tableFile, writeManifest } from "./manifest";
import { copyPhotos, photoKeys } from "./photos";

/** One line a row, in PostgreSQL's own text form, which loses nothing of any type. Resolves to the row count. */
async function writeTable(tx: Transaction, table: string, file: string): Promise<number> {
  let count = 0;
  async function* lines(): AsyncGenerator<string> {
    for (;;) {
      const { rows } = await sql<{ line: string }>`fetch 2000 from backup`.execute(tx);
      if (rows.length === 0) return;
      count += rows.length;
      yield rows.map(({ line }) => `${JSON.stringify(line)}\n`).join("");
    }
  }
  await sql
    .raw(`declare backup no scroll cursor for select whole_row::text as line from ${table} whole_row`)
    .execute(tx);
  await pipeline(lines, createGzip({ level: 1 }), createWriteStream(file, { flush: true }));
  await sql`close backup`.execute(tx);
  return count;
}

async function writeBackup({ db, photoStore, clock }: Data, folder: string): Promise<Manifest> {
  // Photos go before the snapshot too, or one erased while the tables are written would be missing from it.
  const early = await copyPhotos(await photoKeys(db), photoStore, photosIn(folder));

  const { keys, ...snapshot } = await db
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute(async (tx) => {
      await useExactText(tx);
      const migrations = await appliedMigrations(tx);
      const takenAt = clock.now().toISOString();
      const tables: Manifest["tables"] = {};
      for (const { name } of await listTables(tx)) tables[name] = await writeTable(tx, name, tableFile(folder, name));
      return { takenAt, migrations, tables, sequences: await readSequences(tx), keys: await photoKeys(tx) };
    });

  // Only what the first pass lacks, or may have read half written.
  const unsure = keys.filter((key) => !early[key]);
  const photos = { ...early, ...(await copyPhotos(unsure, photoStore, photosIn(folder))) };
  const wanted = new Set(keys);
  for (const key of Object.keys(early).filter((copied) => !wanted.has(copied))) {
    await photosIn(folder).remove(key);
    delete photos[key];
  }
  if (keys.length > 2 && Object.keys(photos).length === 0) {
    throw new SetupError("None of the photos is in the photo store. Give this command the server's settings.");
  }

  const manifest: Manifest = { format: FORMAT, ...snapshot, photos };
  await writeManifest(folder, manifest);
  await syncFolder(folder);
  return manifest;
}

/** Writes one moment's data to a new folder, which takes its name only when complete. Resolves to lines to print. */
export async function backUp(data: Data, folder: string): Promise<string[]> {
  if (existsSync(folder)) throw new SetupError(`${folder} already exists. Name a new folder.`);
  const unfinished = await mkdir(dirname(folder), { recursive: true })
    .then(() => mkdtemp(`${folder}.unfinished-`))
    .catch(({ code }: NodeJS.ErrnoException) => Promise.reject(new SetupError(`Cannot write to ${folder} (${code})`)));
  try {
    const manifest = await writeBackup(data, unfinished);
    await rename(unfinished, folder);
    await syncFolder(dirname(folder));
    return [`Backed up ${describeContents(manifest)}, to ${folder}`];
  } finally {
    await rm(unfinished, { recursive: true, force: true });
  }
}
