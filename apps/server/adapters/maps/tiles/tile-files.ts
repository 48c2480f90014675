import { readFile } from "node:fs/promises";
import { join } from "node:path";

import type { Tiles } from "../types";

export const tileFile = (folder: string, zoom: number, x: number, y: number): string =>
  join(folder, `${zoom}-${x}-${y}.mvt.gz`);

export const storedTiles =
  (folder: string): Tiles["tile"] =>
  (zoom, x, y) =>
    readFile(tileFile(folder, zoom, x, y)).catch((error: NodeJS.ErrnoException) => {
      if (error.code === "ENOENT") return null;
      throw error;
    });
