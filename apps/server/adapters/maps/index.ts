export { MapError } from "./errors";
export { importMap } from "./import/import-map";
export { openMaps } from "./open-maps";
export type { Hop, Leg, Maps, MapsOptions, Places, Route, Router } from "./types";
