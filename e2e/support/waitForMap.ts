import type { Phone } from "@/e2e/support/phone";

/** Resolves when the browser's map has stopped moving and is fully drawn. */
export async function waitForMap({ page }: Pick<Phone, "page">): Promise<void> {
  await page
    .locator('[data-testid="browser-map"][aria-busy="false"]')
    .waitFor();
}
