import type { Localized } from "../schemas/common";

const en = {
  earlyWarning: "Early warning",
  earlyWarningDetail: "Also alert me when it’s about to close",
  schedule: "Only at certain times",
  scheduleDetail: "Stay quiet outside your commute",
  days: "Days",
  hours: "Hours",
  everyDay: "Every day",
  endsNextDay: "Ends the next day",
  rangeStart: (position: number) => `Start of period ${position}`,
  rangeEnd: (position: number) => `End of period ${position}`,
  removeRange: (position: number) => `Remove period ${position}`,
  addRange: "Add a second period",
  to: "to",
  scheduleNote:
    "In Eastern Time, like the bridges. After a “closed” alert, you always hear when it reopens.",
  subtitle: "Alerts when it closes and when it reopens",
  done: "Done",
};

type AlertOptionMessages = typeof en;

const fr: AlertOptionMessages = {
  earlyWarning: "Préavis",
  earlyWarningDetail: "M’avertir aussi juste avant la fermeture",
  schedule: "À certaines heures seulement",
  scheduleDetail: "Aucune alerte en dehors de vos trajets",
  days: "Jours",
  hours: "Heures",
  everyDay: "Tous les jours",
  endsNextDay: "Se termine le lendemain",
  rangeStart: (position) => `Début de la plage ${position}`,
  rangeEnd: (position) => `Fin de la plage ${position}`,
  removeRange: (position) => `Retirer la plage ${position}`,
  addRange: "Ajouter une deuxième plage",
  to: "à",
  scheduleNote:
    "À l’heure de l’Est, comme les ponts. Une alerte de fermeture est toujours suivie de celle de la réouverture.",
  subtitle: "Alertes à la fermeture et à la réouverture",
  done: "Terminé",
};

const es: AlertOptionMessages = {
  earlyWarning: "Aviso previo",
  earlyWarningDetail: "Avisarme también justo antes del cierre",
  schedule: "Solo a ciertas horas",
  scheduleDetail: "Sin alertas fuera de tus trayectos",
  days: "Días",
  hours: "Horas",
  everyDay: "Todos los días",
  endsNextDay: "Termina al día siguiente",
  rangeStart: (position) => `Inicio de la franja ${position}`,
  rangeEnd: (position) => `Fin de la franja ${position}`,
  removeRange: (position) => `Quitar la franja ${position}`,
  addRange: "Añadir una segunda franja",
  to: "a",
  scheduleNote:
    "En hora del Este, como los puentes. Tras una alerta de cierre, siempre recibirás la de reapertura.",
  subtitle: "Alertas cuando cierra y cuando reabre",
  done: "Listo",
};

export const ALERT_OPTION_MESSAGES: Localized<AlertOptionMessages> = {
  en,
  fr,
  es,
};
