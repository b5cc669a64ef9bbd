import { hex as getContrastRatio } from "wcag-contrast";

import { PALETTES } from "./palette";

const MIN_CONTRAST_RATIO = 4.5;

function listTextPairs(palette) {
  const statusPairs = Object.values(palette.status).flatMap(
    ({ text, tint, fill, onFill }) => [
      [text, tint],
      [text, palette.background],
      [palette.textSecondary, tint],
      [onFill, fill],
    ],
  );
  return [
    [palette.textSecondary, palette.surface],
    [palette.accent, palette.accentTint],
    [palette.onAccent, palette.accent],
    ...statusPairs,
  ];
}

test.each(["light", "dark"])(
  "every %s text colour has a contrast of 4.5 or more",
  (appearance) => {
    const weakPairs = listTextPairs(PALETTES[appearance]).filter(
      ([foreground, background]) =>
        getContrastRatio(foreground, background) < MIN_CONTRAST_RATIO,
    );
    expect(weakPairs).toEqual([]);
  },
);
