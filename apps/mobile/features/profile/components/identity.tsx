import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import dayjs from "dayjs";

import type { Person } from "@tagalong/contract";

import { Avatar, QuietText } from "@/components/ui";
import { space } from "@/lib/theme";

interface IdentityProps {
  person: Pick<Person, "displayName" | "photoUrl">;
  memberSince: string;
}

export function Identity({ person, memberSince }: IdentityProps) {
  return (
    <View style={styles.row}>
      <Avatar person={person} size={72} />
      <View style={styles.words}>
        <Text variant="headlineSmall" role="heading">
          {person.displayName}
        </Text>
        <QuietText>Member since {dayjs(memberSince).format("MMMM YYYY")}</QuietText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.page, paddingVertical: space.xs },
  words: { flex: 1 },
});
