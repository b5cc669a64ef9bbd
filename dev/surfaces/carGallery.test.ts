import { LOCALES } from "@bascule/domain/schemas/common";

import { buildDocument } from "../builders/displayBuilders";
import { buildClosedBridge, TEST_NOW_MS } from "../builders/domainBuilders";
import { renderCarGallery, renderCarPreview } from "./carGallery";

const PREVIEW_HTML = renderCarPreview(buildDocument([buildClosedBridge()]), {
  position: null,
  nowMs: TEST_NOW_MS,
});

test.each(LOCALES)("no %s car screen shows an unformatted value", (locale) => {
  expect(renderCarGallery(locale)).not.toMatch(
    /\{time\}|>[^<]{0,80}\b(undefined|null)\b|NaN,/,
  );
});

test("the preview is labelled as an approximation", () => {
  expect(PREVIEW_HTML).toContain("Approximation: the rows");
});

test("the preview shows the detail of the closed bridge", () => {
  expect(PREVIEW_HTML).toContain("‹\u2002Carlton St<");
});
