export { Community } from "./components/community";
export { FindPeople } from "./components/find-people";
