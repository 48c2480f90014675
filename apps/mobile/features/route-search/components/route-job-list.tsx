import { useEffect, useRef } from "react";

import type { FlashListRef } from "@shopify/flash-list";

import { DETOUR_KM, type RouteJob } from "@tagalong/contract";

import { EmptyState, PagedList } from "@/components/screens";

import type { useRouteJobs } from "../api/search-along-route";
import type { TripChoice } from "../hooks/use-trip-choice";
import { NO_ROUTE_FILTERS, type OwnTrip, type RouteTerms, countRouteFilters } from "../terms";
import { RouteJobCard } from "./route-job-card";

interface RouteJobListProps {
  query: ReturnType<typeof useRouteJobs>;
  trip: OwnTrip;
  terms: RouteTerms;
  choice: TripChoice;
  onChange: (part: Partial<RouteTerms>) => void;
  onJobPress: (job: RouteJob) => void;
  onSave: () => void;
}

/** Offers the one change most likely to turn up a job. */
function NothingOnTheWay({ terms, onChange, onSave }: Pick<RouteJobListProps, "terms" | "onChange" | "onSave">) {
  const filters = { ...NO_ROUTE_FILTERS, departAt: terms.filters.departAt };
  const hint =
    countRouteFilters(terms.filters) > countRouteFilters(filters)
      ? {
          message: "No job along this route passes your filters.",
          action: { label: "Clear filters", onPress: () => onChange({ filters }) },
        }
      : {
          message: `${terms.maxDetourKm < DETOUR_KM.max ? "Allow a larger detour, or save" : "Save"} this route to be told when a job fits it.`,
          action: { label: "Tell me about new jobs", onPress: onSave },
        };
  return <EmptyState compact icon="map-search-outline" title="Nothing to carry yet" {...hint} />;
}

export function RouteJobList({ query, trip, choice, onJobPress, ...empty }: RouteJobListProps) {
  const list = useRef<FlashListRef<RouteJob>>(null);
  const pages = query.data?.pages.map(({ items }) => items.map(({ id }) => id)) ?? [];
  const ids = pages.flat();

  const chosenIndex = ids.indexOf(choice.chosen?.id ?? "");
  useEffect(() => {
    if (chosenIndex >= 0) void list.current?.scrollToIndex({ index: chosenIndex, animated: true });
  }, [chosenIndex]);

  return (
    <PagedList
      listRef={list}
      query={query}
      empty={<NothingOnTheWay {...empty} />}
      renderItem={(job) => (
        <RouteJobCard
          job={job}
          number={ids.indexOf(job.id) + 1}
          trip={trip}
          pageJobIds={pages.find((page) => page.includes(job.id)) ?? [job.id]}
          choice={choice}
          onPress={() => onJobPress(job)}
        />
      )}
    />
  );
}
