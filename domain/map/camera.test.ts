import { CATALOG_BRIDGES } from "../catalog/bridges";
import type { Coordinates } from "../schemas/common";
import {
  fitCamera,
  fitCameraAround,
  isWithinCenterBounds,
  MAX_ZOOM,
  MIN_ZOOM,
  type MapCamera,
} from "./camera";
import { getScreenOffset } from "./projection";

const VIEWPORT = {
  width: 320,
  height: 420,
  padding: { top: 80, bottom: 40, horizontal: 50 },
};
const NORTH = { lat: 43.2, lng: -79.2 };
const SOUTH = { lat: 42.9, lng: -79.2 };

function getScreenPosition({ center, zoom }: MapCamera, point: Coordinates) {
  const { x, y } = getScreenOffset(center, point, zoom);
  return { x: x + VIEWPORT.width / 2, y: y + VIEWPORT.height / 2 };
}

test("the outermost points touch the padding", () => {
  const camera = fitCamera([NORTH, SOUTH], VIEWPORT);
  expect(getScreenPosition(camera, NORTH).y).toBeCloseTo(80);
  expect(getScreenPosition(camera, SOUTH).y).toBeCloseTo(380);
});

test("a single point is shown at the maximum zoom", () => {
  expect(fitCamera([NORTH], VIEWPORT).zoom).toBe(MAX_ZOOM);
});

test("both canals fit on a 320-point screen above the minimum zoom", () => {
  expect(fitCamera(CATALOG_BRIDGES, VIEWPORT).zoom).toBeGreaterThan(MIN_ZOOM);
});

test("a viewport smaller than its padding gives the minimum zoom", () => {
  expect(fitCamera([NORTH, SOUTH], { ...VIEWPORT, height: 100 }).zoom).toBe(
    MIN_ZOOM,
  );
});

test("a camera around a point keeps it in the middle of the padded viewport", () => {
  const camera = fitCameraAround(NORTH, [SOUTH], VIEWPORT);
  expect(getScreenPosition(camera, NORTH).y).toBeCloseTo(230);
});

test("the map can centre on Ottawa", () => {
  expect(isWithinCenterBounds({ lat: 45.42, lng: -75.7 })).toBe(true);
});

test("the map cannot centre on Vancouver", () => {
  expect(isWithinCenterBounds({ lat: 49.28, lng: -123.12 })).toBe(false);
});
