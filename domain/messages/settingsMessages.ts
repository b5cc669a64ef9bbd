import type { Localized } from "../schemas/common";

/** Each language is listed under its own name. */
export const LANGUAGE_NAMES: Localized<string> = {
  en: "English",
  fr: "Français",
  es: "Español",
};

const en = {
  title: "Settings",
  preferences: "Preferences",
  language: "Language",
  systemLanguage: "System",
  languageNote: "Also used for bridge names, alerts and widgets.",
  navigationApp: "Navigation app",
  askEveryTime: "Ask every time",
  notInstalled: "Not installed · opens the system map",
  navigationAppNote: "Listed first when you tap Navigate.",
  units: "Units",
  unitsNote: "For distances and ship speeds.",
  unitNames: { km: "Kilometres", mi: "Miles" },

  guides: "At a glance",
  privacyAndInfo: "Privacy and information",
  about: "About",
  clearData: "Clear my data",
  clearTitle: "Clear your data?",
  clearMessage:
    "This deletes your followed bridges, alerts, alert history and live views from this phone, and this phone’s registration from our server. It can’t be undone.",
  clearConfirm: "Clear",
  cleared: "Your data is cleared from this phone",
  clearFailed: "Couldn’t clear everything. Try again.",
  serverDeletionPending:
    "Your registration will be deleted from our server when the connection returns.",
};

type SettingsMessages = typeof en;

const fr: SettingsMessages = {
  title: "Réglages",
  preferences: "Préférences",
  language: "Langue",
  systemLanguage: "Système",
  languageNote: "Sert aussi aux noms des ponts, aux alertes et aux widgets.",
  navigationApp: "Appli de navigation",
  askEveryTime: "Toujours demander",
  notInstalled: "Non installée · ouvre la carte du système",
  navigationAppNote: "Proposée en premier pour un itinéraire.",
  units: "Unités",
  unitsNote: "Pour les distances et la vitesse des navires.",
  unitNames: { km: "Kilomètres", mi: "Milles" },

  guides: "En un coup d’œil",
  privacyAndInfo: "Confidentialité et renseignements",
  about: "À propos",
  clearData: "Effacer mes données",
  clearTitle: "Effacer vos données?",
  clearMessage:
    "Vos ponts suivis, vos alertes, leur historique et vos directs seront supprimés de ce téléphone, et son inscription, de notre serveur. Cette action est irréversible.",
  clearConfirm: "Effacer",
  cleared: "Données effacées de ce téléphone",
  clearFailed: "Impossible de tout effacer. Réessayez.",
  serverDeletionPending:
    "Votre inscription sera supprimée de notre serveur au retour de la connexion.",
};

const es: SettingsMessages = {
  title: "Ajustes",
  preferences: "Preferencias",
  language: "Idioma",
  systemLanguage: "Sistema",
  languageNote:
    "También se usa en los nombres de los puentes, las alertas y los widgets.",
  navigationApp: "App de navegación",
  askEveryTime: "Preguntar siempre",
  notInstalled: "No instalada · abre el mapa del sistema",
  navigationAppNote: "Aparece primero al tocar Navegar.",
  units: "Unidades",
  unitsNote: "Para las distancias y la velocidad de los barcos.",
  unitNames: { km: "Kilómetros", mi: "Millas" },

  guides: "De un vistazo",
  privacyAndInfo: "Privacidad e información",
  about: "Acerca de",
  clearData: "Borrar mis datos",
  clearTitle: "¿Borrar tus datos?",
  clearMessage:
    "Se eliminarán de este teléfono tus puentes seguidos, tus alertas, su historial y tus vistas en vivo, y de nuestro servidor, el registro del teléfono. No se puede deshacer.",
  clearConfirm: "Borrar",
  cleared: "Datos borrados de este teléfono",
  clearFailed: "No se pudo borrar todo. Inténtalo de nuevo.",
  serverDeletionPending:
    "Tu registro se eliminará de nuestro servidor cuando vuelva la conexión.",
};

export const SETTINGS_MESSAGES: Localized<SettingsMessages> = { en, fr, es };
