import { positionLabels, type LabelRequest } from "./labelPlacement";
import { projectCoordinates, unprojectPoint } from "./projection";

const CAMERA = { center: { lat: 43, lng: -79 }, zoom: 10 };
const MAP_SIZE = { width: 400, height: 600 };
const PIN_SIZE = { width: 30, height: 30 };

/** The coordinates `xOffset` points east of the centre of the map. */
function getAnchor(xOffset: number) {
  const { x, y } = projectCoordinates(CAMERA.center, CAMERA.zoom);
  return unprojectPoint({ x: x + xOffset, y }, CAMERA.zoom);
}

function buildRequest(xOffset = 0): LabelRequest {
  return {
    anchor: getAnchor(xOffset),
    size: { width: 100, height: 20 },
    gap: 20,
    sides: ["right", "left"],
    isOptional: false,
  };
}

function listSides(requests: LabelRequest[], pinOffsets: number[] = []) {
  const pins = pinOffsets.map((xOffset) => ({
    anchor: getAnchor(xOffset),
    size: PIN_SIZE,
  }));
  return positionLabels(requests, pins, CAMERA, MAP_SIZE).map(
    ({ side }) => side,
  );
}

test("a label starts one gap from its anchor", () => {
  expect(
    positionLabels([buildRequest()], [], CAMERA, MAP_SIZE)[0]?.offset,
  ).toEqual({ x: 70, y: 0 });
});

test("a label avoids a pin", () => {
  expect(listSides([buildRequest()], [60])).toEqual(["left"]);
});

test("a label avoids the buttons", () => {
  const controlsSize = { width: 100, height: 320 };
  const [label] = positionLabels(
    [buildRequest()],
    [],
    CAMERA,
    MAP_SIZE,
    controlsSize,
  );
  expect(label?.side).toBe("left");
});

test("a label avoids an earlier label", () => {
  expect(listSides([buildRequest(), buildRequest()])).toEqual([
    "right",
    "left",
  ]);
});

test("a label avoids the edge of the map", () => {
  expect(listSides([buildRequest(150)])).toEqual(["left"]);
});

test("an off-screen label keeps its preferred side", () => {
  expect(listSides([buildRequest(900)])).toEqual(["right"]);
});

test("a label with no free side is omitted", () => {
  expect(listSides([buildRequest()], [-60, 60])).toEqual([]);
});

test("a required label can be cut by the edge of the map", () => {
  expect(listSides([buildRequest(150)], [90])).toEqual(["right"]);
});

test("an optional label is omitted rather than cut", () => {
  expect(listSides([{ ...buildRequest(150), isOptional: true }], [90])).toEqual(
    [],
  );
});
