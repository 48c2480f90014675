import { StyleSheet, View } from "react-native";

import { useNavigation } from "@react-navigation/native";

import type { Delivery, DeliveryGroup } from "@tagalong/contract";

import { DeliveryCard, Pill } from "@/components/ui";
import { space } from "@/lib/theme";

import { useDiscardRequest } from "../api/discard-draft";

export function ShipmentCard({ delivery, group }: { delivery: Delivery; group: DeliveryGroup }) {
  const navigation = useNavigation();
  const discard = useDiscardRequest();
  const { id } = delivery;
  const resume = () => navigation.navigate("NewRequest", { draftId: id });
  const show = () => navigation.navigate("DeliveryDetail", { id });
  const sendAgain = () => navigation.navigate("NewRequest", { fromDeliveryId: id });

  const footer = {
    active: null,
    drafts: (
      <View style={styles.actions}>
        <Pill mode="outlined" label="Discard" onPress={() => discard({ draftId: id })} style={styles.action} />
        <Pill mode="tonal" label="Continue" onPress={resume} style={styles.action} />
      </View>
    ),
    ended: <Pill mode="tonal" icon="repeat" label="Send again" onPress={sendAgain} />,
  }[group];

  return <DeliveryCard delivery={delivery} onPress={group === "drafts" ? resume : show} footer={footer} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.gap },
  action: { flexGrow: 1 },
});
