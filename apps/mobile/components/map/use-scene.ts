import { type RefObject, useEffect, useEffectEvent, useState } from "react";

import { onlineManager } from "@tanstack/react-query";

import type { Point } from "@tagalong/contract";

import type { Extent } from "./extent";
import type { Scene, SceneEvents } from "./maplibre-scene";

async function loadLibrary() {
  const library = await import("./maplibre-scene");
  await library.loadWorker();
  return library;
}

/** Fetches MapLibre and opens it in the container. A failure is tried again when the connection returns. */
export function useScene(container: RefObject<HTMLElement | null>, label: string, events: Partial<SceneEvents>) {
  const [scene, setScene] = useState<Scene>();
  const [failure, setFailure] = useState<string>();
  const onPress = useEffectEvent((point: Point) => events.onPress?.(point));
  const onRest = useEffectEvent((view: Extent) => events.onRest?.(view));

  useEffect(() => {
    if (failure) return onlineManager.subscribe((isOnline) => isOnline && setFailure(undefined));
    let opened: Scene | undefined;
    let left = false;
    loadLibrary()
      .then(
        ({ openScene }) => {
          if (left || !container.current) return;
          opened = openScene(container.current, { onPress: (point) => onPress(point), onRest: (view) => onRest(view) });
          setScene(opened);
        },
        () => setFailure("The map could not be loaded."),
      )
      .catch(() => setFailure("This browser cannot draw the map, as WebGL is off."));
    return () => {
      left = true;
      opened?.close();
    };
  }, [container, failure]);

  useEffect(() => scene?.setLabel(label), [scene, label]);

  return { scene, failure, retry: () => setFailure(undefined) };
}
