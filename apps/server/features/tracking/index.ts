export { progressOf } from "./progress";
export { trackingRoutes } from "./routes";
export { eraseTrails, trackingTasks } from "./trail";
export { isAwayFrom } from "./uploads";
