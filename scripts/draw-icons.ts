import sharp from "sharp";

// Draws the app's icons. Run `npx tsx scripts/draw-icons.ts` after changing the mark.
const BLUE = "#0B57C2";

/** A parcel tag with speed lines, within the middle of a 100 × 100 square that Android's masks leave alone. */
const MARK = `
  <g transform="rotate(-12 50 50)">
    <path fill="#fff" fill-rule="evenodd" d="M42 35h19a5 5 0 0 1 3.7 1.6l9.4 10.7a4 4 0 0 1 0 5.4l-9.4 10.7
      a5 5 0 0 1-3.7 1.6h-19a4 4 0 0 1-4-4v-22a4 4 0 0 1 4-4z M63 46.2a3.8 3.8 0 1 0 0 7.6a3.8 3.8 0 0 0 0-7.6z"/>
    <path stroke="#FFE08F" stroke-width="3.6" stroke-linecap="round" d="M28 41.5h5M23 50h10M28 58.5h5"/>
  </g>`;

const draw = (name: string, size: number, viewBox: string, ground = "") =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${ground}${MARK}</svg>`,
    ),
  )
    .png({ palette: true })
    .toFile(new URL(`../apps/mobile/assets/${name}.png`, import.meta.url).pathname);

await draw("mark", 768, "0 0 100 100");
await draw("icon", 1024, "10 11 78 78", `<rect width="100" height="100" fill="${BLUE}"/>`);
await draw("favicon", 64, "15 16 68 68", `<rect x="15" y="16" width="68" height="68" rx="15" fill="${BLUE}"/>`);
