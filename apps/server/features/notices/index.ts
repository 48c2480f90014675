export { notifyDesk } from "./desk-notices";
export { type NewNotice, eraseChatNotices, eraseNoticesOf, noticeTasks, notify } from "./notices";
export { noticeRoutes } from "./routes";
