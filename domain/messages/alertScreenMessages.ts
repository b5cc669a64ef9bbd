import type { Localized } from "../schemas/common";

const en = {
  title: "Alerts",
  notify: "Notify",
  notifyOn: (bridgeName: string) => `Alerts on for ${bridgeName}`,
  notifyOff: (bridgeName: string) => `Alerts off for ${bridgeName}`,
  changeQueued: "Saved. It takes effect when you’re back online.",

  subscriptionsTitle: "Notify me",
  alertsFor: (bridgeName: string) => `Alerts for ${bridgeName}`,
  optionsHint: "Opens the alert options",
  closesAndReopens: "Closes, reopens",
  withEarlyWarning: "With early warning",
  anyTime: "any time",
  paused: "Paused",
  pending: "Waiting to connect",
  pendingChanges:
    "Your changes are saved and will be sent when you’re back online.",
  delete: "Delete",
  deleted: (bridgeName: string) => `Alerts removed for ${bridgeName}`,

  emptyTitle: "No alerts yet",
  emptyMessage: "Tap Notify on a bridge to get alerts.",
  browseBridges: "See the bridges",
  historyTitle: "Last 7 days",
  historyEmpty: "Your alerts stay here for 7 days.",

  permissionTitle: "Notifications are off",
  permissionMessage:
    "Allow Bascule’s notifications to find out when a bridge closes or reopens.",
  allowNotifications: "Allow notifications",

  channelNames: {
    closed: "Bridge closed",
    reopened: "Bridge reopened",
    closing_soon: "Closing soon",
  },
};

type AlertScreenMessages = typeof en;

const fr: AlertScreenMessages = {
  title: "Alertes",
  notify: "M’avertir",
  notifyOn: (bridgeName) => `Alertes activées\u00A0: ${bridgeName}`,
  notifyOff: (bridgeName) => `Alertes désactivées\u00A0: ${bridgeName}`,
  changeQueued: "Enregistré. S’appliquera au retour de la connexion.",

  subscriptionsTitle: "M’avertir",
  alertsFor: (bridgeName) => `Alertes pour ${bridgeName}`,
  optionsHint: "Ouvre les options d’alerte",
  closesAndReopens: "Fermeture, réouverture",
  withEarlyWarning: "Avec préavis",
  anyTime: "en tout temps",
  paused: "En pause",
  pending: "En attente de connexion",
  pendingChanges:
    "Vos changements sont enregistrés et seront envoyés au retour de la connexion.",
  delete: "Supprimer",
  deleted: (bridgeName) => `Alertes supprimées\u00A0: ${bridgeName}`,

  emptyTitle: "Aucune alerte",
  emptyMessage:
    "Touchez «\u00A0M’avertir\u00A0» sur un pont pour recevoir des alertes.",
  browseBridges: "Voir les ponts",
  historyTitle: "7 derniers jours",
  historyEmpty: "Vos alertes restent ici 7 jours.",

  permissionTitle: "Notifications désactivées",
  permissionMessage:
    "Autorisez les notifications de Bascule pour savoir quand un pont ferme ou rouvre.",
  allowNotifications: "Autoriser les notifications",

  channelNames: {
    closed: "Pont fermé",
    reopened: "Pont rouvert",
    closing_soon: "Fermeture imminente",
  },
};

const es: AlertScreenMessages = {
  title: "Alertas",
  notify: "Avisarme",
  notifyOn: (bridgeName) => `Alertas activadas: ${bridgeName}`,
  notifyOff: (bridgeName) => `Alertas desactivadas: ${bridgeName}`,
  changeQueued: "Guardado. Se aplicará cuando vuelva la conexión.",

  subscriptionsTitle: "Avisarme",
  alertsFor: (bridgeName) => `Alertas de ${bridgeName}`,
  optionsHint: "Abre las opciones de alerta",
  closesAndReopens: "Cierre, reapertura",
  withEarlyWarning: "Con aviso previo",
  anyTime: "a cualquier hora",
  paused: "En pausa",
  pending: "Esperando conexión",
  pendingChanges:
    "Tus cambios están guardados y se enviarán cuando vuelva la conexión.",
  delete: "Eliminar",
  deleted: (bridgeName) => `Alertas eliminadas: ${bridgeName}`,

  emptyTitle: "Aún no hay alertas",
  emptyMessage: "Toca «Avisarme» en un puente para recibir alertas.",
  browseBridges: "Ver los puentes",
  historyTitle: "Últimos 7 días",
  historyEmpty: "Tus alertas se guardan aquí 7 días.",

  permissionTitle: "Notificaciones desactivadas",
  permissionMessage:
    "Permite las notificaciones de Bascule para saber cuándo un puente cierra o reabre.",
  allowNotifications: "Permitir notificaciones",

  channelNames: {
    closed: "Puente cerrado",
    reopened: "Puente reabierto",
    closing_soon: "Cierre próximo",
  },
};

export const ALERT_SCREEN_MESSAGES: Localized<AlertScreenMessages> = {
  en,
  fr,
  es,
};
