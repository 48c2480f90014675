import type { QueryKey } from "@tanstack/react-query";

import type { Notice, NoticeKind } from "@tagalong/contract";

import { meKey } from "@/features/auth";
import { communityKey } from "@/features/reviews";
import { unreadQuery } from "@/hooks/use-unread";
import { rootNavigator } from "@/lib/navigation";

interface Subject {
  /** The reads that a notice of this kind makes stale. */
  stale: QueryKey[];
  open(id: string): void;
  /** The screens that already show it, each with its parameter that names the target. */
  shownOn?: Record<string, string>;
}

const deskTab = (tab: string): Subject => ({
  stale: [["operator"], communityKey("reports")],
  open: () => rootNavigator.navigate("OperatorDesk", { tab }),
});

export const SUBJECTS: Record<NoticeKind, Subject> = {
  delivery: {
    stale: [["deliveries"], ["wallet"], unreadQuery.queryKey],
    open: (id) => rootNavigator.navigate("DeliveryDetail", { id }),
    shownOn: { DeliveryDetail: "id", Review: "deliveryId" },
  },
  message: {
    stale: [unreadQuery.queryKey],
    open: (deliveryId) => rootNavigator.navigate("Chat", { deliveryId }),
    shownOn: { Chat: "deliveryId" },
  },
  review: { stale: [communityKey(), meKey], open: (id) => rootNavigator.navigate("PublicProfile", { id }) },
  route: {
    stale: [["saved-routes"], ["deliveries", "along-route"]],
    open: (savedRouteId) => rootNavigator.navigate("RouteSearch", { savedRouteId }),
  },
  wallet: { stale: [["wallet"]], open: () => rootNavigator.navigate("Wallet", { role: "traveler" }) },
  account: {
    stale: [communityKey(), meKey, ["deliveries"]],
    open: () => rootNavigator.navigate("Tabs", { screen: "Profile" }, { pop: true }),
  },
  dispute: deskTab("disputes"),
  report: deskTab("reports"),
  payment: deskTab("stuck"),
};

export function isOnScreen({ kind, targetId }: Notice): boolean {
  const route = rootNavigator.getCurrentRoute();
  const parameter = route && SUBJECTS[kind].shownOn?.[route.name];
  return Boolean(parameter && (route.params as Record<string, string>)[parameter] === targetId);
}

const TITLES_IN_SUMMARY = 3;

/** One notice for all that arrived together. It leads to the newest, and only the newest about each thing counts. */
export function sumUp(oldestFirst: Notice[]): Notice | undefined {
  const latest = oldestFirst
    .filter(
      (notice) =>
        notice === oldestFirst.findLast(({ kind, targetId }) => kind === notice.kind && targetId === notice.targetId),
    )
    .reverse();
  const [newest] = latest;
  if (!newest || latest.length === 1) return newest;
  const titles = latest.map(({ kind, title }) => (kind === "message" ? `Message from ${title}` : title));
  const rest = titles.length > TITLES_IN_SUMMARY ? [`and ${titles.length - TITLES_IN_SUMMARY} more`] : [];
  return {
    ...newest,
    title: `${latest.length} updates`,
    body: [...titles.slice(0, TITLES_IN_SUMMARY), ...rest].join(" · "),
  };
}
