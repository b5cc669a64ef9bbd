import type { BridgeStatus } from "../schemas/bridge";

export type Appearance = "light" | "dark";

export type StatusColors = {
  /** Text on `tint` and on the screen background. */
  text: string;
  /** The disc of the status symbol. */
  fill: string;
  /** The glyph inside the disc. */
  onFill: string;
  /** The background of a row or card. */
  tint: string;
};

export type Palette = {
  background: string;
  surface: string;
  border: string;
  textPrimary: string;
  textSecondary: string;
  accent: string;
  accentTint: string;
  onAccent: string;
  status: Record<BridgeStatus, StatusColors>;
};

/** The colours of the app, the Live Activity, the widgets and the car. */
export const PALETTES: Record<Appearance, Palette> = {
  light: {
    background: "#FFFFFF",
    surface: "#F5F7F7",
    border: "#E3E8E8",
    textPrimary: "#11181C",
    textSecondary: "#566163",
    accent: "#00756B",
    accentTint: "#E3F7F4",
    onAccent: "#FFFFFF",
    status: {
      open: {
        text: "#12783A",
        fill: "#12783A",
        onFill: "#FFFFFF",
        tint: "#EAF7EE",
      },
      closing_soon: {
        text: "#875300",
        fill: "#F2A93B",
        onFill: "#2C1B00",
        tint: "#FFF5E2",
      },
      closed: {
        text: "#C81E1E",
        fill: "#C81E1E",
        onFill: "#FFFFFF",
        tint: "#FFF0EF",
      },
      unknown: {
        text: "#667072",
        fill: "#667072",
        onFill: "#FFFFFF",
        tint: "#F0F2F2",
      },
    },
  },
  dark: {
    background: "#0B1213",
    surface: "#151E20",
    border: "#263235",
    textPrimary: "#F2F6F6",
    textSecondary: "#A3B1B3",
    accent: "#3FD9CB",
    accentTint: "#10302E",
    onAccent: "#04201D",
    status: {
      open: {
        text: "#55D684",
        fill: "#55D684",
        onFill: "#0B1213",
        tint: "#10271A",
      },
      closing_soon: {
        text: "#F5BE62",
        fill: "#F5BE62",
        onFill: "#0B1213",
        tint: "#2C2210",
      },
      closed: {
        text: "#FF8078",
        fill: "#FF8078",
        onFill: "#0B1213",
        tint: "#2F1617",
      },
      unknown: {
        text: "#97A3A5",
        fill: "#97A3A5",
        onFill: "#0B1213",
        tint: "#1A2325",
      },
    },
  },
};

/** The SF Symbol of each status. The shapes differ, for single-tint displays. */
export const STATUS_SYMBOL_NAMES = {
  open: "checkmark.circle.fill",
  closing_soon: "clock.fill",
  closed: "minus.circle.fill",
  unknown: "questionmark.circle.fill",
} as const satisfies Record<BridgeStatus, string>;
