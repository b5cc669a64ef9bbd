import type { Localized } from "../schemas/common";

/** The text of widgets and car displays, which show clock times. */
const en = {
  since: "since",
  closes: "closes",
  closesAround: "closes around",
  reopensAround: "reopens around",
  wasDue: "was expected",
  closedSince: (time: string) => `Closed since ${time}`,
  closesAt: (time: string) => `Closes ~${time}`,
  reopensAt: (time: string) => `Reopens ~${time}`,
  reopensAnyMinute: "Reopens any minute",
  workUntil: (time: string) => `Work until ${time}`,
  soon: "Soon",
  notReported: "Status not reported",

  widget: {
    nearest: "Nearest",
    noData: { title: "No status yet", message: "Tap to open Bascule." },
    noLocation: {
      title: "No location",
      message: "Tap to find the nearest bridge.",
    },
    noFollows: {
      title: "No followed bridges",
      message: "Star a bridge in Bascule to see it here.",
    },
  },

  car: {
    listTitle: "Bridges",
    mapTitle: "Map",
    status: "Status",
    distance: "Distance",
    otherCrossing: "Other crossing",
    navigateToOtherCrossing: "Use other crossing",
    noOtherCrossing: "No other crossing nearby",
    navigationFailed: "Navigation could not start",
    dismiss: "OK",
    noLocation: "Your location is unavailable",
    noData: {
      title: "No status yet",
      message: "Waiting for a connection.",
    },
  },
  nothingWithin: (distance: string) => `No bridges within ${distance}`,
};

type DisplayMessages = typeof en;

const fr: DisplayMessages = {
  since: "depuis",
  closes: "ferme",
  closesAround: "ferme vers",
  reopensAround: "rouvre vers",
  wasDue: "heure prévue",
  closedSince: (time) => `Fermé depuis ${time}`,
  closesAt: (time) => `Ferme vers ${time}`,
  reopensAt: (time) => `Rouvre vers ${time}`,
  reopensAnyMinute: "Rouvre sous peu",
  workUntil: (time) => `Fin des travaux\u00A0: ${time}`,
  soon: "Bientôt",
  notReported: "État non communiqué",

  widget: {
    nearest: "Le plus proche",
    noData: { title: "Aucun état", message: "Touchez pour ouvrir Bascule." },
    noLocation: {
      title: "Position inconnue",
      message: "Touchez pour trouver le pont le plus proche.",
    },
    noFollows: {
      title: "Aucun pont favori",
      message: "Ajoutez un pont aux favoris dans Bascule.",
    },
  },

  car: {
    listTitle: "Ponts",
    mapTitle: "Carte",
    status: "État",
    distance: "Distance",
    otherCrossing: "Autre passage",
    navigateToOtherCrossing: "Prendre l’autre passage",
    noOtherCrossing: "Aucun autre passage à proximité",
    navigationFailed: "Impossible de lancer l’itinéraire",
    dismiss: "OK",
    noLocation: "Votre position est inconnue",
    noData: {
      title: "Aucun état",
      message: "En attente d’une connexion.",
    },
  },
  nothingWithin: (distance) => `Aucun pont à moins de ${distance}`,
};

const es: DisplayMessages = {
  since: "desde",
  closes: "cierra",
  closesAround: "cierre previsto",
  reopensAround: "reapertura prevista",
  wasDue: "hora prevista",
  closedSince: (time) => `Cerrado desde ${time}`,
  closesAt: (time) => `Cierra ~${time}`,
  reopensAt: (time) => `Reabre ~${time}`,
  reopensAnyMinute: "Reabre en breve",
  workUntil: (time) => `Obras hasta ${time}`,
  soon: "Pronto",
  notReported: "Estado sin informar",

  widget: {
    nearest: "Más cercano",
    noData: { title: "Aún sin datos", message: "Toca para abrir Bascule." },
    noLocation: {
      title: "Sin ubicación",
      message: "Toca para buscar el puente más cercano.",
    },
    noFollows: {
      title: "Sin puentes favoritos",
      message: "Añade un puente a favoritos en Bascule.",
    },
  },

  car: {
    listTitle: "Puentes",
    mapTitle: "Mapa",
    status: "Estado",
    distance: "Distancia",
    otherCrossing: "Otro cruce",
    navigateToOtherCrossing: "Usar el otro cruce",
    noOtherCrossing: "No hay otro cruce cerca",
    navigationFailed: "No se pudo iniciar la navegación",
    dismiss: "Aceptar",
    noLocation: "Tu ubicación no está disponible",
    noData: {
      title: "Aún sin datos",
      message: "Esperando una conexión.",
    },
  },
  nothingWithin: (distance) => `No hay puentes a menos de ${distance}`,
};

export const DISPLAY_MESSAGES: Localized<DisplayMessages> = { en, fr, es };
