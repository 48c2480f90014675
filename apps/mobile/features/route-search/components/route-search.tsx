import { useEffect } from "react";

import { QueryView } from "@/components/screens";
import { CardsSkeleton } from "@/components/ui";
import type { ScreenProps } from "@/lib/navigation";

import { useSavedRoutes } from "../api/list-saved-routes";
import { useMarkRouteSeen } from "../api/mark-route-seen";
import { RoutePlanner } from "./route-planner";

export function RouteSearch({ route: { params } }: ScreenProps<"RouteSearch">) {
  const routes = useSavedRoutes();
  const opened = routes.data?.find(({ id }) => id === params?.savedRouteId);
  const { mutate: markSeen } = useMarkRouteSeen();

  const openedId = opened?.id;
  useEffect(() => {
    if (openedId) markSeen(openedId);
  }, [openedId, params, markSeen]);

  if (params?.savedRouteId && !opened) {
    if (!routes.data) return <QueryView query={routes}>{() => null}</QueryView>;
    if (!routes.isFetchedAfterMount && routes.isFetching) return <CardsSkeleton />;
  }
  // A link to a route that has since been deleted opens a blank search.
  return <RoutePlanner key={openedId} opened={opened} savedRoutes={routes.data ?? []} />;
}
