/** Validates the server address. Uploads carry their file keys in a header, so only https is accepted. */
export function parseApiUrl(apiUrl) {
  if (!/^https:\/\/\S+$/.test(apiUrl ?? "")) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL; received ${JSON.stringify(apiUrl)}`);
  }
  return apiUrl.replace(/\/+$/, "");
}
