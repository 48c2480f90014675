export { type NewNotice, eraseNoticesOf, noticeTasks, notify } from "./notices";
export { noticeRoutes } from "./routes";
