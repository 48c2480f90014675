import { fileURLToPath } from "node:url";

/** This file is either lib/asset-path.ts, with `assets` one level up, or part of dist/cli.js, with `assets` beside it. */
const bundled = import.meta.url.endsWith(".js");

export const assetPath = (name: string): string =>
  fileURLToPath(new URL(`${bundled ? "." : ".."}/assets/${name}`, import.meta.url));

export const webAppPath = fileURLToPath(new URL(bundled ? "./web" : "../../../dist/web", import.meta.url));
