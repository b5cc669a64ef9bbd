/** Raises the first letter of `text`, to start a line with a catalog phrase. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
