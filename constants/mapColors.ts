import type { Appearance } from "@bascule/domain/display/palette";

const LIGHT_COLORS = {
  land: "#F3F5F3",
  urban: "#E9ECEA",
  water: "#BFE0EA",
  channel: "#9CD0E0",
  road: "#DAE0DE",
  freeway: "#BDC7C8",
  border: "#9AA6A9",
  waterLabel: "#2B6072",
  userLocation: "#1668E3",
  vessel: "#33474C",
};

/** Neutral land and roads, so that green, amber and red only mean a status. */
export const MAP_COLORS: Record<Appearance, typeof LIGHT_COLORS> = {
  light: LIGHT_COLORS,
  dark: {
    land: "#151E20",
    urban: "#1A2528",
    water: "#0F3340",
    channel: "#184C5E",
    road: "#314044",
    freeway: "#475A5E",
    border: "#56666A",
    waterLabel: "#86B9CA",
    userLocation: "#5AA2FF",
    vessel: "#D5DFE0",
  },
};

/** Lifts markers and controls off the map. */
export const MAP_SHADOW = "0 1px 4px rgba(0, 0, 0, 0.25)";
