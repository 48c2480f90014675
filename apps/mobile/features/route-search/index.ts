export { RouteSearch } from "./components/route-search";
export { SavedRoutes } from "./components/saved-routes";
