import fs from "node:fs";
import path from "node:path";

import { FIXTURE_DIRECTORY, listFixtures } from "./nativeSuite";

// After an intended change, run `npx tsx dev/native/writeFixtures.ts`, then
// `npm run test:native`.
test.each(listFixtures())(
  "%s equals the TypeScript result",
  (fileName, json) => {
    const text = fs.readFileSync(
      path.join(FIXTURE_DIRECTORY, fileName),
      "utf8",
    );
    expect(JSON.parse(text)).toEqual(JSON.parse(json));
  },
);
