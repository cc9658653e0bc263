import { accessTokenSchema, acknowledgementSchema, sessionSchema } from "../../../domain/schemas/accounts.js";
import { createHttpClient, parseResponse } from "./http.js";

/** The calls that need no access token. */
export function createAuthApi(apiUrl, timing, signal) {
  const client = createHttpClient(apiUrl, timing, signal);
  const postJson = async (path, body, schema) => parseResponse(await client.post(path, body), schema);
  return {
    logIn: (credentials) => postJson("/auth/login", credentials, sessionSchema),
    logOut: (refreshToken) => postJson("/auth/logout", { refreshToken }, acknowledgementSchema),
    refreshAccessToken: (refreshToken) => postJson("/auth/refresh", { refreshToken }, accessTokenSchema),
    requestPasswordReset: (email) => postJson("/auth/reset", { email }, acknowledgementSchema),
  };
}
