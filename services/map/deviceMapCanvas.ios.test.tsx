import { convertCameraToRegion } from "@bascule/domain/map/coordinateRegion";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import MapView, { Marker } from "react-native-maps";

import { CANVAS_PROPS, TestMarker } from "@/dev/testing/canvasFixture";

import { DeviceMapCanvas } from "./deviceMapCanvas";
import type { MapCanvasProps } from "./mapCanvas";

// Only the native module is replaced: the library's own components run.
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));

const NEXT_CAMERA = { center: { lat: 45.4, lng: -73.6 }, zoom: 9 };
const NEXT_REGION = convertCameraToRegion(NEXT_CAMERA, CANVAS_PROPS.size);

function renderCanvas(props: Partial<MapCanvasProps> = {}) {
  jest.useFakeTimers();
  render(<DeviceMapCanvas {...CANVAS_PROPS} {...props} />);
  const map = screen.UNSAFE_getByType(MapView);
  const animateToRegion = jest
    .spyOn(map.instance, "animateToRegion")
    .mockImplementation();
  return { map, animateToRegion };
}

/** The library mounts markers only after the native map reports this. */
function reportMapReady() {
  fireEvent(screen.UNSAFE_getByType("RNMapsMapView" as never), "mapReady");
}

function renderReadyCanvas(props: Partial<MapCanvasProps> = {}) {
  const canvas = renderCanvas(props);
  reportMapReady();
  return canvas;
}

// The default answer never arrives, so no test has a state update after its end.
beforeEach(() => {
  jest
    .mocked(AccessibilityInfo.isScreenReaderEnabled)
    .mockReturnValue(new Promise(() => {}));
});

function moveCamera() {
  screen.rerender(<DeviceMapCanvas {...CANVAS_PROPS} camera={NEXT_CAMERA} />);
}

test("the map starts on the region of the camera", () => {
  const { map } = renderCanvas();
  expect(map.props.initialRegion).toEqual(
    convertCameraToRegion(CANVAS_PROPS.camera, CANVAS_PROPS.size),
  );
});

test("a new camera moves a ready map", () => {
  const { animateToRegion } = renderReadyCanvas();
  moveCamera();
  expect(animateToRegion.mock.calls).toEqual([[NEXT_REGION, 700]]);
});

test("a camera that arrives early waits until the map is ready", () => {
  const { animateToRegion } = renderCanvas();
  moveCamera();
  expect(animateToRegion).not.toHaveBeenCalled();
  reportMapReady();
  expect(animateToRegion).toHaveBeenCalledTimes(1);
});

test("the end of a gesture is reported as a camera", () => {
  const onCameraSettled = jest.fn();
  const { map } = renderCanvas({ onCameraSettled });
  fireEvent(map, "regionChangeComplete", NEXT_REGION);
  expect(onCameraSettled).toHaveBeenCalledWith({
    center: NEXT_CAMERA.center,
    zoom: expect.closeTo(9),
  });
});

test("a preview ignores gestures", () => {
  const { map } = renderCanvas({ isInteractive: false });
  expect(map.props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});

test("a marker has its position, offset and order", () => {
  renderReadyCanvas({
    children: <TestMarker offset={{ x: 60, y: 0 }} zIndex={4} />,
  });
  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
    coordinate: { latitude: 43.19, longitude: -79.2 },
    centerOffset: { x: 60, y: 0 },
    zIndex: 4,
  });
});

test.each([
  [true, "Carlton St, Open"],
  [false, undefined],
])(
  "when VoiceOver is %s, a marker's title is %s",
  async (isVoiceOverOn, expectedTitle) => {
    jest
      .mocked(AccessibilityInfo.isScreenReaderEnabled)
      .mockResolvedValue(isVoiceOverOn);
    renderReadyCanvas({ children: <TestMarker label="Carlton St, Open" /> });
    await act(async () => {});
    expect(screen.UNSAFE_getByType(Marker).props.title).toBe(expectedTitle);
  },
);

test("a marker reports its press", () => {
  const onPress = jest.fn();
  renderReadyCanvas({ children: <TestMarker onPress={onPress} /> });
  fireEvent.press(screen.getByText("Marker"), { stopPropagation: jest.fn() });
  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  [600, 0],
  [601, 1],
])(
  "a map press %d ms after a marker press gives %d background presses",
  (delayMs, expectedCount) => {
    const onBackgroundPress = jest.fn();
    const { map } = renderReadyCanvas({
      onBackgroundPress,
      children: <TestMarker />,
    });
    fireEvent.press(screen.getByText("Marker"), { stopPropagation: jest.fn() });
    jest.advanceTimersByTime(delayMs);
    fireEvent.press(map);
    expect(onBackgroundPress).toHaveBeenCalledTimes(expectedCount);
  },
);
