const table = (list: string): [string, string][] =>
  list
    .trim()
    .split(/,\s*/)
    .flatMap((row) => {
      const [full = "", ...shorts] = row.split(" ");
      return shorts.map((short): [string, string] => [short, full]);
    });

const STREET_TYPES = table(`street st str, road rd, avenue ave av, drive dr, lane ln, court ct, circle cir,
  boulevard blvd, place pl, terrace ter terr, parkway pkwy pky, highway hwy, way wy, trail trl, square sq, close cl,
  crescent cres, alley aly, pike pk, expressway expy, freeway fwy, turnpike tpke`);
const DIRECTIONS = table("north n, south s, east e, west w, northeast ne, northwest nw, southeast se, southwest sw");
/** What the same letters mean at the start of a name, as in "St Paul St". */
const TITLES = table("saint st, doctor dr");
const OTHERS = table("mount mt, fort ft, heights hts, center ctr centre, plaza plz, route rte rt, junior jr");
const ORDINALS = table(`first 1st, second 2nd, third 3rd, fourth 4th, fifth 5th, sixth 6th, seventh 7th, eighth 8th,
  ninth 9th, tenth 10th, eleventh 11th, twelfth 12th`);

const spelledOut = new Map([...STREET_TYPES, ...DIRECTIONS, ...OTHERS]);
const titles = new Map(TITLES);
const ordinals = new Map(ORDINALS.flatMap(([digits, word]) => [[digits, word] as const, [word, digits] as const]));

export const streetTypes: ReadonlySet<string> = new Set(STREET_TYPES.map(([, full]) => full));
export const directions: ReadonlySet<string> = new Set(DIRECTIONS.map(([, full]) => full));

const UNACCENTED: Record<string, string> = { ß: "ss", ø: "o", æ: "ae", œ: "oe", ł: "l", đ: "d", ı: "i" };

/** Lower case, with no accents, apostrophes or punctuation. */
export const plainWords = (text: string): string[] =>
  text
    .replace(/['’‘`´ʼ]/g, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f\p{Cf}]/gu, "")
    .replace(/[ßøæœłđı]/g, (letter) => UNACCENTED[letter] ?? letter)
    .replaceAll("&", " and ")
    .match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];

export const indexedWords = (name: string): string[] =>
  plainWords(name).map((word, index) => (index === 0 ? titles.get(word) : undefined) ?? spelledOut.get(word) ?? word);

/** Every indexed word that a typed word may stand for. */
export const meaningsOf = (word: string): string[] =>
  [word, spelledOut.get(word), titles.get(word), ordinals.get(word)].filter((meaning) => meaning !== undefined);

/** `12 A`, `12a` and `12-A` are one house number. */
export const houseKey = (number: string): string => plainWords(number.replace(/(?<=\d)\W+(?=\d)/g, "x")).join("");
