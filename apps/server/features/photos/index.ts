export { ownPhotoIds, photoUrlOf, readPhoto, releasePhotos, storeKeys } from "./photos";
export { photoRoutes } from "./routes";
export { photoTasks, sweepPhotos } from "./sweep";
