import { type RefObject, useEffect, useEffectEvent, useRef } from "react";

/** Brings the keyboard's focus into an overlay while it is open, and lets Escape close it. */
export function useOverlay(onDismiss: () => void): RefObject<HTMLElement | null> {
  const overlay = useRef<HTMLElement>(null);
  const onKey = useEffectEvent(({ key }: KeyboardEvent) => key === "Escape" && onDismiss());

  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    const element = overlay.current;
    if (!element?.contains(opener)) element?.focus({ preventScroll: true });
    element?.addEventListener("keydown", onKey);
    return () => {
      element?.removeEventListener("keydown", onKey);
      opener?.focus({ preventScroll: true });
    };
  }, []);
  return overlay;
}
