import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";

import subsetFont from "subset-font";

const require = createRequire(import.meta.url);
const ICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";

// A quoted word, unless it is a key of the glyph map itself.
const QUOTED_NAME = /["'`]([a-z][a-z\d-]*)(?=["'`](?!:\d))/g;

/** The icon font, cut down to the icons that the scripts name, each with its outlined form. */
export async function iconFontFor(scripts: string[]): Promise<Buffer> {
  const glyphs: Record<string, unknown> = require(`${ICONS}/glyphmaps/MaterialCommunityIcons.json`);
  const names = new Set([
    "help",
    ...scripts.flatMap((script) => [...script.matchAll(QUOTED_NAME)].map(([, name]) => name!)),
  ]);
  const codePoints = [...names]
    .flatMap((name) => [glyphs[name], glyphs[`${name}-outline`]])
    .filter((code) => typeof code === "number");
  const font = await readFile(require.resolve(`${ICONS}/Fonts/MaterialCommunityIcons.ttf`));
  return subsetFont(font, String.fromCodePoint(...codePoints), { targetFormat: "woff2" });
}
