export { eraseMessagesOf } from "./messages";
export { chatRoutes } from "./routes";
