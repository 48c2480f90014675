import { useNavigation } from "@react-navigation/native";

import { EmptyState, PagedList, Screen, SearchBand } from "@/components/screens";
import { ReviewCard } from "@/features/reviews";

import { useFeed } from "../api/get-feed";
import { CompletionCard } from "./completion-card";

export function Community() {
  const navigation = useNavigation();
  const feed = useFeed();
  const findPeople = () => navigation.navigate("FindPeople");
  return (
    <Screen top={<SearchBand placeholder="Find people" value="" onPress={findPeople} />}>
      <PagedList
        query={feed}
        empty={
          <EmptyState
            icon="account-group"
            title="Follow people to see their activity"
            message="Their reviews and deliveries show here."
            action={{ label: "Find people", onPress: findPeople }}
          />
        }
        renderItem={(post) =>
          post.kind === "review" ? <ReviewCard review={post.review} namesSubject /> : <CompletionCard post={post} />
        }
      />
    </Screen>
  );
}
