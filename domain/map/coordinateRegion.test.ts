import {
  convertCameraToRegion,
  convertRegionToCamera,
} from "./coordinateRegion";

const SIZE = { width: 512, height: 512 };
const CAMERA = { center: { lat: 45, lng: -74 }, zoom: 10 };

test("512 points at zoom 10 span 1/1024 of the world's longitude", () => {
  expect(convertCameraToRegion(CAMERA, SIZE).longitudeDelta).toBeCloseTo(
    360 / 1024,
  );
});

test("the latitude span shrinks with the cosine of the latitude", () => {
  const { latitudeDelta, longitudeDelta } = convertCameraToRegion(CAMERA, SIZE);
  expect(latitudeDelta / longitudeDelta).toBeCloseTo(Math.SQRT1_2);
});

test("a region converts back to its camera", () => {
  expect(
    convertRegionToCamera(convertCameraToRegion(CAMERA, SIZE), SIZE),
  ).toEqual({ center: CAMERA.center, zoom: expect.closeTo(10) });
});
