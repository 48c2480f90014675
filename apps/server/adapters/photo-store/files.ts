import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

import { syncFolder } from "@server/lib/sync-files";

import type { PhotoStore } from "./photo-store";

export function createFilePhotoStore(folder: string): PhotoStore {
  const pathOf = (key: string): string => join(folder, key.slice(0, 2), key);
  return {
    async put(key, bytes) {
      const subfolder = dirname(pathOf(key));
      if (await mkdir(subfolder, { recursive: true, mode: 0o700 })) await syncFolder(folder);
      await writeFile(pathOf(key), bytes, { flush: true });
      await syncFolder(subfolder);
    },
    get: (key) =>
      readFile(pathOf(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === "ENOENT") return null;
        throw error;
      }),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
