import { resolveLocale } from "./preferences";

test("a chosen language overrides the device's", () => {
  expect(resolveLocale("es", ["fr"])).toBe("es");
});

test("the system language is the first one that is supported", () => {
  expect(resolveLocale("system", ["de", "fr", "en"])).toBe("fr");
});

test("English is used when no device language is supported", () => {
  expect(resolveLocale("system", ["de"])).toBe("en");
});
