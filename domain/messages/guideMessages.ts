import type { Localized } from "../schemas/common";
import type { DevicePlatform } from "../schemas/install";

export const GUIDE_IDS = ["control", "widgets", "car"] as const;
export type GuideId = (typeof GUIDE_IDS)[number];

type Guide = { title: string; summary: string; steps: string[]; tip: string };

type GuideMessages = {
  stepsTitle: string;
  /** The labels inside the illustrations. */
  controlLabel: string;
  reopensAround: string;
  guides: Record<DevicePlatform, Record<GuideId, Guide>>;
};

const en: GuideMessages = {
  stepsTitle: "How to set it up",
  controlLabel: "Nearest bridge",
  reopensAround: "reopens around",
  guides: {
    ios: {
      control: {
        title: "Control Center button",
        summary: "Open the nearest bridge in one tap",
        steps: [
          "Swipe down from the top right corner to open Control Center.",
          "Tap +, then Add a Control.",
          "Search for Bascule and choose Nearest bridge.",
        ],
        tip: "It also fits the Lock Screen and the Action button. Without your location, it opens the first bridge you follow.",
      },
      widgets: {
        title: "Widgets",
        summary: "See a bridge without opening the app",
        steps: [
          "Touch and hold the Home Screen, tap Edit, then Add Widget.",
          "Search for Bascule. Small shows one bridge; medium shows three that you follow.",
          "Touch and hold the small widget, then tap Edit Widget to pick its bridge or Nearest.",
        ],
        tip: "For the Lock Screen, touch and hold it and tap Customize. A grey widget is over 5 minutes old: tap it for the live status.",
      },
      car: {
        title: "CarPlay",
        summary: "Bridge status on your car’s screen",
        steps: [
          "Before you leave, connect your iPhone to CarPlay.",
          "Tap Follow live on a closed bridge. With iOS 26, the countdown shows in the car.",
          "With iOS 26, you can also add the Bascule widget in Settings › General › CarPlay.",
        ],
        tip: "If Bascule is among your car’s apps, open it to see the bridges by distance and navigate to another crossing.",
      },
    },
    android: {
      control: {
        title: "Quick Settings tile",
        summary: "Open the nearest bridge in one tap",
        steps: [
          "Swipe down twice from the top of the screen.",
          "Tap the pencil to edit your tiles.",
          "Find Nearest bridge and drag it into place.",
        ],
        tip: "Without your location, the tile opens the first bridge you follow.",
      },
      widgets: {
        title: "Widgets",
        summary: "See a bridge without opening the app",
        steps: [
          "Touch and hold the home screen, then tap Widgets.",
          "Find Bascule and drag its widget into place.",
          "Pick a bridge or Nearest. Touch and hold the widget to resize it.",
        ],
        tip: "A grey widget is over 5 minutes old: tap it for the live status.",
      },
      car: {
        title: "Android Auto",
        summary: "Bridge status on your car’s screen",
        steps: [
          "Before you leave, connect your phone to Android Auto.",
          "Open Bascule from the car’s app launcher.",
          "Tap a bridge for its estimate, another crossing and Navigate.",
        ],
        tip: "Allow location once on the Map tab, and the car sorts the bridges by distance.",
      },
    },
  },
};

