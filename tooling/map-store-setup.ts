import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { openTestMaps } from "@server/testing/maps";

/** Imports the sample town once for the whole test run. */
export default async function setUp(): Promise<() => Promise<void>> {
  const folder = await mkdtemp(join(tmpdir(), "tagalong-maps-"));
  process.env.TEST_MAP_STORE = folder;
  await openTestMaps();
  return () => rm(folder, { recursive: true, force: true });
}
