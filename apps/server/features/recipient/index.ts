export { recipientRoutes } from "./routes";
