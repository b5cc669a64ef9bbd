import type { BridgeStatus, KnownStatus } from "../schemas/bridge";
import type { Localized } from "../schemas/common";

const en = {
  status: {
    open: "Open",
    closing_soon: "Closing soon",
    closed: "Closed",
    unknown: "Unknown",
  } satisfies Record<BridgeStatus, string>,
  railOnly: "Rail only",

  justNow: "just now",
  openFor: (duration: string) => `${duration} so far`,
  changedAgo: (duration: string) => `${duration} ago`,
  closedFor: (duration: string) => `${duration} so far`,
  staleStatus: {
    open: (time: string) => `was open at ${time}`,
    closing_soon: (time: string) => `was closing soon at ${time}`,
    closed: (time: string) => `was closed at ${time}`,
  } satisfies Record<KnownStatus, (time: string) => string>,
  notReported: "not reported",

  closingIn: "closing in",
  reopensIn: "reopens in",
  reopens: "reopens",
  anyMinute: "Any minute",
  overdue: "overdue",
  lowering: "lowering",
  noEstimate: "No estimate yet",
  maintenance: "maintenance",
  maintenanceUntil: "work until",
  noEndDate: "No end date announced",
  nextShip: (time: string) => `Next ship ~${time}`,
  usuallyBy: (time: string) => `usually by ${time}`,
  usualRange: (range: string) => `Usually ${range}`,
  usualDuration: (range: string) => `Usually stays closed ${range}`,
  asOf: (time: string) => `as of ${time}`,

  minuteUnit: "min",
  hourUnit: "h",
  dayCount: (count: number): string =>
    count === 1 ? "1 day" : `${count} days`,
  spokenMinutes: (count: number): string =>
    count === 1 ? "about 1 minute" : `about ${count} minutes`,
};

export type StatusMessages = typeof en;

const fr: StatusMessages = {
  status: {
    open: "Ouvert",
    closing_soon: "Ferme bientôt",
    closed: "Fermé",
    unknown: "Inconnu",
  },
  railOnly: "Trains seulement",

  justNow: "à l’instant",
  openFor: (duration) => `depuis ${duration}`,
  changedAgo: (duration) => `il y a ${duration}`,
  closedFor: (duration) => `depuis ${duration}`,
  staleStatus: {
    open: (time) => `était ouvert à ${time}`,
    closing_soon: (time) => `allait fermer à ${time}`,
    closed: (time) => `était fermé à ${time}`,
  },
  notReported: "non communiqué",

  closingIn: "ferme dans",
  reopensIn: "rouvre dans",
  reopens: "rouvre",
  anyMinute: "Sous peu",
  overdue: "en retard",
  lowering: "en descente",
  noEstimate: "Pas encore d’estimation",
  maintenance: "travaux",
  maintenanceUntil: "fin des travaux",
  noEndDate: "Aucune date de fin annoncée",
  nextShip: (time) => `Prochain navire vers ${time}`,
  usuallyBy: (time) => `d’habitude avant ${time}`,
  usualRange: (range) => `D’habitude ${range}`,
  usualDuration: (range) => `Reste d’habitude fermé ${range}`,
  asOf: (time) => `relevé\u00A0: ${time}`,

  minuteUnit: "min",
  hourUnit: "h",
  dayCount: (count) => (count === 1 ? "1 jour" : `${count} jours`),
  spokenMinutes: (count) =>
    count === 1 ? "environ 1 minute" : `environ ${count} minutes`,
};

const es: StatusMessages = {
  status: {
    open: "Abierto",
    closing_soon: "Cierra pronto",
    closed: "Cerrado",
    unknown: "Desconocido",
  },
  railOnly: "Solo trenes",

  justNow: "ahora mismo",
  openFor: (duration) => `desde hace ${duration}`,
  changedAgo: (duration) => `hace ${duration}`,
  closedFor: (duration) => `lleva ${duration}`,
  staleStatus: {
    open: (time) => `estaba abierto (${time})`,
    closing_soon: (time) => `iba a cerrar (${time})`,
    closed: (time) => `estaba cerrado (${time})`,
  },
  notReported: "sin informar",

  closingIn: "cierra en",
  reopensIn: "reabre en",
  reopens: "reabre",
  anyMinute: "En breve",
  overdue: "con retraso",
  lowering: "bajando",
  noEstimate: "Aún sin estimación",
  maintenance: "obras",
  maintenanceUntil: "fin de las obras",
  noEndDate: "Sin fecha de fin anunciada",
  nextShip: (time) => `Próximo barco ~${time}`,
  usuallyBy: (time) => `hora límite habitual: ${time}`,
  usualRange: (range) => `Lo habitual: ${range}`,
  usualDuration: (range) => `Suele estar cerrado ${range}`,
  asOf: (time) => `datos: ${time}`,

  minuteUnit: "min",
  hourUnit: "h",
  dayCount: (count) => (count === 1 ? "1 día" : `${count} días`),
  spokenMinutes: (count) =>
    count === 1 ? "aproximadamente 1 minuto" : `unos ${count} minutos`,
};

export const STATUS_MESSAGES: Localized<StatusMessages> = { en, fr, es };
