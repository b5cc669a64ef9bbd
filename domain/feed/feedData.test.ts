import {
  buildBridge,
  buildClosedBridge,
  buildClosure,
  buildSnapshot,
  buildVessel,
  getTestInstant,
} from "@/dev/builders/domainBuilders";

import type { Heartbeat } from "../schemas/feed";
import {
  applyHeartbeat,
  EMPTY_FEED_DATA,
  mergeClosures,
  mergeSnapshot,
  mergeVessels,
} from "./feedData";

describe("mergeSnapshot", () => {
  const closedData = {
    ...EMPTY_FEED_DATA,
    bridgesById: { "carlton-st": buildClosedBridge() },
  };

  test.each([
    ["an earlier", -1, "closed"],
    ["the same", 0, "closed"],
    ["a later", 1, "open"],
  ])(
    "with %s read of an open bridge",
    (_name, minuteOffset, expectedStatus) => {
      const bridges = [
        buildBridge({ updatedAt: getTestInstant(minuteOffset) }),
      ];
      const { bridgesById } = mergeSnapshot(
        closedData,
        buildSnapshot({ bridges }),
      );
      expect(bridgesById["carlton-st"]?.status).toBe(expectedStatus);
    },
  );

  test("keeps a closure that ended after the snapshot was built", () => {
    const data = { ...EMPTY_FEED_DATA, recentClosures: [buildClosure()] };
    expect(mergeSnapshot(data, buildSnapshot()).recentClosures).toHaveLength(1);
  });
});

describe("applyHeartbeat", () => {
  const bridgesById = {
    "carlton-st": buildBridge(),
    "main-st": buildBridge({ id: "main-st" }),
  };
  const allBridgeIds = new Set(Object.keys(bridgesById));

  function buildHeartbeat(minuteOffset: number): Heartbeat {
    const updatedAt = getTestInstant(minuteOffset);
    return {
      type: "heartbeat",
      serverTime: updatedAt,
      regions: [{ id: "st-catharines", updatedAt }],
      hasVesselPositions: true,
    };
  }

  test("refreshes a confirmed bridge of a listed region", () => {
    const result = applyHeartbeat(bridgesById, buildHeartbeat(1), allBridgeIds);
    expect(result["carlton-st"]?.updatedAt).toBe(getTestInstant(1));
  });

  test("does not refresh a bridge of another region", () => {
    const result = applyHeartbeat(bridgesById, buildHeartbeat(1), allBridgeIds);
    expect(result["main-st"]).toBe(bridgesById["main-st"]);
  });

  test("does not refresh an unconfirmed bridge", () => {
    const result = applyHeartbeat(bridgesById, buildHeartbeat(1), new Set());
    expect(result).toEqual(bridgesById);
  });

  test("does not move updatedAt back", () => {
    const result = applyHeartbeat(
      bridgesById,
      buildHeartbeat(-1),
      allBridgeIds,
    );
    expect(result).toEqual(bridgesById);
  });
});

describe("mergeClosures", () => {
  const fiveClosures = [-100, -200, -300, -400, -500].map((minuteOffset) =>
    buildClosure({ startedAt: getTestInstant(minuteOffset) }),
  );

  test("keeps the newest five of a bridge", () => {
    const newest = buildClosure({ startedAt: getTestInstant(-20) });
    expect(mergeClosures(fiveClosures, [newest])).toEqual([
      newest,
      ...fiveClosures.slice(0, 4),
    ]);
  });

  test("counts each bridge separately", () => {
    const other = buildClosure({ bridgeId: "main-st" });
    expect(mergeClosures(fiveClosures, [other])).toHaveLength(6);
  });

  test("lists a repeated closure once", () => {
    expect(mergeClosures([buildClosure()], [buildClosure()])).toHaveLength(1);
  });
});

describe("mergeVessels", () => {
  test("keeps the newer of two reports", () => {
    const vessel = buildVessel();
    const older = buildVessel({ reportedAt: getTestInstant(-1) });
    expect(mergeVessels({ [vessel.mmsi]: vessel }, [older])).toEqual({
      [vessel.mmsi]: vessel,
    });
  });
});
