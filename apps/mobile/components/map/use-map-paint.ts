import { useMemo } from "react";

import { useAppTheme } from "@/lib/theme";

import type { LineTone } from "./types";

export interface MapPaint {
  dark: boolean;
  ground: string;
  area: { fill: string; edge: string };
  lines: Record<LineTone, { color: string; width: number; dashed?: true }>;
}

export function useMapPaint(): MapPaint {
  const { dark, colors } = useAppTheme();
  return useMemo(
    () => ({
      dark,
      ground: colors.surfaceVariant,
      area: { fill: `${colors.primary}1A`, edge: `${colors.primary}80` },
      lines: {
        route: { color: colors.primary, width: 5 },
        muted: { color: colors.outline, width: 4 },
        trail: { color: colors.outline, width: 3 },
        estimate: { color: colors.primary, width: 3, dashed: true },
      },
    }),
    [dark, colors],
  );
}
