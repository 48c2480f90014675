import sharp from "sharp";

/** A drawn parcel, as a JPEG. */
export function samplePhoto(background = "#cfd8e6"): Promise<Buffer> {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
    <rect width="640" height="480" fill="${background}"/>
    <path d="M170 190 320 120 470 190 320 260Z" fill="#dcb27f"/>
    <path d="M170 190 320 260V410L170 335Z" fill="#c4965c"/>
    <path d="M470 190 320 260V410L470 335Z" fill="#a97c47"/>
    <path d="M232 161 382 231V280L408 268V219L258 149Z" fill="#f3e3c8"/>
  </svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
}
