import type { Localized } from "@bascule/domain/schemas/common";

/** Text that the operating system shows in its own language, not the app's. */
export const NATIVE_MESSAGES = {
  locationUsage: {
    en: "Bascule uses your location to find the nearest bridge and show you on the map. It never leaves your phone.",
    fr: "Bascule utilise votre position pour trouver le pont le plus proche et vous situer sur la carte. Elle ne quitte jamais votre téléphone.",
    es: "Bascule usa tu ubicación para encontrar el puente más cercano y mostrarte en el mapa. Nunca sale de tu teléfono.",
  },
  motionUsage: {
    en: "Bascule does not use your motion or fitness activity.",
    fr: "Bascule n’utilise pas vos données de mouvement ni d’activité physique.",
    es: "Bascule no usa tus datos de movimiento ni de actividad física.",
  },
  nearestBridge: {
    en: "Nearest bridge",
    fr: "Pont le plus proche",
    es: "Puente más cercano",
  },
  nearestBridgeDescription: {
    en: "See whether the nearest bridge is open.",
    fr: "Voyez si le pont le plus proche est ouvert.",
    es: "Mira si el puente más cercano está abierto.",
  },
  openNearestBridge: {
    en: "Show nearest bridge",
    fr: "Afficher le pont le plus proche",
    es: "Mostrar el puente más cercano",
  },
  destination: { en: "Destination", fr: "Destination", es: "Destino" },
} satisfies Record<string, Localized<string>>;
