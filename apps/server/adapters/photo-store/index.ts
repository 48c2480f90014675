import { join } from "node:path";

import type { Settings } from "@server/settings";

import { createFilePhotoStore } from "./files";
import type { PhotoStore } from "./photo-store";
import { createS3PhotoStore } from "./s3";

export { createFilePhotoStore, type PhotoStore };

export function openPhotoStore(settings: Settings): PhotoStore {
  const { DATA_DIR, S3_URL: url, S3_REGION: region } = settings;
  const { S3_ACCESS_KEY_ID: accessKeyId = "", S3_SECRET_ACCESS_KEY: secretAccessKey = "" } = settings;
  return url
    ? createS3PhotoStore({ url, region, accessKeyId, secretAccessKey })
    : createFilePhotoStore(join(DATA_DIR, "photos"));
}
