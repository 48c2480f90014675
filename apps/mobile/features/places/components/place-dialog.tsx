import { useState } from "react";
import { Modal } from "react-native";

import { ActionBar, Header, Screen } from "@/components/screens";
import { Pill } from "@/components/ui";

import { PlacePicker, type PlacePickerProps } from "./place-picker";

interface PlaceDialogProps extends Pick<PlacePickerProps, "label" | "kind" | "value" | "onChange" | "near"> {
  title: string;
  onClose: () => void;
}

/** The picker over the whole screen. A search result is taken at once; a pin is confirmed first. */
export function PlaceDialog({ title, value, onChange, onClose, ...picker }: PlaceDialogProps) {
  const [draft, setDraft] = useState(value);
  const finish = (place: NonNullable<typeof draft>) => {
    onClose();
    onChange(place);
  };
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <Header title={title} onBack={onClose} />
      <Screen
        footer={
          draft &&
          draft !== value && (
            <ActionBar>
              <Pill label="Use this place" onPress={() => finish(draft)} />
            </ActionBar>
          )
        }
      >
        <PlacePicker {...picker} autoFocus value={draft} onChange={setDraft} onListChoice={finish} />
      </Screen>
    </Modal>
  );
}
