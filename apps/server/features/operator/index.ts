export { logOperatorAction } from "./action-log";
export { operatorRoutes } from "./routes";
