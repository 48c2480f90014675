export { notifyDesk } from "./desk-notices";
export { eraseChatNotices, eraseNoticesOf, noticeTasks, notify } from "./notices";
export { noticeRoutes } from "./routes";
