import sharp from "sharp";

import { MAX_PHOTO_PIXELS } from "@tagalong/contract";

import { batched } from "@server/lib/batch";
import { ApiError } from "@server/lib/errors";

const LONGEST_SIDE = { full: 1600, small: 320 };
export type PhotoSize = keyof typeof LONGEST_SIDE;

const refuse = (message: string, status = 415): ApiError => new ApiError(status, "bad_photo", message);

function refuseOtherFormats(bytes: Buffer): void {
  if (bytes.toString("hex", 0, 3) === "ffd8ff") return;
  if (/^ftyp(hei|hev|mif|msf)/.test(bytes.toString("latin1", 4, 12))) {
    throw refuse("This is a HEIC picture. Convert it to JPEG first.");
  }
  throw refuse("A photo must be a JPEG");
}

/** Upright, and with no metadata: a phone writes the place of the shot there. */
async function encode(bytes: Buffer): Promise<Record<PhotoSize, Buffer>> {
  refuseOtherFormats(bytes);
  const shrink = (source: Buffer, side: number): Promise<Buffer> =>
    sharp(source, { limitInputPixels: MAX_PHOTO_PIXELS, autoOrient: true, failOn: "error" })
      .resize(side, side, { fit: "inside", withoutEnlargement: true })
      .jpeg({ quality: 80 })
      .toBuffer();

  const full = await shrink(bytes, LONGEST_SIDE.full).catch((error: Error) => {
    throw error.message.includes("pixel limit")
      ? refuse(`A photo can have at most ${MAX_PHOTO_PIXELS / 1e6} megapixels`, 413)
      : refuse("This photo is damaged. Try another.", 400);
  });
  return { full, small: await shrink(full, LONGEST_SIDE.small) };
}

/** Two at a time: a large photo takes much memory, and one of the four threads that also read files and compress. */
export const encodePhoto = batched((photos: Buffer[]) => Promise.all(photos.map(encode)), {
  maxSize: 1,
  maxRunning: 2,
});
