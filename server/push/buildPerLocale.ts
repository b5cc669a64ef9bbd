import type { Locale, Localized } from "@bascule/domain/schemas/common";

/** Builds a value once per locale, not once per device. */
export function buildPerLocale<Value>(
  buildValue: (locale: Locale) => Value,
): Localized<Value> {
  return { en: buildValue("en"), fr: buildValue("fr"), es: buildValue("es") };
}
