import { parseSeawayConfiguration } from "../configuration";
import { getErrorMessage } from "../logging";
import { buildFeedReport } from "./feedReport";

async function checkFeed(): Promise<void> {
  const connection = parseSeawayConfiguration(process.env);
  const { lines, problemCount } = await buildFeedReport(connection, Date.now);
  console.log(lines.join("\n"));
  process.exitCode = problemCount === 0 ? 0 : 1;
}

checkFeed().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
