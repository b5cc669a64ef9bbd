import type { MapCamera, MapSize } from "@bascule/domain/map/camera";
import { positionLabels } from "@bascule/domain/map/labelPlacement";
import type { Bridge } from "@bascule/domain/schemas/bridge";

import { BridgePin, PIN_DIAMETER } from "@/components/BridgePin";
import { MapLabel } from "@/components/MapLabel";
import { ToponymLabel } from "@/components/ToponymLabel";
import { useFeed, useNowMs } from "@/context/FeedContext";
import { useDeviceLocation } from "@/context/LocationContext";
import { useFontScale } from "@/hooks/useFontScale";
import { useTimeFormat } from "@/hooks/useMessages";
import { useMapRenderer } from "@/services/map/mapCanvas";

import { buildPins, type Pin } from "./bridgePins";
import {
  listFixedCrossingLabels,
  listPinLabels,
  listToponymLabels,
} from "./labelRequests";
import { MarkerButton } from "./MarkerButton";
import { MARKER_Z_INDEXES } from "./markerOrder";

type BridgeMarkersProps = {
  camera: MapCamera;
  size: MapSize;
  selectedBridgeIds: readonly string[];
  /** True when a callout names the selected bridges, so they need no label. */
  hasCallout: boolean;
  /** Receives every bridge of the pressed pin. */
  onSelect?: (bridges: Bridge[]) => void;
};

const PIN_SIZE = { width: PIN_DIAMETER, height: PIN_DIAMETER };

/** The corner of the Map tab that its two buttons cover, with their margins. */
const CONTROLS_SIZE = { width: 56, height: 128 };

/** The status pins, and every label that fits between them. */
export function BridgeMarkers({
  camera,
  size,
  selectedBridgeIds,
  hasCallout,
  onSelect,
}: BridgeMarkersProps) {
  const { Marker, hasToponyms } = useMapRenderer();
  const bridgesById = useFeed((state) => state.bridgesById);
  const fixedCrossings = useFeed((state) => state.referenceData.fixedCrossings);
  const position = useDeviceLocation((state) => state.position);
  const nowMs = useNowMs();
  const timeFormat = useTimeFormat();
  const fontScale = useFontScale();

  const { zoom } = camera;
  const { locale } = timeFormat;
  const pins = buildPins(Object.values(bridgesById), zoom, nowMs, timeFormat);
  const isSelected = (pin: Pin) =>
    pin.bridges.some(({ id }) => selectedBridgeIds.includes(id));
  const labelledPins = pins.filter((pin) => !(hasCallout && isSelected(pin)));
  const obstacles = position ? [...pins, position] : pins;
  const labels = positionLabels(
    [
      ...listPinLabels(labelledPins, fontScale),
      ...listFixedCrossingLabels(fixedCrossings, zoom, locale, fontScale),
      ...(hasToponyms ? [] : listToponymLabels(zoom, locale, fontScale)),
    ],
    obstacles.map((anchor) => ({ anchor, size: PIN_SIZE })),
    camera,
    size,
    hasCallout ? CONTROLS_SIZE : undefined,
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
            isSelected={isSelected(pin)}
          />
        </MarkerButton>
      ))}
      {labels.map((label) => {
        // A marker cannot resize, so a label of another size is a new marker.
        const key = `${label.key} ${label.size.width}`;
        const placement = { coordinates: label.anchor, offset: label.offset };
        if (label.kind !== "crossing") {
          return (
            <Marker key={key} {...placement} zIndex={MARKER_Z_INDEXES.toponym}>
              <ToponymLabel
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
