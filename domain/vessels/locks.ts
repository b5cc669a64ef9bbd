import {
  DIRECTION_SIGNS,
  findChannelPosition,
  type Direction,
} from "./channelGeometry";
import {
  getDistanceAhead,
  SPANS,
  type DirectedPosition,
  type Span,
} from "./spans";

/**
 * The locks that have no bridge but are within warning range of one. The
 * coordinates are approximate, from general knowledge of the canal.
 */
const LOCKS_WITHOUT_SPAN = [
  // Lock 3, between Queenston St and Glendale Ave.
  { lat: 43.1552, lng: -79.1936 },
  // Lock 4, the lowest of the flight locks south of Glendale Ave.
  { lat: 43.1363, lng: -79.1924 },
].flatMap((lock) => findChannelPosition(lock) ?? []);

function isFirstSpanOfLock(span: Span, direction: Direction): boolean {
  const sign = DIRECTION_SIGNS[direction];
  return (
    span.lockId !== null &&
    !SPANS.some(
      (other) =>
        other.lockId === span.lockId &&
        sign * (span.offsetMeters - other.offsetMeters) > 0,
    )
  );
}

function listLockEntries(direction: Direction) {
  const spans = SPANS.filter((span) => isFirstSpanOfLock(span, direction));
  return [...spans, ...LOCKS_WITHOUT_SPAN];
}

const LOCK_ENTRIES = {
  upbound: listLockEntries("upbound"),
  downbound: listLockEntries("downbound"),
};

/** Whether a vessel at `position` must enter a lock before it reaches `span`. */
export function hasLockBefore(span: Span, position: DirectedPosition): boolean {
  return LOCK_ENTRIES[position.direction].some(
    (entry) =>
      entry.channelId === position.channelId &&
      getDistanceAhead(entry, position) > 0 &&
      getDistanceAhead(entry, position) < getDistanceAhead(span, position),
  );
}
