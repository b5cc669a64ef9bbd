/** Adds `opacity`, from 0 to 1, to a six-digit `hexColor`. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, "0");
}
