import { useCallback, useState } from "react";

/** The state of a `VesselSheet`, and the function that opens it. */
export function useVesselSheet() {
  // The sheet keeps its vessel while it closes, and when its bridge reopens.
  const [sheet, setSheet] = useState({ mmsi: "", isVisible: false });
  return {
    // Stable, because the memoised vessel markers receive it.
    openSheet: useCallback(
      (mmsi: string) => setSheet({ mmsi, isVisible: true }),
      [],
    ),
    sheetProps: {
      ...sheet,
      onClose: () => setSheet({ ...sheet, isVisible: false }),
    },
  };
}
