export { feedRoutes } from "./routes";
