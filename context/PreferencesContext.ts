import {
  DEFAULT_PREFERENCES,
  preferencesSchema,
  type LanguagePreference,
  type NavAppPreference,
  type Preferences,
  type Units,
} from "@bascule/domain/schemas/preferences";

import { loadPersistedStore } from "./persistedStore";
import { createStoreContext } from "./storeContext";

type PreferencesState = Preferences & {
  setLanguage: (language: LanguagePreference) => void;
  setNavApp: (navApp: NavAppPreference) => void;
  setUnits: (units: Units) => void;
};

export const {
  StoreProvider: PreferencesProvider,
  useStoreSelector: usePreferences,
} = createStoreContext("preferences", (dependencies) =>
  loadPersistedStore<PreferencesState>(dependencies, {
    key: "preferences",
    version: 1,
    schema: preferencesSchema,
    createState: (set) => ({
      ...DEFAULT_PREFERENCES,
      setLanguage: (language) => set({ language }),
      setNavApp: (navApp) => set({ navApp }),
      setUnits: (units) => set({ units }),
    }),
  }),
);
