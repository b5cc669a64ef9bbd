import type { Appearance } from "@bascule/domain/display/palette";

import { useAppearance } from "@/hooks/useTheme";

const LIGHT_COLORS = {
  steel: "#22343A",
  concrete: "#9DB0B4",
  concreteShade: "#7F959A",
  farWater: "#C4E6EE",
  nearWater: "#98D1E0",
  foam: "#FFFFFF",
  cloud: "#FFFFFF",
  hull: "#00897D",
  hullShade: "#00665D",
  cabin: "#FFFFFF",
  cabinShade: "#D5E1E3",
  cabinOutline: "#22343A",
  window: "#22343A",
  carBodies: ["#00897D", "#E9A23B", "#5B7FA6"],
  carWindow: "#EAF6F8",
  safetyOrange: "#F07C1E",
};

const ILLUSTRATION_COLORS: Record<Appearance, typeof LIGHT_COLORS> = {
  light: LIGHT_COLORS,
  dark: {
    steel: "#D3E0E2",
    concrete: "#5E7378",
    concreteShade: "#485B60",
    farWater: "#16404A",
    nearWater: "#1C5562",
    foam: "#7FC4D2",
    cloud: "#FFFFFF12",
    hull: "#2BBFB1",
    hullShade: "#1B9489",
    cabin: "#EDF4F5",
    cabinShade: "#B4C4C7",
    cabinOutline: "#B4C4C7",
    window: "#1B2B30",
    carBodies: ["#2BBFB1", "#F5BE62", "#86A9D1"],
    carWindow: "#1B2B30",
    safetyOrange: "#FF9A47",
  },
};

export function useIllustrationColors(): typeof LIGHT_COLORS {
  return ILLUSTRATION_COLORS[useAppearance()];
}
