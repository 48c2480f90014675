export { hideText, restoreText } from "./hiding";
export { reviewRoutes } from "./routes";
export { findReview, findReviews, lockReview, showReviews } from "./views";
export { eraseRepliesOf } from "./writing";
