import { getDistanceMeters, sortByDistance } from "./distance";

const ORIGIN = { lat: 45, lng: -74 };

test("one degree of latitude is about 111 km", () => {
  expect(getDistanceMeters(ORIGIN, { lat: 46, lng: -74 })).toBeCloseTo(
    111_195,
    0,
  );
});

test("at this latitude, a degree east is nearer than a degree north", () => {
  const north = { lat: 46, lng: -74 };
  const east = { lat: 45, lng: -73 };
  expect(sortByDistance([north, east], ORIGIN)).toEqual([east, north]);
});
