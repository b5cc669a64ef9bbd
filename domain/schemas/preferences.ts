import { z } from "zod";

import { LOCALES, localeSchema, type Locale } from "./common";

export const preferencesSchema = z.object({
  language: z.enum(["system", ...LOCALES]),
  navApp: z.enum(["apple", "google", "waze", "ask"]),
  units: z.enum(["km", "mi"]),
});
export type Preferences = z.infer<typeof preferencesSchema>;
export type LanguagePreference = Preferences["language"];
export type NavAppPreference = Preferences["navApp"];
export type Units = Preferences["units"];

export const DEFAULT_PREFERENCES: Preferences = {
  language: "system",
  navApp: "ask",
  units: "km",
};

/** For "system": the first supported one of `languageCodes`, else English. */
export function resolveLocale(
  language: LanguagePreference,
  languageCodes: readonly string[],
): Locale {
  if (language !== "system") return language;
  const supportedLocales = languageCodes.flatMap(
    (languageCode) => localeSchema.safeParse(languageCode).data ?? [],
  );
  return supportedLocales[0] ?? "en";
}
