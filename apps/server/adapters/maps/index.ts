export { MapError } from "./errors";
export type { Hop, Leg, Maps, MapsOptions, Places, Route, Router } from "./types";
