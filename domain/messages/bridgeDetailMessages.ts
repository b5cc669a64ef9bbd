import type { Localized } from "../schemas/common";

const en = {
  bridgeNumber: (number: string) => `Bridge ${number}`,
  follow: "Follow this bridge",
  unfollow: "Stop following this bridge",

  openToTraffic: "Open to traffic",
  openToTrains: "Open to trains",
  liftExpected: "A lift is expected",
  noClosingTime: "No closing time has been announced",
  usualLift: (range: string) => `A lift usually takes ${range}`,
  noRecentUpdate: "No recent update",
  noStatusReported: "No status reported",
  followSignals: "Follow the signals at the bridge",
  railOnlyNote: "Rail only: no road crosses here",

  around: "around",
  closedAt: (time: string) => `Closed at ${time}`,
  estimateSource: {
    history: "Based on this bridge’s past closures",
    vessel: "Based on the ship’s position",
    lowering: "Based on when the bridge started lowering",
  },
  overdueNote: "Overdue: this closure is longer than usual",
  historyExpected: (time: string) => `From past closures: around ${time}`,
  historyOverdue: "From past closures: overdue",
  historyMissing: "From past closures: No estimate yet",
  tooFewClosures: "An estimate needs three recent closures",
  startUnobserved: "We didn’t see when this closure began",
  maintenanceNote: "Closed for maintenance work",
  announcedEnd: (time: string) => `Announced reopening: ${time}`,

  lastClosures: "Last five closures",
  noClosuresTitle: "No closures yet",
  noClosuresMessage: "Each lift will be listed here once it ends.",
  notTimed: "Not timed",
  plannedMaintenance: "Planned maintenance",
  from: (time: string) => `From ${time}`,
  until: (time: string) => `Until ${time}`,

  notFoundTitle: "Bridge not found",
  notFoundMessage: "This link doesn’t match any Seaway bridge.",
  showBridges: "See all bridges",
};

const fr: typeof en = {
  bridgeNumber: (number) => `Pont ${number}`,
  follow: "Ajouter ce pont aux favoris",
  unfollow: "Retirer ce pont des favoris",

  openToTraffic: "Ouvert à la circulation",
  openToTrains: "Ouvert aux trains",
  liftExpected: "Une levée est prévue",
  noClosingTime: "Aucune heure de fermeture n’est annoncée",
  usualLift: (range) => `Une levée dure d’habitude ${range}`,
  noRecentUpdate: "Aucune donnée récente",
  noStatusReported: "Aucun état communiqué",
  followSignals: "Suivez la signalisation sur place",
  railOnlyNote: "Trains seulement\u00A0: aucune route ne passe ici",

  around: "vers",
  closedAt: (time) => `Fermé à ${time}`,
  estimateSource: {
    history: "D’après ses fermetures passées",
    vessel: "D’après la position du navire",
    lowering: "D’après le début de la descente du pont",
  },
  overdueNote: "En retard\u00A0: la fermeture dure plus que d’habitude",
  historyExpected: (time) => `Selon l’historique\u00A0: vers ${time}`,
  historyOverdue: "Selon l’historique\u00A0: en retard",
  historyMissing: "Selon l’historique\u00A0: pas encore d’estimation",
  tooFewClosures: "Il faut trois fermetures récentes pour estimer",
  startUnobserved: "Nous n’avons pas vu le début de cette fermeture",
  maintenanceNote: "Fermé pour des travaux d’entretien",
  announcedEnd: (time) => `Réouverture annoncée\u00A0: ${time}`,

  lastClosures: "Cinq dernières fermetures",
  noClosuresTitle: "Aucune fermeture pour l’instant",
  noClosuresMessage: "Chaque levée apparaîtra ici une fois terminée.",
  notTimed: "Durée inconnue",
  plannedMaintenance: "Travaux prévus",
  from: (time) => `Début\u00A0: ${time}`,
  until: (time) => `Fin\u00A0: ${time}`,

  notFoundTitle: "Pont introuvable",
  notFoundMessage: "Ce lien ne correspond à aucun pont de la Voie maritime.",
  showBridges: "Voir tous les ponts",
};

const es: typeof en = {
  bridgeNumber: (number) => `Puente ${number}`,
  follow: "Añadir este puente a favoritos",
  unfollow: "Quitar este puente de favoritos",

  openToTraffic: "Abierto al tráfico",
  openToTrains: "Abierto a los trenes",
  liftExpected: "Se espera una elevación",
  noClosingTime: "No se ha anunciado la hora de cierre",
  usualLift: (range) => `Un cierre suele durar ${range}`,
  noRecentUpdate: "Sin datos recientes",
  noStatusReported: "Estado no informado",
  followSignals: "Sigue las señales del puente",
  railOnlyNote: "Solo trenes: aquí no cruza ninguna carretera",

  around: "hora aprox.",
  closedAt: (time) => `Cierre: ${time}`,
  estimateSource: {
    history: "Según los cierres anteriores de este puente",
    vessel: "Según la posición del barco",
    lowering: "Según el momento en que empezó a bajar",
  },
  overdueNote: "Con retraso: este cierre dura más de lo habitual",
  historyExpected: (time) => `Según el historial: ~${time}`,
  historyOverdue: "Según el historial: con retraso",
  historyMissing: "Según el historial: aún sin estimación",
  tooFewClosures: "Hacen falta tres cierres recientes para estimar",
  startUnobserved: "No vimos cuándo empezó este cierre",
  maintenanceNote: "Cerrado por obras de mantenimiento",
  announcedEnd: (time) => `Reapertura anunciada: ${time}`,

  lastClosures: "Últimos cinco cierres",
  noClosuresTitle: "Aún no hay cierres",
  noClosuresMessage: "Cada cierre aparecerá aquí cuando termine.",
  notTimed: "Sin medir",
  plannedMaintenance: "Obras previstas",
  from: (time) => `Inicio: ${time}`,
  until: (time) => `Fin: ${time}`,

  notFoundTitle: "Puente no encontrado",
  notFoundMessage: "Este enlace no corresponde a ningún puente del canal.",
  showBridges: "Ver todos los puentes",
};

export const BRIDGE_DETAIL_MESSAGES: Localized<typeof en> = { en, fr, es };
