import { z } from "zod";

export const LOCALES = ["en", "fr", "es"] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

/** One value per locale. A missing locale fails the type check. */
export type Localized<Value> = Record<Locale, Value>;

export const localizedNamesSchema = z.object({
  en: z.string(),
  fr: z.string(),
  es: z.string(),
});

/** An ISO 8601 instant in UTC, such as `2027-05-01T12:00:00Z`. */
export const instantSchema = z.iso.datetime();

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;
