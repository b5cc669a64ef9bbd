/** The server's address without a trailing slash, fixed when the app is bundled. */
export function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl || !/^https?:\/\/./.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an http(s) address, but is "${apiUrl ?? ""}"`,
    );
  }
  return apiUrl.replace(/\/+$/, "");
}
