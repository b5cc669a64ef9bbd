import {
  CANAL_IDS,
  findCanalInView,
  findNearbyCanal,
  getCalloutCamera,
  getCanalCamera,
  getSystemCamera,
  isUnderCallout,
} from "./cameraPresets";

const CLARENCE_ST = { lat: 42.88638, lng: -79.24863 };
const VIEWPORT = {
  width: 320,
  height: 420,
  padding: { top: 80, bottom: 40, horizontal: 50 },
};

test("a position 99 km north of Lakeshore Rd is near the Welland Canal", () => {
  expect(findNearbyCanal({ lat: 44.106, lng: -79.21223 })).toBe("welland");
});

test("a position 101 km north of Lakeshore Rd is near no canal", () => {
  expect(findNearbyCanal({ lat: 44.125, lng: -79.21223 })).toBeNull();
});

test.each(CANAL_IDS)("the camera of %s has that canal in view", (canalId) => {
  expect(findCanalInView(getCanalCamera(canalId, VIEWPORT))).toBe(canalId);
});

test("the camera of the whole system has no single canal in view", () => {
  expect(findCanalInView(getSystemCamera(VIEWPORT))).toBeNull();
});

test("the southernmost bridge of a canal is under the callout", () => {
  expect(
    isUnderCallout(CLARENCE_ST, getCanalCamera("welland", VIEWPORT), VIEWPORT),
  ).toBe(true);
});

test("the callout camera moves a bridge clear of the callout", () => {
  expect(
    isUnderCallout(
      CLARENCE_ST,
      getCalloutCamera(CLARENCE_ST, VIEWPORT),
      VIEWPORT,
    ),
  ).toBe(false);
});
