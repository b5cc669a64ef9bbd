import { LOCALES } from "@bascule/domain/schemas/common";
import type { Browser } from "playwright-core";

import { TEST_NOW_MS } from "@/dev/builders/domainBuilders";
import { launchBrowser } from "@/e2e/support/browser";

import {
  renderActivityGallery,
  renderActivitySection,
} from "./activityGallery";
import { buildLongestContent, buildStateContent } from "./activityStates";
import { renderSurfacePage } from "./surfacePage";

/** The system cuts off a taller Lock Screen or expanded form. */
const MAX_HEIGHT_POINTS = 160;

let browser: Browser;

async function openPage(html: string) {
  const page = await browser.newPage();
  await page.setContent(html);
  await page.waitForSelector("body[data-fitted]");
  return page;
}

function renderPreview(bridgeName: string): string {
  const props = JSON.stringify({
    ...buildStateContent("Closed").content,
    bridgeName,
  });
  return renderSurfacePage(
    "Preview",
    renderActivitySection("Running", props, {
      nowMs: TEST_NOW_MS,
      isStale: false,
    }),
  );
}

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

describe.each(LOCALES)("with the longest names in locale %s", (locale) => {
  test("no text is cut in any state or form", async () => {
    const page = await openPage(
      renderActivityGallery(locale, buildLongestContent),
    );
    expect(await page.locator("[data-truncated]").allTextContents()).toEqual(
      [],
    );
  });

  test("no form exceeds the height limit", async () => {
    const page = await openPage(
      renderActivityGallery(locale, buildLongestContent),
    );
    const heights = await page
      .locator(".surface")
      .evaluateAll((forms) => forms.map((form) => form.clientHeight));
    expect(Math.max(...heights)).toBeLessThanOrEqual(MAX_HEIGHT_POINTS);
  });
});

test("text that cannot fit is marked", async () => {
  const page = await openPage(renderPreview("Carlton ".repeat(10)));
  expect(await page.locator("[data-truncated]").count()).toBeGreaterThan(0);
});

test("markup in a name is shown as text", async () => {
  const page = await openPage(renderPreview("<b>Carlton</b>"));
  expect(await page.getByText("<b>Carlton</b>").count()).toBeGreaterThan(0);
});

test("a page says that it is an approximation", () => {
  expect(renderPreview("Carlton St")).toContain("Approximation");
});
