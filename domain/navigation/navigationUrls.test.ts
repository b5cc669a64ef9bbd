import { buildNavigationUrl, buildSystemMapsUrl } from "./navigationUrls";

const DESTINATION = { lat: 43.19096, lng: -79.20185, name: "Carlton St" };

test.each([
  ["apple", "ios", "maps://?daddr=43.19096,-79.20185&dirflg=d"],
  [
    "google",
    "ios",
    "comgooglemaps://?daddr=43.19096,-79.20185&directionsmode=driving",
  ],
  ["google", "android", "google.navigation:q=43.19096,-79.20185&mode=d"],
  ["waze", "ios", "waze://?ll=43.19096,-79.20185&navigate=yes"],
  ["waze", "android", "waze://?ll=43.19096,-79.20185&navigate=yes"],
] as const)("%s on %s starts driving directions", (app, platform, expected) => {
  expect(buildNavigationUrl(app, platform, DESTINATION)).toBe(expected);
});

test("the system's maps app on iOS is Apple Maps", () => {
  expect(buildSystemMapsUrl("ios", DESTINATION)).toBe(
    "maps://?daddr=43.19096,-79.20185&dirflg=d",
  );
});

test("the system's maps app on Android gets a labelled point", () => {
  expect(buildSystemMapsUrl("android", DESTINATION)).toBe(
    "geo:0,0?q=43.19096,-79.20185(Carlton%20St)",
  );
});

test("parentheses in a name do not end the Android label", () => {
  const url = buildSystemMapsUrl("android", {
    ...DESTINATION,
    name: "Pont (A-30)",
  });
  expect(url).toMatch(/\(Pont%20%28A-30%29\)$/);
});
