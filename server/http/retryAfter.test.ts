import { TEST_NOW_MS } from "@/dev/builders/domainBuilders";

import { getRetryAfterMs } from "./retryAfter";

test.each([
  ["120", 120_000],
  ["Tue, 04 May 2027 12:17:00 GMT", 180_000],
  ["Tue, 04 May 2027 12:00:00 GMT", 0],
  ["86400", 900_000],
  ["soon", 0],
  [undefined, 0],
])("Retry-After %s is a delay of %i ms", (header, expectedMs) => {
  const response = { headers: { "retry-after": header } };
  expect(getRetryAfterMs(response, TEST_NOW_MS)).toBe(expectedMs);
});
