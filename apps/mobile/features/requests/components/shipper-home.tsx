import { useNavigation, useRoute } from "@react-navigation/native";

import { type DeliveryGroup, deliveryGroupSchema } from "@tagalong/contract";

import { EmptyState, PagedList, QueryView, Screen } from "@/components/screens";
import { TopTabs } from "@/components/ui";
import type { TabParams } from "@/lib/navigation";

import { useShipments } from "../api/list-shipments";
import { ShipmentCard } from "./shipment-card";

const GROUPS = [
  { value: "active", label: "Active" },
  { value: "drafts", label: "Drafts" },
  { value: "ended", label: "Past" },
] as const;

const FIRST_TIME = {
  title: "No deliveries yet",
  message: "Say what goes where, and a Traveler who is heading that way takes it along.",
};
const EMPTY: Record<DeliveryGroup, typeof FIRST_TIME> = {
  active: { title: "Nothing on its way", message: "A delivery shows here from the moment you pay for it." },
  drafts: { title: "No drafts", message: "A request that you save without paying waits here." },
  ended: { title: "No past deliveries", message: "Delivered, cancelled and expired ones stay here." },
};

function NoShipments({ group }: { group: DeliveryGroup }) {
  const navigation = useNavigation();
  const action = { label: "Request a delivery", onPress: () => navigation.navigate("NewRequest") };
  return (
    <QueryView query={useShipments()} skeleton={null}>
      {({ pages }) => (
        <EmptyState
          icon="package-variant-closed"
          action={action}
          {...(pages[0]?.items.length ? EMPTY[group] : FIRST_TIME)}
        />
      )}
    </QueryView>
  );
}

function Shipments({ group }: { group: DeliveryGroup }) {
  return (
    <PagedList
      query={useShipments(group)}
      empty={<NoShipments group={group} />}
      renderItem={(delivery) => <ShipmentCard delivery={delivery} group={group} />}
    />
  );
}

export function ShipperHome() {
  const navigation = useNavigation();
  const params = useRoute().params as TabParams["Home"];
  const group = deliveryGroupSchema.catch("active").parse(params?.group);
  return (
    <Screen top={<TopTabs tabs={GROUPS} value={group} onChange={(next) => navigation.setParams({ group: next })} />}>
      <Shipments key={group} group={group} />
    </Screen>
  );
}
