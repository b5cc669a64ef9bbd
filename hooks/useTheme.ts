import {
  PALETTES,
  type Appearance,
  type Palette,
} from "@bascule/domain/display/palette";
import { useColorScheme } from "react-native";

export function useAppearance(): Appearance {
  return useColorScheme() === "dark" ? "dark" : "light";
}

export function useTheme(): Palette {
  return PALETTES[useAppearance()];
}
