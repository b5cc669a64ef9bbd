/** A status is never hidden: pins and their labels are above the rest. */
export const MARKER_Z_INDEXES = {
  toponym: 1,
  userLocation: 2,
  vessel: 3,
  causeVessel: 4,
  label: 5,
  pin: 6,
} as const;
