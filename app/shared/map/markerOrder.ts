/** A status is never hidden: pins are above everything else. */
export const MARKER_Z_INDEXES = {
  toponym: 1,
  label: 2,
  userLocation: 3,
  vessel: 4,
  causeVessel: 5,
  pin: 6,
} as const;
