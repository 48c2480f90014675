import type { TravelerRoute, TravelerRouteInput } from "@tagalong/contract";

import { toast } from "@/lib/toast";

import { useChangeRoute } from "../api/change-route";
import { useSaveRoute } from "../api/save-route";
import { shortLabel } from "../format";
import { RouteNameSheet } from "./route-name-sheet";

interface SaveRouteSheetProps {
  route: TravelerRouteInput;
  /** The saved route with the same ends, which is then updated and not saved twice. */
  saved: TravelerRoute | undefined;
  onClose: () => void;
}

const MAX_END_CHARACTERS = 28;

export function SaveRouteSheet({ route, saved, onClose }: SaveRouteSheetProps) {
  const save = useSaveRoute();
  const change = useChangeRoute();
  const name = [route.start, route.end]
    .map((place) => [...shortLabel(place)].slice(0, MAX_END_CHARACTERS).join(""))
    .join(" to ");
  return (
    <RouteNameSheet
      title={saved ? "Update saved route" : "Save route"}
      initial={saved ?? { name, alerts: true }}
      onClose={onClose}
      onSave={async (values) => {
        const body = { ...route, ...values };
        await (saved ? change.mutateAsync({ ...body, id: saved.id }) : save.mutateAsync(body));
        toast.info("Route saved");
      }}
    />
  );
}
