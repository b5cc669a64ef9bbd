import type { Region } from "../schemas/bridge";
import type { Locale } from "../schemas/common";

/** "St. Catharines" for "St. Catharines / Welland Canal". */
export function getShortRegionName(region: Region, locale: Locale): string {
  return region.names[locale].replace(/ \/ .*/, "");
}
