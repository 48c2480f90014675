export type MapErrorCode = "off_map" | "no_route" | "map_unavailable";

const MESSAGES: Record<MapErrorCode, string> = {
  off_map: "That place is outside the mapped area",
  no_route: "No road connects these places",
  map_unavailable: "The map service is not answering. Try again.",
};

/** Its message is fit to show to users. */
export class MapError extends Error {
  constructor(
    readonly code: MapErrorCode,
    { message = MESSAGES[code], cause }: { message?: string; cause?: unknown } = {},
  ) {
    super(message, { cause });
  }
}
