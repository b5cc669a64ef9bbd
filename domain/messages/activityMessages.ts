import type { Localized } from "../schemas/common";

const en = {
  closesIn: "closes in",
  noClosingTime: "No time announced",
  usualDuration: (range: string) => `usually ${range}`,
  closedSoFar: "closed so far",
  closedSince: (time: string) => `closed since ${time}`,
  trackedFromVessel: "from the ship’s position",
  reopened: "reopened",
  closedFor: (duration: string) => `closed for ${duration}`,
  openSince: "open since",
  liftCancelled: "Lift cancelled",
  lastUpdate: "last update",
  tapToRefresh: "Tap to refresh",
  notReported: "Not reported",
  spokenVessel: (name: string) => `Ship: ${name}`,
  compactSoon: "Soon",
  compactAnyMinute: "Any min",
  compactUnknown: "No data",
  channelName: "Live views",
  stop: "Stop following",
};

export type ActivityMessages = typeof en;

const fr: ActivityMessages = {
  closesIn: "ferme dans",
  noClosingTime: "Heure non annoncée",
  usualDuration: (range) => `d’habitude ${range}`,
  closedSoFar: "fermé depuis",
  closedSince: (time) => `fermé depuis ${time}`,
  trackedFromVessel: "selon la position du navire",
  reopened: "rouvert à",
  closedFor: (duration) => `fermé pendant ${duration}`,
  openSince: "ouvert depuis",
  liftCancelled: "Levée annulée",
  lastUpdate: "dernier relevé",
  tapToRefresh: "Touchez pour actualiser",
  notReported: "Non communiqué",
  spokenVessel: (name) => `Navire\u00A0: ${name}`,
  compactSoon: "Bientôt",
  compactAnyMinute: "Sous peu",
  compactUnknown: "Inconnu",
  channelName: "Suivis en direct",
  stop: "Arrêter le suivi",
};

const es: ActivityMessages = {
  closesIn: "cierra en",
  noClosingTime: "Sin hora anunciada",
  usualDuration: (range) => `suele durar ${range}`,
  closedSoFar: "lleva cerrado",
  closedSince: (time) => `hora de cierre: ${time}`,
  trackedFromVessel: "según la posición del barco",
  reopened: "reabierto",
  closedFor: (duration) => `estuvo cerrado ${duration}`,
  openSince: "abierto desde",
  liftCancelled: "Cierre cancelado",
  lastUpdate: "último dato",
  tapToRefresh: "Toca para actualizar",
  notReported: "Sin informar",
  spokenVessel: (name) => `Barco: ${name}`,
  compactSoon: "Pronto",
  compactAnyMinute: "En breve",
  compactUnknown: "Sin datos",
  channelName: "Seguimientos en vivo",
  stop: "Dejar de seguir",
};

export const ACTIVITY_MESSAGES: Localized<ActivityMessages> = { en, fr, es };
