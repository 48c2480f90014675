import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { useIsFocused, useNavigation } from "@react-navigation/native";

import { type DeliveryDetail, MINUTE } from "@tagalong/contract";

import { Card, Pill, QuietText } from "@/components/ui";
import { space } from "@/lib/theme";

import { useDeliveryReviews } from "../api/get-delivery-reviews";
import { ReviewCard } from "./review-card";

/** Opens Review once, when a Delivery that the viewer has watched turns out delivered. */
function useReviewOnArrival({ id, state, actions }: DeliveryDetail): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const watchedId = useRef<string>(undefined);
  const isUnderWay = state === "accepted" || state === "picked_up" || state === "in_transit";
  const canReview = actions.includes("review");

  useEffect(() => {
    if (isUnderWay) watchedId.current = id;
    if (!canReview || !isFocused || watchedId.current !== id) return;
    watchedId.current = undefined;
    navigation.navigate("Review", { deliveryId: id });
  }, [id, isUnderWay, canReview, isFocused, navigation]);
}

function Reviews({ deliveryId }: { deliveryId: string }) {
  const navigation = useNavigation();
  const { data } = useDeliveryReviews(deliveryId, MINUTE);
  if (!data?.other || !(data.canReview || data.written || data.received)) return null;
  const { other, canReview, written, received } = data;
  return (
    <View style={styles.section}>
      {canReview && (
        <Card>
          <Text variant="titleMedium" role="heading">
            How was {other.displayName}?
          </Text>
          <QuietText>Your review helps others decide whom to trust.</QuietText>
          <Pill
            mode="tonal"
            icon="star"
            label="Write a review"
            onPress={() => navigation.navigate("Review", { deliveryId })}
          />
        </Card>
      )}
      {[written, received].map(
        (review) =>
          review && (
            <View key={review.id} style={styles.review}>
              <Text variant="titleMedium" role="heading">
                {review === written ? "Your review" : "Their review of you"}
              </Text>
              <ReviewCard review={review} />
            </View>
          ),
      )}
    </View>
  );
}

/** For Delivery Detail: the review still to write, and those written. Keep it mounted while the trip is under way. */
export function DeliveryReviews({ delivery }: { delivery: DeliveryDetail }) {
  useReviewOnArrival(delivery);
  const wasDelivered = delivery.timeline.some(({ state }) => state === "delivered");
  return wasDelivered ? <Reviews deliveryId={delivery.id} /> : null;
}

const styles = StyleSheet.create({
  section: { gap: space.page },
  review: { gap: space.gap },
});
