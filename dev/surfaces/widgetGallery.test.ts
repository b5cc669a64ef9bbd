import { LOCALES } from "@bascule/domain/schemas/common";

import { buildDocument } from "../builders/displayBuilders";
import { buildClosedBridge, TEST_NOW_MS } from "../builders/domainBuilders";
import { renderWidgetGallery, renderWidgetPreviews } from "./widgetGallery";

test.each(LOCALES)("no %s widget shows an unformatted value", (locale) => {
  expect(renderWidgetGallery(locale)).not.toMatch(
    />[^<]*(\{time\}|undefined)[^<]*<\/span>/,
  );
});

test("the previews show the selected bridge", () => {
  const document = buildDocument([buildClosedBridge()]);
  const html = renderWidgetPreviews(document, {
    selections: ["carlton-st"],
    nowMs: TEST_NOW_MS,
  });
  expect(html).toContain(">Carlton St<");
});
