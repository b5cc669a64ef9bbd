import {
  buildBridge,
  buildClosedBridge,
  getTestInstant,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";

import { SEAWAY_TIME_ZONE } from "../time/instants";
import { getBridgeDisplay } from "./bridgeDisplay";
import { formatSpokenStatus, getBridgeText } from "./bridgeText";

function getText(bridge, locale = "en") {
  const timeFormat = {
    locale,
    uses24HourClock: true,
    timeZone: SEAWAY_TIME_ZONE,
  };
  return getBridgeText(
    getBridgeDisplay(bridge, TEST_NOW_MS),
    TEST_NOW_MS,
    timeFormat,
  );
}

test("a closed bridge has the minutes until its reopening as the headline", () => {
  expect(getText(buildClosedBridge()).headline).toMatchObject({
    caption: "reopens in",
    value: "~7",
    unit: "min",
  });
});

test("a reopening seconds away is not shown as 0 minutes", () => {
  expect(
    getText(buildClosedBridge({ predictedReopenAt: getTestInstant(0.1) }))
      .headline.value,
  ).toBe("~1");
});

test("a warning has the minutes until the closing as the headline", () => {
  const bridge = buildBridge({
    status: "closing_soon",
    closingEtaAt: getTestInstant(9),
  });
  expect(getText(bridge).headline).toMatchObject({
    caption: "closing in",
    value: "~9",
  });
});

test("an overdue closure is labelled overdue", () => {
  expect(getText(buildClosedBridge({ isOverdue: true })).qualifier).toBe(
    "overdue",
  );
});

test("maintenance that ends on a later day shows the date", () => {
  const maintenanceWindows = [
    { startsAt: getTestInstant(-60), endsAt: "2027-05-14T21:00:00Z" },
  ];
  expect(
    getText(
      buildClosedBridge({ closureReason: "maintenance", maintenanceWindows }),
    ).headline.value,
  ).toBe("May 14");
});

test("a stale bridge gives its last status and that status's time", () => {
  expect(getText(buildBridge({ updatedAt: getTestInstant(-8) })).ageText).toBe(
    "was open at 08:06",
  );
});

test("a closure with an unobserved start has no age", () => {
  expect(getText(buildClosedBridge({ closedAt: null })).ageText).toBeNull();
});

test("an open bridge gives the next announced ship", () => {
  expect(
    getText(buildBridge({ nextLiftAt: getTestInstant(40) })).nextShipText,
  ).toBe("Next ship ~08:54");
});

test.each([
  ["en", "Carlton St. Closed, 6 min so far, reopens in about 7 minutes."],
  ["fr", "Rue Carlton. Fermé, depuis 6 min, rouvre dans environ 7 minutes."],
  ["es", "Calle Carlton. Cerrado, lleva 6 min, reabre en unos 7 minutos."],
])("the spoken status is one sentence in %s", (locale, expected) => {
  const bridge = buildClosedBridge();
  expect(
    formatSpokenStatus(bridge.names[locale], getText(bridge, locale)),
  ).toBe(expected);
});
