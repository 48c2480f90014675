import { type Place, type Point, greatCircleKm } from "@tagalong/contract";

import { groupBy } from "../group-by";
import { type Gazetteer, type House, labelOf, labelOfHouse } from "./gazetteer";
import { type NameMatch, indexNames } from "./name-index";
import { type Reading, readingsOf, splitUnit } from "./read-query";
import { houseKey } from "./words";

export const MAX_RESULTS = 8;

interface Hit {
  point: Point;
  score: number;
  label(unit?: string): string;
}

/** A house that exists outweighs any one word. */
const HOUSE_SCORE = 2.5;
/** Results this far behind the best are noise. */
const SCORE_SPREAD = 1.4;
const KIND_SCORE = { area: 0.1, street: 0.05, spot: 0 };

export function placeSearcher({ entries, houses }: Gazetteer, center: Point): (typed: string, near?: Point) => Place[] {
  const matchNames = indexNames(entries);
  const byNumber = groupBy(houses, ({ number }) => houseKey(number));
  const byStreet = groupBy(houses, ({ street }) => street);

  const houseHit = (house: House, score: number): Hit => ({
    point: house,
    score: score + HOUSE_SCORE,
    label: (unit) => labelOfHouse(house, entries, unit),
  });

  function entryHit({ at, score }: NameMatch): Hit {
    const entry = entries[at]!;
    return { point: entry, score: score + KIND_SCORE[entry.kind], label: (unit) => labelOf(entry, unit) };
  }

  /** The map lacks this number: the label keeps it and says so, and the pin goes to the closest number known. */
  function approximateHit({ at, score }: NameMatch, number: string): Hit {
    const gap = (house: House): number => Math.abs(parseInt(house.number) - parseInt(number)) || 0;
    const closest = byStreet.get(at)?.reduce((best, house) => (gap(house) < gap(best) ? house : best));
    return {
      point: closest ?? entries[at]!,
      score: score + (closest ? 0.3 / (1 + gap(closest) / 100) : 0),
      label: (unit) => `${labelOfHouse({ number, street: at }, entries, unit)} (approximate)`,
    };
  }

  function hitsFor(reading: Reading): Hit[] {
    const { house, words } = reading;
    if (!house) return matchNames(reading).flatMap((match) => (match.isDoubtful ? [] : entryHit(match)));
    const numbered = byNumber.get(house.key) ?? [];
    if (words.length === 0) return numbered.map((known) => houseHit(known, -1.5));

    const onStreet = new Map(numbered.map((known) => [known.street, known]));
    return matchNames(reading).flatMap((match) => {
      const known = onStreet.get(match.at);
      if (known) return houseHit(known, match.score + (known.postcode && words.includes(known.postcode) ? 1 : 0));
      if (match.isDoubtful || entries[match.at]!.kind !== "street" || house.number.includes(" ")) return [];
      return match.isWhole ? approximateHit(match, house.number) : entryHit(match);
    });
  }

  return (typed, near = center) => {
    const { text, unit } = splitUnit(typed);
    const hits = readingsOf(text).flatMap(hitsFor);
    for (const hit of hits) hit.score += 0.25 / (1 + greatCircleKm(near, hit.point) / 5);
    hits.sort((one, other) => other.score - one.score);

    const places = new Map<string, Place>();
    for (const { point, score, label: labelWith } of hits) {
      if (places.size === MAX_RESULTS || score < hits[0]!.score - SCORE_SPREAD) break;
      const label = labelWith(unit);
      const key = `${label}|${point.lat.toFixed(2)}`;
      if (!places.has(key)) places.set(key, { lat: point.lat, lng: point.lng, label });
    }
    return [...places.values()];
  };
}
