import type { Page } from "playwright-core";

type ReactFiber = {
  memoizedProps: {
    maxFontSizeMultiplier?: number;
    allowFontScaling?: boolean;
  } | null;
  return: ReactFiber | null;
};

/**
 * Enlarges the page's text as a phone's text-size setting does. The browser
 * build drops `maxFontSizeMultiplier`, so it is read from the React element.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((requestedScale) => {
    const textElements = document.querySelectorAll<HTMLElement>(
      "[dir=auto], [dir=auto] span",
    );
    const scaledSizes = [...textElements].map((element) => {
      let fiber: ReactFiber | null = Object.entries(element).find(([key]) =>
        key.startsWith("__reactFiber"),
      )?.[1];
      let maxScale: number | undefined;
      for (; fiber && maxScale === undefined; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        maxScale =
          props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
      }
      const scale = Math.min(requestedScale, maxScale ?? requestedScale);
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        fontSize: parseFloat(fontSize) * scale,
        lineHeight: parseFloat(lineHeight) * scale,
      };
    });
    for (const { element, fontSize, lineHeight } of scaledSizes) {
      element.style.fontSize = `${fontSize}px`;
      element.style.lineHeight = `${lineHeight}px`;
    }
  }, fontScale);
}
