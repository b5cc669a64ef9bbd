import { getScenePose } from "./scenePose";

test("only an open bridge has traffic on its span", () => {
  const statuses = ["open", "closing_soon", "closed", "unknown"] as const;
  expect(
    statuses.filter(
      (status) => getScenePose(status, null, null).traffic === "crossing",
    ),
  ).toEqual(["open"]);
});

test("a closure without a phase is drawn raised", () => {
  expect(getScenePose("closed", null, "vessel").liftFraction).toBe(1);
});

test("maintenance is drawn without a ship", () => {
  expect(getScenePose("closed", null, "maintenance").shipProximity).toBe(0);
});
