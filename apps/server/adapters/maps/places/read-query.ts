import { houseKey, plainWords } from "./words";

/** One way to read what was typed. */
export interface Reading {
  /** As typed, and in the form that houses are looked up by. */
  house?: { number: string; key: string };
  words: string[];
  /** How many of the words stand before the first comma. */
  headLength: number;
}

const MAX_WORDS = 12;

// "Fl" and "Ste" are also Florida and Sainte, so a unit's value must look like one.
const UNIT =
  /(?:^|[\s,]+)(?:(apartment|apt|unit|suite|ste|flat|floor|fl|room|rm|bldg|building|lot)(?:[.\s]+#?\s*|#\s*|(?=\d))|#\s*)([a-z]?-?\d{1,4}(?:-?[a-z\d]{1,3}(?<!\d{5}))?|[a-z])(?![\p{L}\d'’])/giu;

/** Takes out "apt 4" and the like, which no map knows but the Traveler needs. */
export function splitUnit(typed: string): { text: string; unit?: string } {
  const units: string[] = [];
  const text = typed.replace(UNIT, (_match, kind: string | undefined, value: string) => {
    const name = kind ? `${kind.charAt(0).toUpperCase()}${kind.slice(1).toLowerCase()} ` : "#";
    units.push(name + value.toUpperCase());
    return ",";
  });
  const rest = text.replace(/^[\s,]+|[\s,]+$/g, "");
  return rest && units.length > 0 ? { text: rest, unit: units.join(" ") } : { text: typed };
}

const NUMBER = String.raw`\d+(?:-\d+| \d/\d|-?[a-z])?`;
const HOUSE_PATTERNS = [
  new RegExp(String.raw`^(?<number>${NUMBER})(?:[\s,.]+(?<rest>.*))?$`, "i"),
  // "12 B Main Street" may be house 12 B, while "12 N Main Street" is not.
  /^(?<number>\d+ [a-z])(?:[\s,]+(?<rest>.*))?$/i,
  // As in "Hauptstraße 5, Berlin".
  new RegExp(String.raw`^(?<rest>[^,]*?\p{L}[.\s]*)\s(?<number>${NUMBER})(?<tail>[\s,].*)?$`, "iu"),
];

function wordsOf(text: string): Reading {
  const [head = ""] = text.split(",");
  return { words: plainWords(text).slice(0, MAX_WORDS), headLength: plainWords(head).length };
}

/** A number may be a house's, or part of a name such as 7-Eleven, so each reading is tried. */
export function readingsOf(text: string): Reading[] {
  const withHouse = HOUSE_PATTERNS.flatMap((pattern) => {
    const {
      number,
      rest = "",
      tail = "",
    } = pattern.exec(text.normalize("NFKC").trim().replace(/\s+/g, " "))?.groups ?? {};
    return number ? { house: { number: number.toUpperCase(), key: houseKey(number) }, ...wordsOf(rest + tail) } : [];
  });
  return [...withHouse, wordsOf(text)];
}
