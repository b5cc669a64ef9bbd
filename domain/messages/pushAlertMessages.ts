import type { Localized } from "../schemas/common";

const en = {
  closedTitle: (bridgeName: string) => `${bridgeName} closed`,
  maintenanceTitle: (bridgeName: string) => `${bridgeName} closed for work`,
  reopenedTitle: (bridgeName: string) => `${bridgeName} reopened`,
  closingAgainTitle: (bridgeName: string) =>
    `${bridgeName} reopened, closing again soon`,
  closingSoonTitle: (bridgeName: string) => `${bridgeName} closing soon`,

  expectedReopening: (time: string) => `Expected to reopen around ${time}`,
  maintenanceEnd: (time: string) => `Work announced until ${time}`,
  closureDuration: (duration: string) => `Closed for ${duration}`,
  openToTraffic: "Open to traffic",
  expectedClosing: (time: string) => `Expected to close around ${time}`,
  liftExpected: "A lift is about to start",
};

type PushAlertMessages = typeof en;

// A colon separates the status from the name, whose gender varies.

const fr: PushAlertMessages = {
  closedTitle: (bridgeName) => `${bridgeName}\u00A0: fermé`,
  maintenanceTitle: (bridgeName) => `${bridgeName}\u00A0: fermé pour travaux`,
  reopenedTitle: (bridgeName) => `${bridgeName}\u00A0: rouvert`,
  closingAgainTitle: (bridgeName) =>
    `${bridgeName}\u00A0: rouvert, referme bientôt`,
  closingSoonTitle: (bridgeName) => `${bridgeName}\u00A0: ferme bientôt`,

  expectedReopening: (time) => `Réouverture prévue vers ${time}`,
  maintenanceEnd: (time) => `Fin annoncée des travaux\u00A0: ${time}`,
  closureDuration: (duration) => `La fermeture a duré ${duration}`,
  openToTraffic: "Ouvert à la circulation",
  expectedClosing: (time) => `Fermeture prévue vers ${time}`,
  liftExpected: "Le pont va bientôt se lever",
};

const es: PushAlertMessages = {
  closedTitle: (bridgeName) => `${bridgeName}: cerrado`,
  maintenanceTitle: (bridgeName) => `${bridgeName}: cerrado por obras`,
  reopenedTitle: (bridgeName) => `${bridgeName}: reabierto`,
  closingAgainTitle: (bridgeName) =>
    `${bridgeName}: reabierto, vuelve a cerrar pronto`,
  closingSoonTitle: (bridgeName) => `${bridgeName}: cierra pronto`,

  expectedReopening: (time) => `Reapertura prevista: ~${time}`,
  maintenanceEnd: (time) => `Fin anunciado de las obras: ${time}`,
  closureDuration: (duration) => `Estuvo cerrado ${duration}`,
  openToTraffic: "Abierto al tráfico",
  expectedClosing: (time) => `Cierre previsto: ~${time}`,
  liftExpected: "El puente está por levantarse",
};

export const PUSH_ALERT_MESSAGES: Localized<PushAlertMessages> = { en, fr, es };
