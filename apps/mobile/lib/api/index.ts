export { call } from "./call";
export { ApiError, errorMessage, hasCode, isRefusal } from "./errors";
