import type { Localized } from "../schemas/common";

const en = {
  allRegions: "All",
  following: "Following",
  live: "Live",
  connecting: "Connecting…",
  loading: "Loading bridges",

  offlineBanner: (time: string) => `Offline – last update ${time}`,
  staleBanner: (time: string) => `May be out of date – last update ${time}`,
  staleRegionsBanner: (regionNames: string, time: string) =>
    `${regionNames}: no update since ${time}`,

  offlineTitle: "You’re offline",
  offlineMessage: "Bridge status will appear as soon as you’re back online.",
  unreachableTitle: "Can’t load bridge status",
  unreachableMessage: "Our server isn’t answering. Bascule will keep trying.",

  nearest: "Nearest",
  nearestUnavailable: "Nearest is unavailable",
  locationDenied:
    "Allow Bascule to use your location to find the nearest bridge. Your location never leaves this phone.",
  positionMissing:
    "Your phone can’t tell where you are right now. Check that location is turned on, then try again.",
};

const fr: typeof en = {
  allRegions: "Tous",
  following: "Favoris",
  live: "En direct",
  connecting: "Connexion…",
  loading: "Chargement des ponts",

  offlineBanner: (time) => `Hors ligne – dernière mise à jour\u00A0: ${time}`,
  staleBanner: (time) =>
    `Données en retard – dernière mise à jour\u00A0: ${time}`,
  staleRegionsBanner: (regionNames, time) =>
    `${regionNames}\u00A0: aucune mise à jour depuis ${time}`,

  offlineTitle: "Vous êtes hors ligne",
  offlineMessage: "L’état des ponts s’affichera dès le retour de la connexion.",
  unreachableTitle: "Impossible de charger l’état des ponts",
  unreachableMessage:
    "Notre serveur ne répond pas. Bascule continue d’essayer.",

  nearest: "Plus proche",
  nearestUnavailable: "Pont le plus proche introuvable",
  locationDenied:
    "Autorisez Bascule à utiliser votre position pour trouver le pont le plus proche. Elle ne quitte jamais ce téléphone.",
  positionMissing:
    "Votre téléphone ne trouve pas votre position. Vérifiez que la localisation est activée, puis réessayez.",
};

const es: typeof en = {
  allRegions: "Todos",
  following: "Favoritos",
  live: "En vivo",
  connecting: "Conectando…",
  loading: "Cargando los puentes",

  offlineBanner: (time) => `Sin conexión – última actualización: ${time}`,
  staleBanner: (time) => `Datos con retraso – última actualización: ${time}`,
  staleRegionsBanner: (regionNames, time) =>
    `${regionNames}: sin actualizar (último dato: ${time})`,

  offlineTitle: "No tienes conexión",
  offlineMessage:
    "El estado de los puentes aparecerá en cuanto vuelva la conexión.",
  unreachableTitle: "No se puede cargar el estado de los puentes",
  unreachableMessage:
    "Nuestro servidor no responde. Bascule seguirá intentándolo.",

  nearest: "Más cercano",
  nearestUnavailable: "No se encuentra el puente más cercano",
  locationDenied:
    "Permite que Bascule use tu ubicación para encontrar el puente más cercano. Tu ubicación nunca sale de este teléfono.",
  positionMissing:
    "Tu teléfono no encuentra tu ubicación. Comprueba que esté activada y vuelve a intentarlo.",
};

export const BRIDGE_LIST_MESSAGES: Localized<typeof en> = { en, fr, es };
