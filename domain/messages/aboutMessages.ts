import type { Localized } from "../schemas/common";

const en = {
  title: "About",
  tagline: "Live status of the Seaway’s lift bridges",
  version: (version: string) => `Version ${version}`,
  safetyTitle: "Signs at the bridge come first",
  safetyMessage:
    "Status can be late, and times are estimates. Always obey the lights, gates and signs, and don’t handle your phone while driving.",

  privacyTitle: "Privacy",
  privacy: {
    account: {
      title: "No account, no ads",
      detail: "Bascule is free and doesn’t know who you are.",
    },
    location: {
      title: "Your location stays on your phone",
      detail: "Distances and the nearest bridge are worked out here.",
    },
    server: {
      title: "What our server receives",
      detail:
        "A random install ID. For alerts, live views and widgets, also: push tokens, iOS or Android, your language, and the bridges and options you chose.",
    },
    retention: {
      title: "How long it’s kept",
      detail:
        "Alert history is deleted after 7 days. Clear my data, in Settings, deletes the rest.",
    },
  },

  sourcesTitle: "Data sources and credits",
  sources: {
    status: {
      title: "Bridge status",
      detail:
        "The public status pages of the St. Lawrence Seaway. Bascule is independent and not affiliated with the Seaway.",
    },
    ships: {
      title: "Ships",
      detail: "AIS position reports, broadcast by the ships themselves.",
    },
    maps: {
      title: "Maps",
      detail:
        "Approaches and channels © OpenStreetMap contributors (ODbL). Android map: GSHHG shorelines by Wessel and Smith (LGPL 3) and Natural Earth.",
    },
    design: {
      title: "Type and icons",
      detail: "Inter (SIL Open Font License) and Ionicons (MIT).",
    },
  },
};

type AboutMessages = typeof en;

const fr: AboutMessages = {
  title: "À propos",
  tagline: "L’état des ponts mobiles de la Voie maritime, en direct",
  version: (version) => `Version ${version}`,
  safetyTitle: "La signalisation du pont a priorité",
  safetyMessage:
    "L’état peut être en retard et les heures sont des estimations. Respectez toujours les feux, les barrières et les panneaux, et ne manipulez pas votre téléphone au volant.",

  privacyTitle: "Confidentialité",
  privacy: {
    account: {
      title: "Ni compte ni publicité",
      detail: "Bascule est gratuite et ne sait pas qui vous êtes.",
    },
    location: {
      title: "Votre position reste sur votre téléphone",
      detail: "Les distances et le pont le plus proche sont calculés ici.",
    },
    server: {
      title: "Ce que reçoit notre serveur",
      detail:
        "Un identifiant d’installation aléatoire. Pour les alertes, les directs et les widgets, aussi\u00A0: les jetons de notification, iOS ou Android, votre langue, et les ponts et options choisis.",
    },
    retention: {
      title: "Durée de conservation",
      detail:
        "L’historique des alertes est supprimé après 7 jours. «\u00A0Effacer mes données\u00A0», dans les réglages, supprime le reste.",
    },
  },

  sourcesTitle: "Sources et crédits",
  sources: {
    status: {
      title: "État des ponts",
      detail:
        "Les pages publiques de la Voie maritime du Saint-Laurent. Bascule est indépendante et n’y est pas affiliée.",
    },
    ships: {
      title: "Navires",
      detail: "Les positions AIS, diffusées par les navires eux-mêmes.",
    },
    maps: {
      title: "Cartes",
      detail:
        "Approches et chenaux © les contributeurs d’OpenStreetMap (ODbL). Carte Android\u00A0: rivages GSHHG de Wessel et Smith (LGPL 3) et Natural Earth.",
    },
    design: {
      title: "Police et icônes",
      detail: "Inter (SIL Open Font License) et Ionicons (MIT).",
    },
  },
};

const es: AboutMessages = {
  title: "Acerca de",
  tagline: "El estado de los puentes móviles de la Vía Marítima, en vivo",
  version: (version) => `Versión ${version}`,
  safetyTitle: "Las señales del puente tienen prioridad",
  safetyMessage:
    "El estado puede llegar con retraso y las horas son estimaciones. Respeta siempre los semáforos, las barreras y las señales, y no uses el teléfono al conducir.",

  privacyTitle: "Privacidad",
  privacy: {
    account: {
      title: "Sin cuenta ni anuncios",
      detail: "Bascule es gratis y no sabe quién eres.",
    },
    location: {
      title: "Tu ubicación no sale del teléfono",
      detail: "Las distancias y el puente más cercano se calculan aquí.",
    },
    server: {
      title: "Lo que recibe nuestro servidor",
      detail:
        "Un identificador de instalación aleatorio. Para alertas, vistas en vivo y widgets, también: los tokens de notificación, iOS o Android, tu idioma, y los puentes y opciones que elegiste.",
    },
    retention: {
      title: "Cuánto tiempo se guarda",
      detail:
        "El historial de alertas se elimina a los 7 días. «Borrar mis datos», en Ajustes, elimina el resto.",
    },
  },

  sourcesTitle: "Fuentes y créditos",
  sources: {
    status: {
      title: "Estado de los puentes",
      detail:
        "Las páginas públicas de la Vía Marítima del San Lorenzo. Bascule es independiente y no está afiliada a ella.",
    },
    ships: {
      title: "Barcos",
      detail: "Posiciones AIS, emitidas por los propios barcos.",
    },
    maps: {
      title: "Mapas",
      detail:
        "Accesos y canales © colaboradores de OpenStreetMap (ODbL). Mapa de Android: costas GSHHG de Wessel y Smith (LGPL 3) y Natural Earth.",
    },
    design: {
      title: "Tipografía e iconos",
      detail: "Inter (SIL Open Font License) e Ionicons (MIT).",
    },
  },
};

export const ABOUT_MESSAGES: Localized<AboutMessages> = { en, fr, es };
