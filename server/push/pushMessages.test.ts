import { randomUUID } from "node:crypto";

import { LOCALES } from "@bascule/domain/schemas/common";

import { TEST_NOW_MS } from "@/dev/builders/domainBuilders";
import { MAX_PAYLOAD_BYTES } from "@/dev/push/standInPushServer";
import {
  ACTIVITY_STATE_NAMES,
  buildLongestContent,
} from "@/dev/surfaces/activityStates";

import { buildActivityMessage } from "./pushMessages";

function getJsonBytes(payload: object): number {
  return Buffer.byteLength(JSON.stringify(payload));
}

describe.each(LOCALES)("with the longest names in %s", (locale) => {
  test.each(ACTIVITY_STATE_NAMES)(
    "%s fits in 4 KB on both platforms",
    (stateName) => {
      const { apnsPayload, fcmData } = buildActivityMessage(
        {
          event: "end",
          priority: "high",
          hasAlert: true,
          dismissAtMs: TEST_NOW_MS,
          activityId: randomUUID(),
          timestampSec: TEST_NOW_MS / 1000,
          content: buildLongestContent(stateName, locale).content,
        },
        TEST_NOW_MS,
      );

      expect(getJsonBytes(apnsPayload)).toBeLessThan(MAX_PAYLOAD_BYTES);
      expect(getJsonBytes(fcmData)).toBeLessThan(MAX_PAYLOAD_BYTES);
    },
  );
});
