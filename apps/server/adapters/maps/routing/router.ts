import { LRUCache } from "lru-cache";
import pMap from "p-map";
import * as z from "zod";

import { type Point, decodeLine, encodeLine } from "@tagalong/contract";

import { MapError, type MapErrorCode } from "../errors";
import type { Hop, Leg, Router } from "../types";

/** Valhalla's route call, which takes the same JSON in-process and over HTTP. Throws a `MapError`. */
export type Valhalla = (request: object) => Promise<unknown>;

const FARTHEST_FROM_ROAD_M = 1000;
const CALLS_AT_ONCE = 8;
const REMEMBERED_LEGS = 50_000;

const FAILURES: Partial<Record<number, MapErrorCode>> = {
  154: "off_map",
  170: "no_route",
  171: "off_map",
  441: "no_route",
  442: "no_route",
};

export const routingFailure = (errorCode: number | undefined, cause: unknown): MapError =>
  new MapError(FAILURES[errorCode ?? 0] ?? "map_unavailable", { cause });

const summarySchema = z.object({ length: z.number(), time: z.number() });
const replySchema = z.object({
  trip: z.object({ legs: z.array(z.object({ shape: z.string(), summary: summarySchema })), summary: summarySchema }),
});

const legOf = ({ length, time }: z.infer<typeof summarySchema>): Leg => ({
  distanceKm: length,
  durationMin: time / 60,
});

export function createRouter(valhalla: Valhalla): Router {
  async function drive(stops: readonly Point[]): Promise<z.infer<typeof replySchema>["trip"]> {
    // A "break" allows a U-turn, which is what makes each leg independent of the one before.
    const locations = stops.map(({ lat, lng }) => ({
      lat,
      lon: lng,
      type: "break",
      search_cutoff: FARTHEST_FROM_ROAD_M,
    }));
    const request = { locations, costing: "auto", units: "kilometers", directions_type: "none" };
    const reply = replySchema.safeParse(await valhalla(request));
    if (!reply.success) throw new MapError("map_unavailable", { cause: reply.error });
    return reply.data.trip;
  }

  const known = new LRUCache<string, { leg: Leg | null }, Hop>({
    max: REMEMBERED_LEGS,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: hop }) {
      try {
        return { leg: legOf((await drive(hop)).summary) };
      } catch (error) {
        if (error instanceof MapError && error.code !== "map_unavailable") return { leg: null };
        throw error;
      }
    },
  });

  async function price(hop: Hop): Promise<Leg | null> {
    const [from, to] = hop;
    return (await known.forceFetch(`${from.lat},${from.lng},${to.lat},${to.lng}`, { context: hop })).leg;
  }

  return {
    async route(stops) {
      const { legs, summary } = await drive(stops);
      const points = legs.flatMap(({ shape }, index) => decodeLine(shape).slice(index ? 1 : 0));
      return {
        // Valhalla encodes 6 digits where our lines have 5.
        polyline: encodeLine(points.map(({ lat, lng }) => ({ lat: lat / 10, lng: lng / 10 }))),
        ...legOf(summary),
        legs: legs.map((leg) => legOf(leg.summary)),
      };
    },
    legs: (hops) => pMap(hops, price, { concurrency: CALLS_AT_ONCE }),
  };
}
