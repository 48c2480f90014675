export { MapError } from "./errors";
export { importMap } from "./import/import-map";
export { openMaps } from "./open-maps";
export type { Leg, Maps, MapsOptions, Router } from "./types";
