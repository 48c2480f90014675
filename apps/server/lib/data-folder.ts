import { access, constants, mkdir } from "node:fs/promises";

import { SetupError } from "./errors";

/** Makes the folder, for its owner alone, unless it is there. */
export async function prepareDataFolder(dataDir: string): Promise<void> {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await access(dataDir, constants.W_OK);
  } catch (error) {
    throw new SetupError(`DATA_DIR: cannot write to ${dataDir} (${(error as NodeJS.ErrnoException).code})`);
  }
}
