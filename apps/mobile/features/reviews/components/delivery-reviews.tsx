import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { type DeliveryDetail, MINUTE, type Review } from "@tagalong/contract";

import { space } from "@/lib/theme";

import { useDeliveryReviews } from "../api/get-delivery-reviews";
import { ReviewCard } from "./review-card";

const Section = ({ title, review }: { title: string; review: Review }) => (
  <View style={styles.section}>
    <Text variant="titleMedium" role="heading">
      {title}
    </Text>
    <ReviewCard review={review} />
  </View>
);

function Reviews({ deliveryId }: { deliveryId: string }) {
  const { data } = useDeliveryReviews(deliveryId, MINUTE);
  return (
    <>
      {data?.written && <Section title="Your review" review={data.written} />}
      {data?.received && <Section title="Their review of you" review={data.received} />}
    </>
  );
}

/** For Delivery Detail. Reviews outlast a later dispute, so this asks the timeline and not the state. */
export const DeliveryReviews = ({ delivery: { id, timeline } }: { delivery: DeliveryDetail }) =>
  timeline.some(({ state }) => state === "delivered") && <Reviews deliveryId={id} />;

const styles = StyleSheet.create({
  section: { gap: space.gap },
});
