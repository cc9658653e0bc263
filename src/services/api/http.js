import { create as createAxios } from "axios";
import { errorResponseSchema } from "../../../domain/schemas/accounts.js";
import { NetworkError, ResponseError } from "../errors.js";

function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns the body of a successful response that matches `schema`, and throws for any other response. */
export function parseResponse({ status, body }, schema) {
  const json = parseJsonOrNull(body);
  if (status >= 400) {
    const error = errorResponseSchema.safeParse(json).data?.error;
    throw new ResponseError(status, error?.code ?? null, error?.message ?? `The server answered with error ${status}.`);
  }
  const result = schema.safeParse(json);
  if (!result.success) throw new NetworkError(`HTTP ${status} body does not match the schema`, { cause: result.error });
  return result.data;
}

/** Returns an axios instance that resolves to `{ status, body }` for every status, the same shape as a file upload. */
export function createHttpClient(apiUrl, { jsonTimeoutMs }, signal) {
  const client = createAxios({
    baseURL: apiUrl,
    timeout: jsonTimeoutMs,
    responseType: "text",
    validateStatus: null,
    signal,
  });
  client.interceptors.response.use(
    ({ status, data }) => ({ status, body: data }),
    (error) => Promise.reject(new NetworkError(`Request failed with ${error.code}`, { cause: error })),
  );
  return client;
}
