import { interpolatePose } from "./vesselPose";

const POSE = { lat: 43, lng: -79, headingDeg: 350 };

test("the position moves in proportion to the fraction", () => {
  expect(interpolatePose(POSE, { ...POSE, lat: 44 }, 0.25).lat).toBe(43.25);
});

test("a turn through north takes the short way", () => {
  expect(
    interpolatePose(POSE, { ...POSE, headingDeg: 20 }, 0.5).headingDeg,
  ).toBe(5);
});

test("a first heading applies at once", () => {
  expect(
    interpolatePose({ ...POSE, headingDeg: null }, POSE, 0.1).headingDeg,
  ).toBe(350);
});
