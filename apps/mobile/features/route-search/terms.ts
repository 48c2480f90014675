import { DETOUR_KM, type Place, type Point, type TravelerRoute } from "@tagalong/contract";

import { type JobFilters, NO_JOB_FILTERS, countJobFilters } from "@/features/jobs";

export interface RouteFilters extends JobFilters {
  /** Null means now. */
  departAt: string | null;
  hideAgainstTravel: boolean;
}

export interface RouteTerms {
  start: Place | null;
  end: Place | null;
  maxDetourKm: number;
  filters: RouteFilters;
}

/** The trip that the Traveler is making anyway. */
export interface OwnTrip {
  polyline: string;
  departAt: string | null;
}

export const NO_ROUTE_FILTERS: RouteFilters = { ...NO_JOB_FILTERS, departAt: null, hideAgainstTravel: false };
export const BLANK_TERMS: RouteTerms = {
  start: null,
  end: null,
  maxDetourKm: DETOUR_KM.default,
  filters: NO_ROUTE_FILTERS,
};

export const countRouteFilters = (filters: RouteFilters): number =>
  countJobFilters(filters) + Number(filters.departAt !== null) + Number(filters.hideAgainstTravel);

export const ifAhead = (at: string | null): string | null => (at && Date.parse(at) > Date.now() ? at : null);

export function termsOf(route: TravelerRoute): RouteTerms {
  const { start, end, maxDetourKm, size, minFeeCents, hideAgainstTravel, departAt } = route;
  return { start, end, maxDetourKm, filters: { size, minFeeCents, hideAgainstTravel, departAt: ifAhead(departAt) } };
}

const isAt = (a: Point, b: Point | null): boolean => a.lat === b?.lat && a.lng === b.lng;

export const hasEnds = (route: TravelerRoute, { start, end }: RouteTerms): boolean =>
  isAt(route.start, start) && isAt(route.end, end);
