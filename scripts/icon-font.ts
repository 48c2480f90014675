import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";

import subsetFont from "subset-font";

const require = createRequire(import.meta.url);
const ICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";

const QUOTED_NAME = /["'`]([a-z][a-z\d-]*)(?=["'`])/g;

/** The icons that the scripts name, each with its outlined form: a cut-down font, and the rules that draw from it. */
export async function iconsFor(scripts: string[]): Promise<{ font: Buffer; rules: string }> {
  const glyphs: Record<string, number> = require(`${ICONS}/glyphmaps/MaterialCommunityIcons.json`);
  const quoted = new Set(scripts.flatMap((script) => [...script.matchAll(QUOTED_NAME)].map(([, name]) => name)));
  const used = Object.entries(glyphs).filter(([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, "")));
  const whole = await readFile(require.resolve(`${ICONS}/Fonts/MaterialCommunityIcons.ttf`));
  return {
    font: await subsetFont(whole, String.fromCodePoint(...used.map(([, code]) => code)), { targetFormat: "woff2" }),
    rules: used.map(([name, code]) => `[data-icon="${name}"]::before{content:"\\${code.toString(16)}"}`).join(""),
  };
}
