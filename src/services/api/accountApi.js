import { createHandoffResponseSchemas } from "../../../domain/schemas/handoff.js";
import { jobActionResponseSchema, jobListResponseSchema } from "../../../domain/schemas/jobs.js";
import { createAuthApi } from "./authApi.js";
import { createHttpClient, parseResponse } from "./http.js";
import { uploadWithIdleTimeout } from "./uploadFile.js";

/** The calls made as one user. The tokens are private to this instance, so no request can be sent as another user. */
export function createAccountApi({ device, session, timing, signal, onTokenRefreshed, onSessionExpired }) {
  const authApi = createAuthApi(device.apiUrl, timing, signal);
  const client = createHttpClient(device.apiUrl, timing, signal);
  let accessToken = session.token;
  let pendingRefresh = null;

  client.interceptors.request.use((config) => {
    config.headers.Authorization = `Bearer ${accessToken}`;
    return config;
  });

  async function refreshAccessToken() {
    try {
      accessToken = (await authApi.refreshAccessToken(session.refreshToken)).token;
      onTokenRefreshed(accessToken);
    } catch (error) {
      if (error.code === "unauthenticated") onSessionExpired();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  async function sendAuthorized(sendRequest, schema) {
    const response = await sendRequest();
    if (response.status !== 401) return parseResponse(response, schema);
    pendingRefresh ??= refreshAccessToken();
    await pendingRefresh;
    return parseResponse(await sendRequest(), schema);
  }

  const postJson = (path, body, schema) => sendAuthorized(() => client.post(path, body), schema);

  function createHandoffClient(manifest) {
    const schemas = createHandoffResponseSchemas(manifest.id);
    const uploadFile = (fileKey, sealedFile, onProgress) =>
      uploadWithIdleTimeout(device.files, {
        path: sealedFile.devicePath,
        url: `${device.apiUrl}/handoffs/${manifest.id}/files/${fileKey}`,
        headers: {
          Authorization: `Bearer ${accessToken}`,
          "Content-Type": "application/octet-stream",
          "Seal-Key": sealedFile.key,
        },
        signal,
        idleTimeoutMs: timing.uploadIdleTimeoutMs,
        onProgress,
      });
    return {
      openHandoff: () => postJson("/handoffs", manifest, schemas.open),
      putFile: (...args) => sendAuthorized(() => uploadFile(...args), schemas.file),
      commitHandoff: () => postJson(`/handoffs/${manifest.id}/commit`, {}, schemas.receipt),
    };
  }

  return {
    createHandoffClient,
    fetchJobs: async () => (await sendAuthorized(() => client.get("/jobs"), jobListResponseSchema)).jobs,
    sendJobAction: async (jobId, { id, type, payload }) =>
      (await postJson(`/jobs/${jobId}/${type}`, { actionId: id, ...payload }, jobActionResponseSchema)).job,
  };
}
