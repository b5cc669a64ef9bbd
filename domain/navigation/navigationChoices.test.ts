import { listNavigationChoices } from "./navigationChoices";

function listApps(...parameters: Parameters<typeof listNavigationChoices>) {
  return listNavigationChoices(...parameters).map(({ app }) => app);
}

test("only installed apps are listed", () => {
  expect(listApps(["apple", "waze"], "ask")).toEqual(["apple", "waze"]);
});

test("no choice is the default when the preference is to ask", () => {
  expect(listNavigationChoices(["apple", "waze"], "ask")).not.toContainEqual(
    expect.objectContaining({ isDefault: true }),
  );
});

test("the default app comes first", () => {
  expect(listApps(["apple", "google", "waze"], "waze")).toEqual([
    "waze",
    "apple",
    "google",
  ]);
});

test("Apple Maps replaces a missing default, and is listed once", () => {
  expect(listNavigationChoices(["apple", "google"], "waze")).toEqual([
    { app: "apple", isDefault: true, missingApp: "waze" },
    { app: "google", isDefault: false, missingApp: null },
  ]);
});

test("without Apple Maps, the system's maps app replaces a missing default", () => {
  expect(listApps(["google"], "waze")).toEqual(["system", "google"]);
});

test("the system's maps app is offered when no known app is installed", () => {
  expect(listApps([], "ask")).toEqual(["system"]);
});
