import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { type ReviewFilter, type Role, STAR_CHOICES } from "@tagalong/contract";

import { ActionBar } from "@/components/screens";
import { Choices, Field, Pill, Sheet } from "@/components/ui";
import { ROLE_NAMES, countOf } from "@/features/reviews";
import { space } from "@/lib/theme";

const STAR_OPTIONS = [
  { value: 0, label: "Any" },
  ...[...STAR_CHOICES].reverse().map((stars) => ({ value: stars, label: countOf(stars, "star") })),
];

const ROLE_OPTIONS = [
  { value: "both", label: "Both" },
  { value: "traveler", label: "As Traveler" },
  { value: "shipper", label: "As Shipper" },
] as const;

interface ReviewFiltersProps {
  filter: ReviewFilter;
  onChange: (filter: ReviewFilter) => void;
}

/** The heading of the reviews, with a button that names the filter in force and opens its sheet. */
export function ReviewFilters({ filter, onChange }: ReviewFiltersProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { stars, role } = filter;
  const inForce = [stars && countOf(stars, "star"), role && `As ${ROLE_NAMES[role]}`].filter(Boolean).join(" · ");
  const close = () => setIsOpen(false);
  return (
    <View style={styles.heading}>
      <Text variant="titleLarge" role="heading">
        Reviews
      </Text>
      <Pill
        mode={inForce ? "tonal" : "text"}
        icon="filter-variant"
        label={inForce || "Filter"}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title="Filter reviews"
        onDismiss={close}
        footer={
          <ActionBar>
            <Pill mode="outlined" label="Clear" onPress={() => onChange({})} />
            <Pill label="Done" onPress={close} />
          </ActionBar>
        }
      >
        <Field label="Stars">
          <Choices<number>
            label="Stars"
            options={STAR_OPTIONS}
            value={stars ?? 0}
            onChange={(chosen) => onChange({ role, stars: chosen || undefined })}
          />
        </Field>
        <Field label="Role">
          <Choices<Role | "both">
            label="Role"
            options={ROLE_OPTIONS}
            value={role ?? "both"}
            onChange={(chosen) => onChange({ stars, role: chosen === "both" ? undefined : chosen })}
          />
        </Field>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.gap,
  },
});
