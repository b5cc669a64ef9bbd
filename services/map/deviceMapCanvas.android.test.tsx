import {
  Camera,
  Map as MapLibreMap,
  Marker,
} from "@maplibre/maplibre-react-native";
import { fireEvent, render, screen } from "@testing-library/react-native";

import {
  CANVAS_PROPS,
  TEST_CENTER,
  TestMarker,
} from "@/dev/testing/canvasFixture";

import { DeviceMapCanvas } from "./deviceMapCanvas";
import type { MapCanvasProps } from "./mapCanvas";

const mockFlyTo = jest.fn();

// The library requires its native modules on import.
jest.mock("@maplibre/maplibre-react-native", () => ({
  Map: "MapLibreMap",
  Marker: "MapLibreMarker",
  Camera: function MockCamera({ ref }: { ref: unknown }) {
    jest
      .requireActual("react")
      .useImperativeHandle(ref, () => ({ flyTo: mockFlyTo }));
    return null;
  },
}));

const NEXT_CAMERA = { center: { lat: 45.4, lng: -73.6 }, zoom: 9 };

/** About 16 points north of `TEST_CENTER` at zoom 12. */
const NEARBY = { lat: 43.192, lng: -79.2 };

beforeEach(() => mockFlyTo.mockClear());

function renderCanvas(props: Partial<MapCanvasProps> = {}) {
  render(<DeviceMapCanvas {...CANVAS_PROPS} {...props} />);
  return screen.UNSAFE_getByType(MapLibreMap);
}

function moveCamera() {
  screen.rerender(<DeviceMapCanvas {...CANVAS_PROPS} camera={NEXT_CAMERA} />);
}

/** MapLibre sends a press to the first marker under it. */
function pressFirstMarker({ lat, lng } = TEST_CENTER) {
  const event = {
    nativeEvent: { lngLat: [lng, lat] },
    stopPropagation: jest.fn(),
  };
  fireEvent.press(screen.UNSAFE_getAllByType(Marker)[0]!, event);
  return event;
}

test("the map starts on the camera, longitude first", () => {
  renderCanvas();
  expect(screen.UNSAFE_getByType(Camera).props.initialViewState).toEqual({
    center: [-79.2, 43.19],
    zoom: 12,
  });
});

test("the style is passed as JSON text", () => {
  expect(JSON.parse(renderCanvas().props.mapStyle)).toMatchObject({
    version: 8,
  });
});

test("a new camera moves a loaded map", () => {
  fireEvent(renderCanvas(), "didFinishLoadingMap");
  moveCamera();
  expect(mockFlyTo.mock.calls).toEqual([
    [{ center: [-73.6, 45.4], zoom: 9, duration: 700 }],
  ]);
});

test("a camera that arrives early waits until the map has loaded", () => {
  const map = renderCanvas();
  moveCamera();
  expect(mockFlyTo).not.toHaveBeenCalled();
  fireEvent(map, "didFinishLoadingMap");
  expect(mockFlyTo).toHaveBeenCalledTimes(1);
});

test("the end of a gesture is reported as a camera", () => {
  const onCameraSettled = jest.fn();
  fireEvent(renderCanvas({ onCameraSettled }), "regionDidChange", {
    nativeEvent: { center: [-73.6, 45.4], zoom: 9 },
  });
  expect(onCameraSettled).toHaveBeenCalledWith(NEXT_CAMERA);
});

test("a preview ignores gestures", () => {
  expect(renderCanvas({ isInteractive: false }).props).toMatchObject({
    dragPan: false,
    touchZoom: false,
  });
});

test("the data sources are credited", () => {
  renderCanvas();
  expect(
    screen.getByText(/OpenStreetMap.*Natural Earth.*GSHHG/),
  ).toBeOnTheScreen();
});

test("a marker has its position and offset", () => {
  renderCanvas({ children: <TestMarker offset={{ x: 60, y: 0 }} /> });
  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
    lngLat: [-79.2, 43.19],
    offset: [60, 0],
  });
});

test("a marker press does not bubble to the map", () => {
  renderCanvas({ children: <TestMarker /> });
  expect(pressFirstMarker().stopPropagation).toHaveBeenCalled();
});

test("of two overlapping markers, the nearer one takes the press", () => {
  const pressedNames: string[] = [];
  renderCanvas({
    children: [
      <TestMarker
        key="ship"
        coordinates={NEARBY}
        onPress={() => pressedNames.push("ship")}
      />,
      <TestMarker key="pin" onPress={() => pressedNames.push("pin")} />,
    ],
  });
  pressFirstMarker();
  expect(pressedNames).toEqual(["pin"]);
});

test("a press at the end of a wide marker goes to that marker", () => {
  const onPress = jest.fn();
  renderCanvas({ children: <TestMarker onPress={onPress} /> });
  pressFirstMarker({ lat: 43.19, lng: -79.19 });
  expect(onPress).toHaveBeenCalledTimes(1);
});