const fr: GuideMessages = {
  stepsTitle: "Marche à suivre",
  controlLabel: "Pont le plus proche",
  reopensAround: "rouvre vers",
  guides: {
    ios: {
      control: {
        title: "Centre de contrôle",
        summary: "Le pont le plus proche, d’un seul geste",
        steps: [
          "Balayez vers le bas depuis le coin supérieur droit pour ouvrir le centre de contrôle.",
          "Touchez +, puis Ajouter une commande.",
          "Cherchez Bascule et choisissez Pont le plus proche.",
        ],
        tip: "La commande va aussi sur l’écran verrouillé et le bouton Action. Sans votre position, elle ouvre le premier pont que vous suivez.",
      },
      widgets: {
        title: "Widgets",
        summary: "Voir un pont sans ouvrir l’appli",
        steps: [
          "Maintenez le doigt sur l’écran d’accueil, touchez Modifier, puis Ajouter un widget.",
          "Cherchez Bascule. Le petit format montre un pont; le moyen, trois ponts suivis.",
          "Maintenez le doigt sur le petit widget, puis touchez Modifier le widget pour choisir son pont ou le plus proche.",
        ],
        tip: "Pour l’écran verrouillé, maintenez-y le doigt et touchez Personnaliser. Un widget gris date de plus de 5 minutes\u00A0: touchez-le pour voir l’état actuel.",
      },
      car: {
        title: "CarPlay",
        summary: "L’état des ponts sur l’écran de l’auto",
        steps: [
          "Avant de partir, connectez votre iPhone à CarPlay.",
          "Touchez Suivre en direct sur un pont fermé. Avec iOS 26, le compte à rebours s’affiche dans l’auto.",
          "Avec iOS 26, vous pouvez aussi ajouter le widget Bascule dans Réglages › Général › CarPlay.",
        ],
        tip: "Si Bascule figure parmi les applis de l’auto, ouvrez-la pour voir les ponts par distance et rejoindre un autre passage.",
      },
    },
    android: {
      control: {
        title: "Paramètres rapides",
        summary: "Le pont le plus proche, d’un seul geste",
        steps: [
          "Balayez deux fois vers le bas depuis le haut de l’écran.",
          "Touchez le crayon pour modifier vos tuiles.",
          "Trouvez Pont le plus proche et faites glisser la tuile à sa place.",
        ],
        tip: "Sans votre position, la tuile ouvre le premier pont que vous suivez.",
      },
      widgets: {
        title: "Widgets",
        summary: "Voir un pont sans ouvrir l’appli",
        steps: [
          "Maintenez le doigt sur l’écran d’accueil, puis touchez Widgets.",
          "Trouvez Bascule et faites glisser son widget à sa place.",
          "Choisissez un pont ou le plus proche. Maintenez le doigt sur le widget pour le redimensionner.",
        ],
        tip: "Un widget gris date de plus de 5 minutes\u00A0: touchez-le pour voir l’état actuel.",
      },
      car: {
        title: "Android Auto",
        summary: "L’état des ponts sur l’écran de l’auto",
        steps: [
          "Avant de partir, connectez votre téléphone à Android Auto.",
          "Ouvrez Bascule dans le lanceur d’applications de l’auto.",
          "Touchez un pont pour voir l’estimation, un autre passage et l’itinéraire.",
        ],
        tip: "Autorisez la localisation une fois dans l’onglet Carte, et l’auto triera les ponts par distance.",
      },
    },
  },
};

const es: GuideMessages = {
  stepsTitle: "Cómo configurarlo",
  controlLabel: "Puente más cercano",
  reopensAround: "reabre hacia las",
  guides: {
    ios: {
      control: {
        title: "Centro de control",
        summary: "El puente más cercano con un toque",
        steps: [
          "Desliza hacia abajo desde la esquina superior derecha para abrir el centro de control.",
          "Toca + y luego Agregar un control.",
          "Busca Bascule y elige Puente más cercano.",
        ],
        tip: "También sirve en la pantalla bloqueada y el botón de acción. Sin tu ubicación, abre el primer puente que sigues.",
      },
      widgets: {
        title: "Widgets",
        summary: "Mira un puente sin abrir la app",
        steps: [
          "Mantén presionada la pantalla de inicio, toca Editar y luego Agregar widget.",
          "Busca Bascule. El pequeño muestra un puente; el mediano, tres de los que sigues.",
          "Mantén presionado el widget pequeño y toca Editar widget para elegir su puente o el más cercano.",
        ],
        tip: "Para la pantalla bloqueada, mantenla presionada y toca Personalizar. Un widget gris tiene más de 5 minutos: tócalo para ver el estado actual.",
      },
      car: {
        title: "CarPlay",
        summary: "El estado de los puentes en tu auto",
        steps: [
          "Antes de salir, conecta tu iPhone a CarPlay.",
          "Toca Seguir en vivo en un puente cerrado. Con iOS 26, la cuenta regresiva aparece en el auto.",
          "Con iOS 26, también puedes agregar el widget de Bascule en Configuración › General › CarPlay.",
        ],
        tip: "Si Bascule está entre las apps de tu auto, ábrela para ver los puentes por distancia e ir a otro cruce.",
      },
    },
    android: {
      control: {
        title: "Ajustes rápidos",
        summary: "El puente más cercano con un toque",
        steps: [
          "Desliza dos veces hacia abajo desde la parte superior de la pantalla.",
          "Toca el lápiz para editar los botones.",
          "Busca Puente más cercano y arrástralo a su lugar.",
        ],
        tip: "Sin tu ubicación, el botón abre el primer puente que sigues.",
      },
      widgets: {
        title: "Widgets",
        summary: "Mira un puente sin abrir la app",
        steps: [
          "Mantén presionada la pantalla principal y toca Widgets.",
          "Busca Bascule y arrastra su widget a su lugar.",
          "Elige un puente o el más cercano. Mantén presionado el widget para cambiar su tamaño.",
        ],
        tip: "Un widget gris tiene más de 5 minutos: tócalo para ver el estado actual.",
      },
      car: {
        title: "Android Auto",
        summary: "El estado de los puentes en tu auto",
        steps: [
          "Antes de salir, conecta tu teléfono a Android Auto.",
          "Abre Bascule desde el menú de apps del auto.",
          "Toca un puente para ver la estimación, otro cruce y la ruta.",
        ],
        tip: "Permite la ubicación una vez en la pestaña Mapa y el auto ordenará los puentes por distancia.",
      },
    },
  },
};

export const GUIDE_MESSAGES: Localized<GuideMessages> = { en, fr, es };
