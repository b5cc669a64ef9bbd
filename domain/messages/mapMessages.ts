import type { CanalId } from "../map/cameraPresets";
import type { Localized } from "../schemas/common";

const en = {
  canalShortNames: {
    welland: "Welland",
    montreal: "Montréal",
  } satisfies Record<CanalId, string>,
  canalNames: {
    welland: "Welland Canal",
    montreal: "Montréal area",
  } satisfies Record<CanalId, string>,
  centerOnMe: "Centre on me",
  showAllBridges: "Show all bridges",
  yourLocation: "Your location",
  bridgeCount: (count: number) => `${count} bridges`,
  locationDenied: "Location is off. Turn it on to see the bridges near you.",
  enableLocation: "Turn on",
  locationUnavailable: "Couldn’t find your location.",
  farFromBridges: (distance: string) =>
    `The nearest bridge is ${distance} away.`,
  vesselsUnavailable: "Ship positions unavailable",
  locationTitle: "Location",
  openInMap: (bridgeName: string) => `Show ${bridgeName} on the map`,
};

const fr: typeof en = {
  canalShortNames: { welland: "Welland", montreal: "Montréal" },
  canalNames: { welland: "Canal Welland", montreal: "Région de Montréal" },
  centerOnMe: "Centrer sur moi",
  showAllBridges: "Voir tous les ponts",
  yourLocation: "Votre position",
  bridgeCount: (count) => `${count} ponts`,
  locationDenied: "Activez la localisation pour voir les ponts près de vous.",
  enableLocation: "Activer",
  locationUnavailable: "Votre position est introuvable.",
  farFromBridges: (distance) => `Le pont le plus proche est à ${distance}.`,
  vesselsUnavailable: "Positions des navires indisponibles",
  locationTitle: "Emplacement",
  openInMap: (bridgeName) => `Voir ${bridgeName} sur la carte`,
};

const es: typeof en = {
  canalShortNames: { welland: "Welland", montreal: "Montreal" },
  canalNames: { welland: "Canal de Welland", montreal: "Zona de Montreal" },
  centerOnMe: "Centrar en mí",
  showAllBridges: "Ver todos los puentes",
  yourLocation: "Tu ubicación",
  bridgeCount: (count) => `${count} puentes`,
  locationDenied: "Activa la ubicación para ver los puentes cercanos.",
  enableLocation: "Activar",
  locationUnavailable: "No se pudo obtener tu ubicación.",
  farFromBridges: (distance) => `El puente más cercano está a ${distance}.`,
  vesselsUnavailable: "Posiciones de barcos no disponibles",
  locationTitle: "Ubicación",
  openInMap: (bridgeName) => `Ver ${bridgeName} en el mapa`,
};

export const MAP_MESSAGES: Localized<typeof en> = { en, fr, es };
