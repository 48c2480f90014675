import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile, rename, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";

import type { MapInfo } from "@tagalong/contract";

import { SetupError } from "@server/lib/errors";

/** What an import learnt about its map. `id` names the file's content and the folder that holds the result. */
export type Manifest = Pick<MapInfo, "name" | "isSampleTown" | "center" | "suggestions"> & {
  id: string;
  bounds: NonNullable<MapInfo["bounds"]>;
};

export const storeFolder = (dataDir: string): string => resolve(dataDir, "maps");

export const partsOf = (folder: string): Record<"manifest" | "places" | "tiles" | "roads", string> => ({
  manifest: join(folder, "manifest.json"),
  places: join(folder, "places.bin"),
  tiles: join(folder, "tiles"),
  roads: join(folder, "roads"),
});

export async function readManifest(dataDir: string, id: string): Promise<Manifest | null> {
  const { manifest } = partsOf(join(storeFolder(dataDir), id));
  return existsSync(manifest) ? JSON.parse(await readFile(manifest, "utf8")) : null;
}

const pointerFile = (dataDir: string): string => join(storeFolder(dataDir), "current");

export async function currentMap(dataDir: string): Promise<Manifest | null> {
  const pointer = pointerFile(dataDir);
  if (!existsSync(pointer)) return null;
  const id = await readFile(pointer, "utf8");
  const manifest = await readManifest(dataDir, id);
  if (manifest) return manifest;
  throw new SetupError(`The imported map is missing from ${storeFolder(dataDir)}. Import it again, or set MAP_FILE.`);
}

export async function makeCurrent(dataDir: string, id: string): Promise<void> {
  const draft = `${pointerFile(dataDir)}-${randomUUID()}`;
  await writeFile(draft, id, { flush: true });
  await rename(draft, pointerFile(dataDir));
}
