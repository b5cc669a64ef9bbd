import type { Appearance } from "@bascule/domain/display/palette";
import type { Locale } from "@bascule/domain/schemas/common";

import { SCREENS, type PhoneScreen } from "@/e2e/support/phone";

export type Variant = {
  name: string;
  appearance: Appearance;
  locale: Locale;
  screen: PhoneScreen;
  fontScale: number;
  uses24HourClock: boolean;
};

const LIGHT_VARIANT: Variant = {
  name: "light",
  appearance: "light",
  locale: "en",
  screen: SCREENS.regular,
  fontScale: 1,
  uses24HourClock: true,
};

export const VARIANTS: Variant[] = [
  LIGHT_VARIANT,
  {
    ...LIGHT_VARIANT,
    name: "dark",
    appearance: "dark",
    uses24HourClock: false,
  },
  { ...LIGHT_VARIANT, name: "fr-320", locale: "fr", screen: SCREENS.small },
  {
    ...LIGHT_VARIANT,
    name: "es-430",
    locale: "es",
    screen: SCREENS.large,
    appearance: "dark",
  },
  { ...LIGHT_VARIANT, name: "large-text", fontScale: 2 },
];
