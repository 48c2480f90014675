export { mapRoutes } from "./routes";
