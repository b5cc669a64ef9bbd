import type { MapCamera, MapSize } from "@bascule/domain/map/camera";
import { placeLabels } from "@bascule/domain/map/labelPlacement";
import type { Bridge } from "@bascule/domain/schemas/bridge";

import { BridgePin, PIN_DIAMETER } from "@/components/BridgePin";
import { MapLabel } from "@/components/MapLabel";
import { PlaceLabel } from "@/components/PlaceLabel";
import { useFeed, useNowMs } from "@/context/FeedContext";
import { useDeviceLocation } from "@/context/LocationContext";
import { useFontScale } from "@/hooks/useFontScale";
import { useTimeFormat } from "@/hooks/useMessages";
import { useMapRenderer } from "@/services/map/mapCanvas";

import { buildPins } from "./bridgePins";
import {
  listFixedCrossingLabels,
  listPinLabels,
  listPlaceLabels,
} from "./labelRequests";
import { MarkerButton } from "./MarkerButton";
import { MARKER_Z_INDEXES } from "./markerOrder";

type BridgeMarkersProps = {
  camera: MapCamera;
  size: MapSize;
  selectedBridgeIds: readonly string[];
  /** Receives every bridge of the pressed pin. */
  onSelect?: (bridges: Bridge[]) => void;
};

const PIN_SIZE = { width: PIN_DIAMETER, height: PIN_DIAMETER };

/** The status pins, and every label that fits between them. */
export function BridgeMarkers({
  camera,
  size,
  selectedBridgeIds,
  onSelect,
}: BridgeMarkersProps) {
  const { Marker, hasPlaceNames } = useMapRenderer();
  const bridgesById = useFeed((state) => state.bridgesById);
  const fixedCrossings = useFeed((state) => state.referenceData.fixedCrossings);
  const position = useDeviceLocation((state) => state.position);
  const nowMs = useNowMs();
  const timeFormat = useTimeFormat();
  const fontScale = useFontScale();

  const { zoom } = camera;
  const { locale } = timeFormat;
  const pins = buildPins(Object.values(bridgesById), zoom, nowMs, timeFormat);
  const obstacles = position ? [...pins, position] : pins;
  const labels = placeLabels(
    [
      ...listPinLabels(pins, fontScale),
      ...listFixedCrossingLabels(fixedCrossings, zoom, locale, fontScale),
      ...(hasPlaceNames ? [] : listPlaceLabels(zoom, locale, fontScale)),
    ],
    obstacles.map((anchor) => ({ anchor, size: PIN_SIZE })),
    camera,
    size,
  );

  return (
    <>
      {pins.map((pin) => (
        <MarkerButton
          key={pin.key}
          label={pin.spokenText}
          coordinates={pin}
          zIndex={MARKER_Z_INDEXES.pin}
          onPress={() => onSelect?.(pin.bridges)}
        >
          <BridgePin
            status={pin.status}
            bridgeCount={pin.bridges.length}
            isSelected={pin.bridges.some(({ id }) =>
              selectedBridgeIds.includes(id),
            )}
          />
        </MarkerButton>
      ))}
      {labels.map((label) => {
        // A marker cannot resize, so a label of another size is a new marker.
        const key = `${label.key} ${label.size.width}`;
        const placement = { coordinates: label.anchor, offset: label.offset };
        if (label.kind !== "crossing") {
          return (
            <Marker key={key} {...placement} zIndex={MARKER_Z_INDEXES.place}>
              <PlaceLabel
                name={label.name}
                kind={label.kind}
                size={label.size}
              />
            </Marker>
          );
        }
        const { pin } = label;
        return (
          <Marker
            key={key}
            {...placement}
            zIndex={MARKER_Z_INDEXES.label}
            onPress={pin ? () => onSelect?.(pin.bridges) : undefined}
          >
            <MapLabel lines={label.lines} size={label.size} side={label.side} />
          </Marker>
        );
      })}
    </>
  );
}
