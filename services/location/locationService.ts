import type { Coordinates } from "@bascule/domain/schemas/common";

export type LocationPermission = "undetermined" | "granted" | "denied";

/** No method rejects: a position that cannot be read is null. */
export type LocationService = {
  getPermission: () => Promise<LocationPermission>;
  /** Shows the system prompt, when the system still allows one. */
  requestPermission: () => Promise<LocationPermission>;
  /** The system's cached position. It never waits for a fix. */
  getLastKnownPosition: () => Promise<Coordinates | null>;
  /** Waits for a fix, up to a timeout. */
  getCurrentPosition: () => Promise<Coordinates | null>;
};
