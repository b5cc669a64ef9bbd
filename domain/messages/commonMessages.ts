import type { Localized } from "../schemas/common";

const en = {
  tabs: {
    Bridges: "Bridges",
    Map: "Map",
    Alerts: "Alerts",
    Settings: "Settings",
  },
  back: "Back",
  close: "Close",
  cancel: "Cancel",
  tryAgain: "Try again",
  openSettings: "Open system settings",
  today: "Today",
  yesterday: "Yesterday",
  saveFailed: "Couldn’t save that change. Free up space on your phone.",
  crashTitle: "Something went wrong",
  crashMessage:
    "Bascule couldn’t show this screen. Your bridges and alerts are safe.",
  restart: "Restart Bascule",
};

const fr: typeof en = {
  tabs: {
    Bridges: "Ponts",
    Map: "Carte",
    Alerts: "Alertes",
    Settings: "Réglages",
  },
  back: "Retour",
  close: "Fermer",
  cancel: "Annuler",
  tryAgain: "Réessayer",
  openSettings: "Ouvrir les réglages du système",
  today: "Aujourd’hui",
  yesterday: "Hier",
  saveFailed:
    "Modification non enregistrée. Libérez de l’espace sur votre téléphone.",
  crashTitle: "Un problème est survenu",
  crashMessage:
    "Bascule n’a pas pu afficher cet écran. Vos ponts et vos alertes sont conservés.",
  restart: "Relancer Bascule",
};

const es: typeof en = {
  tabs: {
    Bridges: "Puentes",
    Map: "Mapa",
    Alerts: "Alertas",
    Settings: "Ajustes",
  },
  back: "Atrás",
  close: "Cerrar",
  cancel: "Cancelar",
  tryAgain: "Reintentar",
  openSettings: "Abrir los ajustes del sistema",
  today: "Hoy",
  yesterday: "Ayer",
  saveFailed: "No se pudo guardar el cambio. Libera espacio en tu teléfono.",
  crashTitle: "Algo salió mal",
  crashMessage:
    "Bascule no pudo mostrar esta pantalla. Tus puentes y alertas se conservan.",
  restart: "Reiniciar Bascule",
};

export const COMMON_MESSAGES: Localized<typeof en> = { en, fr, es };
