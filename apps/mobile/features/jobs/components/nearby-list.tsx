import { useNavigation } from "@react-navigation/native";

import { type NearbyJob, RADIUS_KM } from "@tagalong/contract";

import { EmptyState, PagedList } from "@/components/screens";
import { DeliveryCard, IconLine } from "@/components/ui";

import type { useNearbyJobs } from "../api/search-nearby";
import { NO_JOB_FILTERS, countJobFilters } from "../job-filters";
import { changeNearbySearch, useNearbySearch } from "../nearby-search";

export function NearbyJobCard({ job }: { job: NearbyJob }) {
  const navigation = useNavigation();
  return (
    <DeliveryCard delivery={job} onPress={() => navigation.navigate("JobDetail", { id: job.id })}>
      <IconLine icon="near-me">
        {job.awayKm < 0.1 ? "Pickup is right here" : `Pickup is ${job.awayKm.toFixed(1)} km away`}
      </IconLine>
    </DeliveryCard>
  );
}

/** Offers the one change most likely to turn up a job. */
function NothingNearby({ compact }: { compact?: boolean }) {
  const navigation = useNavigation();
  const filters = useNearbySearch((search) => search.filters);
  const change = (part: Partial<typeof filters>) => () => changeNearbySearch({ filters: { ...filters, ...part } });
  const [message, label, onPress] =
    countJobFilters(filters) > 0
      ? ["No job here passes your filters.", "Clear filters", change(NO_JOB_FILTERS)]
      : filters.radiusKm < RADIUS_KM.max
        ? ["New jobs show up here by themselves.", `Search ${RADIUS_KM.max} km`, change({ radiusKm: RADIUS_KM.max })]
        : [
            "Save a trip that you often make, and hear of jobs on the way.",
            "Plan a route",
            () => navigation.navigate("RouteSearch"),
          ];
  return (
    <EmptyState
      compact={compact}
      icon="map-search-outline"
      title="Nothing to carry yet"
      message={message}
      action={{ label, onPress }}
    />
  );
}

export function NearbyList({ query, inSheet }: { query: ReturnType<typeof useNearbyJobs>; inSheet?: boolean }) {
  return (
    <PagedList
      query={query}
      renderItem={(job) => <NearbyJobCard job={job} />}
      empty={<NothingNearby compact={inSheet} />}
    />
  );
}
