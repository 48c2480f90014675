import { join } from "node:path";

import { type Maps, type MapsOptions, openMaps } from "@server/adapters/maps";

/** A test run imports each map once, into the folder that its global setup names. Elsewhere `dataDir` serves. */
export function openTestMaps({ dataDir = ".cache", ...options }: Partial<MapsOptions> = {}): Promise<Maps> {
  const shared = process.env.TEST_MAP_STORE;
  return openMaps({ ...options, dataDir: shared ? join(shared, options.mapFile ? "real" : "sample") : dataDir });
}
