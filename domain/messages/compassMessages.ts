import type { CompassPoint } from "../map/compass";
import type { Localized } from "../schemas/common";

export const COMPASS_MESSAGES: Localized<Record<CompassPoint, string>> = {
  en: {
    north: "north",
    northeast: "northeast",
    east: "east",
    southeast: "southeast",
    south: "south",
    southwest: "southwest",
    west: "west",
    northwest: "northwest",
  },
  fr: {
    north: "nord",
    northeast: "nord-est",
    east: "est",
    southeast: "sud-est",
    south: "sud",
    southwest: "sud-ouest",
    west: "ouest",
    northwest: "nord-ouest",
  },
  es: {
    north: "norte",
    northeast: "noreste",
    east: "este",
    southeast: "sureste",
    south: "sur",
    southwest: "suroeste",
    west: "oeste",
    northwest: "noroeste",
  },
};

/** "au nord" or "à l’est": French elides the article before a vowel. */
export function formatFrenchDirection(point: CompassPoint): string {
  const name = COMPASS_MESSAGES.fr[point];
  return point === "east" || point === "west" ? `à l’${name}` : `au ${name}`;
}
