import type { CompassPoint } from "../map/compass";
import type { Localized } from "../schemas/common";
import type { VesselType } from "../schemas/vessel";
import { COMPASS_MESSAGES, formatFrenchDirection } from "./compassMessages";

const en = {
  types: {
    cargo: "Cargo ship",
    tanker: "Tanker",
    passenger: "Passenger ship",
    tug: "Tug",
    pilot: "Pilot boat",
    fishing: "Fishing boat",
    sailing: "Sailboat",
    pleasure: "Pleasure craft",
    other: "Other vessel",
  } satisfies Record<VesselType, string>,
  unnamed: "Unidentified ship",
  unknownType: "Type not reported",
  notReported: "Not reported",
  speed: "Speed",
  stopped: "Stopped",
  knots: (speed: string) => `${speed} knots`,
  heading: "Heading",
  lastPosition: "Last position",
  approaching: "Approaching",
  noBridgeAhead: "Not approaching a bridge",
  unknownCourse: "Can’t tell which bridge is next",
  distanceAhead: (distance: string) => `${distance} ahead`,
  distanceAway: (distance: string) => `${distance} away`,
  atBridge: "at the bridge",
  headingToward: (point: CompassPoint) =>
    `heading ${COMPASS_MESSAGES.en[point]}`,
  noRecentPosition: "no recent position",
  outOfCoverage:
    "No recent position. This ship may have left the area we cover.",
};

const fr: typeof en = {
  types: {
    cargo: "Cargo",
    tanker: "Navire-citerne",
    passenger: "Navire à passagers",
    tug: "Remorqueur",
    pilot: "Bateau-pilote",
    fishing: "Bateau de pêche",
    sailing: "Voilier",
    pleasure: "Bateau de plaisance",
    other: "Autre navire",
  },
  unnamed: "Navire non identifié",
  unknownType: "Type non communiqué",
  notReported: "Non communiqué",
  speed: "Vitesse",
  stopped: "À l’arrêt",
  knots: (speed) => `${speed} nd`,
  heading: "Cap",
  lastPosition: "Dernière position",
  approaching: "Prochain pont",
  noBridgeAhead: "N’approche d’aucun pont",
  unknownCourse: "Impossible de savoir quel pont suit",
  distanceAhead: (distance) => `à ${distance}`,
  distanceAway: (distance) => `à ${distance}`,
  atBridge: "au pont",
  headingToward: (point) => `cap ${formatFrenchDirection(point)}`,
  noRecentPosition: "aucune position récente",
  outOfCoverage:
    "Aucune position récente. Ce navire a peut-être quitté la zone couverte.",
};

const es: typeof en = {
  types: {
    cargo: "Carguero",
    tanker: "Buque cisterna",
    passenger: "Barco de pasajeros",
    tug: "Remolcador",
    pilot: "Lancha de práctico",
    fishing: "Pesquero",
    sailing: "Velero",
    pleasure: "Embarcación de recreo",
    other: "Otra embarcación",
  },
  unnamed: "Barco sin identificar",
  unknownType: "Tipo sin informar",
  notReported: "Sin informar",
  speed: "Velocidad",
  stopped: "Detenido",
  knots: (speed) => `${speed} nudos`,
  heading: "Rumbo",
  lastPosition: "Última posición",
  approaching: "Próximo puente",
  noBridgeAhead: "No se acerca a ningún puente",
  unknownCourse: "No se sabe qué puente sigue",
  distanceAhead: (distance) => `a ${distance}`,
  distanceAway: (distance) => `a ${distance}`,
  atBridge: "en el puente",
  headingToward: (point) => `rumbo ${COMPASS_MESSAGES.es[point]}`,
  noRecentPosition: "sin posición reciente",
  outOfCoverage:
    "Sin posición reciente. Puede que este barco haya salido de la zona cubierta.",
};

export const VESSEL_MESSAGES: Localized<typeof en> = { en, fr, es };
