import { useNavigation } from "@react-navigation/native";

import { EmptyState, PagedList, Screen } from "@/components/screens";
import { DeliveryCard } from "@/components/ui";

import { useShipments } from "../api/list-shipments";

export function ShipperHome() {
  const navigation = useNavigation();
  const query = useShipments("active");
  const action = { label: "Request a delivery", onPress: () => navigation.navigate("NewRequest") };
  return (
    <Screen>
      <PagedList
        query={query}
        empty={<EmptyState icon="package-variant-closed" title="No deliveries yet" action={action} />}
        renderItem={(delivery) => (
          <DeliveryCard
            delivery={delivery}
            onPress={() => navigation.navigate("DeliveryDetail", { id: delivery.id })}
          />
        )}
      />
    </Screen>
  );
}
