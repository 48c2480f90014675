export { eraseReviewTracesOf } from "./reports";
