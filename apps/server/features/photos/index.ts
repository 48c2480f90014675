export { ownPhotoIds, photoUrlOf, readPhoto, releasePhotos } from "./photos";
export { photoRoutes } from "./routes";
export { photoTasks, sweepPhotos } from "./sweep";
