import { chromium, type Browser } from "playwright-core";
import which from "which";

/** Launches `CHROMIUM_PATH`, or else the `chromium` on `PATH`. */
export async function launchBrowser(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? (await which("chromium", { nothrow: true }));
  if (executablePath === null) {
    throw new Error(
      "chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.",
    );
  }
  // The map needs WebGL, which a machine without a GPU provides in software.
  return chromium.launch({
    executablePath,
    args: ["--enable-unsafe-swiftshader"],
  });
}
