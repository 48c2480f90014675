import { useRef, useState } from "react";
import { StyleSheet, type TextInput, View } from "react-native";

import type { Place, Point } from "@tagalong/contract";

import { MapCanvas, type MapPin } from "@/components/map";
import { Field, Input } from "@/components/ui";
import { useDebounced } from "@/hooks/use-debounced";
import { useMapInfo } from "@/hooks/use-map-info";
import { column, space } from "@/lib/theme";

import { usePlaceSearch } from "../api/search-places";
import { usePin } from "../hooks/use-pin";
import { isOffMap } from "../off-map";
import { PinHelp } from "./pin-help";
import { PlaceChoices } from "./place-choices";

export interface PlacePickerProps {
  label: string;
  kind: MapPin["kind"];
  value: Place | null;
  onChange: (place: Place) => void;
  /** Where to look first. */
  near?: Point | null;
  error?: string;
  /** Called when a search result or a suggestion is chosen, as against a pin being moved. */
  onListChoice?: (place: Place) => void;
  /** Starts on the list with the keyboard up, even if there is a value. */
  autoFocus?: boolean;
}

/** A search field above a map with a movable pin. It fills its parent, and pads itself. */
export function PlacePicker({ label, kind, value, onChange, near, error, onListChoice, autoFocus }: PlacePickerProps) {
  const info = useMapInfo().data;
  const input = useRef<TextInput>(null);
  const [isListing, setIsListing] = useState(autoFocus || !value);
  const [typed, setTyped] = useState<string>();
  const [goneToMap, setGoneToMap] = useState(false);
  const pin = usePin(onChange);

  const focus = (goneToMap ? undefined : (value ?? near)) ?? undefined;
  const words = typed?.trim() ?? "";
  const sought = useDebounced(words, 150);
  const search = usePlaceSearch(sought, focus && !isOffMap(focus, info) ? focus : undefined);

  function showMap(): void {
    input.current?.blur();
    setIsListing(false);
    setTyped(undefined);
  }

  function showChoice(): void {
    setGoneToMap(false);
    showMap();
  }

  function choose(place: Place): void {
    pin.forget();
    onChange(place);
    showChoice();
    onListChoice?.(place);
  }

  function chooseFirst(): void {
    const first = search.data?.items[0];
    if (first && words && words === sought && !search.isPlaceholderData) choose(first);
  }

  function goToMappedArea(): void {
    setGoneToMap(true);
    setTyped("");
    setIsListing(true);
  }

  return (
    <View style={styles.fill}>
      <View style={styles.field}>
        <Field label={label} error={error}>
          <Input
            ref={input}
            aria-label={label}
            placeholder="Search for an address or a place"
            value={typed ?? value?.label ?? ""}
            invalid={Boolean(error)}
            autoFocus={autoFocus}
            autoCorrect={false}
            autoComplete="off"
            selectTextOnFocus
            maxLength={200}
            returnKeyType="search"
            onFocus={() => setIsListing(true)}
            onChangeText={setTyped}
            onSubmitEditing={chooseFirst}
          />
        </Field>
      </View>
      <View style={styles.fill}>
        {isListing ? (
          <PlaceChoices
            search={words ? search : undefined}
            info={info}
            locating={pin.locating}
            onChoose={choose}
            onLocate={() => pin.dropHere(showChoice)}
            onShowMap={showMap}
          />
        ) : (
          <>
            <MapCanvas
              label={`Map for ${label.toLowerCase()}`}
              pins={value ? [{ id: "chosen", kind, point: value, label: value.label, onMove: pin.drop }] : []}
              fit={focus && [focus]}
              // The map opens on the choice; moving the pin by hand then leaves the view alone.
              fitKey="opened"
              onPress={pin.drop}
            />
            <PinHelp value={value} pin={pin} info={info} onChange={onChange} onGoToMap={goToMappedArea} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  field: { ...column, paddingHorizontal: space.page, paddingVertical: space.md },
});
