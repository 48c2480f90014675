export { progressOf } from "./progress";
export { trackingRoutes } from "./routes";
export { eraseTrails, listTrail, trackingTasks } from "./trail";
export { isAwayFrom } from "./uploads";
