export { createFilePhotoStore } from "./files";
export type { PhotoStore } from "./photo-store";
