import type { CompassPoint } from "../map/compass";
import type { Localized } from "../schemas/common";
import { COMPASS_MESSAGES, formatFrenchDirection } from "./compassMessages";

const en = {
  title: "Other crossings",
  neverLifts: "Never lifts",
  location: (distance: string, point: CompassPoint) =>
    `${distance} ${COMPASS_MESSAGES.en[point]}`,
  vesselReachesNext: "Same ship gets here next",
  sameVessel: "Same ship",
  noAlternative: "No other crossing",
  noAlternativeDetail: "This bridge is the only road across here.",
  railOnly: "No road on this bridge",
  railOnlyDetail: "It carries trains only, so a lift doesn’t stop drivers.",
};

const fr: typeof en = {
  title: "Autres passages",
  neverLifts: "Passage fixe",
  location: (distance, point) => `${distance} ${formatFrenchDirection(point)}`,
  vesselReachesNext: "Le même navire y passe ensuite",
  sameVessel: "Même navire",
  noAlternative: "Aucun autre passage",
  noAlternativeDetail: "Ce pont est la seule route pour traverser ici.",
  railOnly: "Aucune route sur ce pont",
  railOnlyDetail:
    "Seuls les trains y passent. Une levée ne bloque pas les voitures.",
};

const es: typeof en = {
  title: "Otros cruces",
  neverLifts: "Paso fijo",
  location: (distance, point) => `${distance} al ${COMPASS_MESSAGES.es[point]}`,
  vesselReachesNext: "El mismo barco llega después",
  sameVessel: "Mismo barco",
  noAlternative: "No hay otro cruce",
  noAlternativeDetail: "Este puente es la única vía para cruzar aquí.",
  railOnly: "Este puente no tiene carretera",
  railOnlyDetail: "Solo pasan trenes, así que no detiene a los conductores.",
};

export const CROSSING_MESSAGES: Localized<typeof en> = { en, fr, es };
