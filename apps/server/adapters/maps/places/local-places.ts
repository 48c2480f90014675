import type { Point } from "@tagalong/contract";

import { MapError } from "../errors";
import type { Places } from "../types";
import { type Gazetteer, type StreetPoint, joinLabel, labelOf, labelOfHouse } from "./gazetteer";
import { indexPoints } from "./point-index";
import { placeSearcher } from "./search-places";

const SPOT_KM = 0.02;
const HOUSE_KM = 0.05;
const STREET_KM = 0.15;
const ON_MAP_KM = 1.5;

export function localPlaces(gazetteer: Gazetteer, center: Point): Places {
  const { entries, houses, roadside } = gazetteer;
  const search = placeSearcher(gazetteer, center);
  const nearestSpot = indexPoints(entries.filter(({ kind }) => kind === "spot"));
  const nearestHouse = indexPoints(houses);
  const nearestRoad = indexPoints(
    Array.from({ length: roadside.length / 3 }, (_, index): StreetPoint => {
      const at = 3 * index;
      return { lat: roadside[at]!, lng: roadside[at + 1]!, street: roadside[at + 2]! };
    }),
  );

  /** Only the names of public roads and towns go in: an address's own fields can hold anything. */
  function areaOf(point: Point): string | null {
    const close = nearestRoad(point, STREET_KM);
    const road = close ?? nearestRoad(point, ON_MAP_KM);
    if (!road) return null;
    const { name, locality } = entries[road.street]!;
    return joinLabel(close ? name : `Near ${name}`, locality);
  }

  return {
    search: async (text, near) => search(text, near),
    areaOf: async (point) => areaOf(point),
    async reverse({ lat, lng }) {
      const spot = nearestSpot({ lat, lng }, SPOT_KM);
      const house = nearestHouse({ lat, lng }, HOUSE_KM);
      const label = spot ? labelOf(spot) : house ? labelOfHouse(house, entries) : areaOf({ lat, lng });
      if (!label) throw new MapError("off_map");
      return { lat, lng, label };
    },
  };
}
