import type { Browser } from "playwright-core";

export type Screenshot = { label: string; png: Buffer };

const SHEET_STYLE = `
  body { margin: 0; padding: 16px; width: max-content; display: flex; gap: 16px; background: #C9D2D2; }
  figure { margin: 0; font: 600 14px sans-serif; }
  img { display: block; margin-top: 12px; border-radius: 48px; zoom: 0.5; }`;

/** Returns one PNG with `screenshots` side by side, at one pixel per point. */
export async function renderContactSheet(
  browser: Browser,
  screenshots: Screenshot[],
): Promise<Buffer> {
  const figures = screenshots.map(
    ({ label, png }) =>
      `<figure>${label}<img src="data:image/png;base64,${png.toString("base64")}"></figure>`,
  );
  const page = await browser.newPage();
  await page.setContent(
    `<!doctype html><style>${SHEET_STYLE}</style>${figures.join("")}`,
  );
  const png = await page.locator("body").screenshot();
  await page.close();
  return png;
}
