import type { MapInfo, Point } from "@tagalong/contract";

import { isWithin } from "@/components/map";

export const isOffMap = (point: Point, info: MapInfo | undefined): boolean =>
  info?.bounds != null && !isWithin(point, info.bounds);
