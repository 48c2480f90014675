export { Chat } from "./components/chat";
