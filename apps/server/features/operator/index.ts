export { logOperatorAction } from "./action-log";
