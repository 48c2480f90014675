import { closeSync, openSync } from "node:fs";
import { join } from "node:path";

import { tryLock } from "fs-native-extensions";

import { SetupError } from "@server/lib/errors";

export class DataFolderInUseError extends SetupError {}

/** Two processes on one embedded database lose rows. The system frees this lock however its holder ends. */
export function lockDataFolder(dataDir: string): () => void {
  const descriptor = openSync(join(dataDir, "database.lock"), "a+");
  if (!tryLock(descriptor)) {
    closeSync(descriptor);
    throw new DataFolderInUseError(`Another Tagalong process is using ${dataDir}. Stop it, or set another DATA_DIR.`);
  }
  return () => closeSync(descriptor);
}
