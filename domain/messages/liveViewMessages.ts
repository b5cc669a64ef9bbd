import type { Localized } from "../schemas/common";

const en = {
  followLive: "Follow live",
  stopLive: "Stop live",
  started: (bridgeName: string) => `${bridgeName} is on your Lock Screen`,
  startedOffline: "Started. It updates when you’re back online.",
  startFailed: "Couldn’t start the live view. Try again.",
  endFailed: "Couldn’t end the live view. Try again.",

  listTitle: "Live now",
  end: "End",
  endFor: (bridgeName: string) => `End the live view of ${bridgeName}`,

  limitTitle: "End another live view first",
  limitMessage: (limit: number, bridgeName: string) =>
    `You can follow ${limit} bridges at once. End one, and ${bridgeName} takes its place.`,

  disabledTitle: "Live Activities are off",
  disabledMessage:
    "Turn on Live Activities for Bascule to follow a closure from your Lock Screen.",
  notificationsMessage:
    "The live view is a notification. Allow notifications for Bascule to follow a closure from your lock screen.",
};

type LiveViewMessages = typeof en;

const fr: LiveViewMessages = {
  followLive: "Suivre en direct",
  stopLive: "Arrêter le direct",
  started: (bridgeName) => `${bridgeName} est sur votre écran verrouillé`,
  startedOffline: "Lancé. La mise à jour suivra au retour de la connexion.",
  startFailed: "Impossible de lancer le direct. Réessayez.",
  endFailed: "Impossible d’arrêter le direct. Réessayez.",

  listTitle: "En direct",
  end: "Arrêter",
  endFor: (bridgeName) => `Arrêter le direct de ${bridgeName}`,

  limitTitle: "Arrêtez d’abord un autre direct",
  limitMessage: (limit, bridgeName) =>
    `Vous pouvez suivre ${limit} ponts à la fois. Arrêtez-en un, et ${bridgeName} prendra sa place.`,

  disabledTitle: "Activités en direct désactivées",
  disabledMessage:
    "Activez les activités en direct de Bascule pour suivre une fermeture depuis l’écran verrouillé.",
  notificationsMessage:
    "Le direct est une notification. Autorisez les notifications de Bascule pour suivre une fermeture depuis l’écran verrouillé.",
};

const es: LiveViewMessages = {
  followLive: "Seguir en vivo",
  stopLive: "Dejar de seguir",
  started: (bridgeName) => `${bridgeName} está en tu pantalla bloqueada`,
  startedOffline: "Iniciada. Se actualizará cuando vuelva la conexión.",
  startFailed: "No se pudo iniciar la vista en vivo. Inténtalo de nuevo.",
  endFailed: "No se pudo finalizar la vista en vivo. Inténtalo de nuevo.",

  listTitle: "En vivo",
  end: "Finalizar",
  endFor: (bridgeName) => `Finalizar la vista en vivo de ${bridgeName}`,

  limitTitle: "Finaliza antes otra vista en vivo",
  limitMessage: (limit, bridgeName) =>
    `Puedes seguir ${limit} puentes a la vez. Finaliza uno y ${bridgeName} ocupará su lugar.`,

  disabledTitle: "Actividades en vivo desactivadas",
  disabledMessage:
    "Activa las actividades en vivo de Bascule para seguir un cierre desde la pantalla bloqueada.",
  notificationsMessage:
    "La vista en vivo es una notificación. Permite las notificaciones de Bascule para seguir un cierre desde la pantalla bloqueada.",
};

export const LIVE_VIEW_MESSAGES: Localized<LiveViewMessages> = { en, fr, es };
