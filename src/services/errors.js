import { RuleError } from "../../domain/errors.js";

/** No valid response arrived: no network, a timeout, or a response that is not from a Sillmark server. */
export class NetworkError extends Error {
  name = "NetworkError";
}

/** An error response. `message` is written for the user. `code` is null when a proxy sent the response. */
export class ResponseError extends Error {
  name = "ResponseError";

  constructor(status, code, message) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export class WriteError extends Error {
  name = "WriteError";
}

/** A sealed file is missing, truncated or fails authentication. */
export class DamagedFileError extends Error {
  name = "DamagedFileError";
}

export class MissingKeyError extends Error {
  name = "MissingKeyError";
}

export const isClientError = (error) => error instanceof ResponseError && error.status < 500;

/** True when the Sillmark server processed the request and rejected its content. A 401 rejects only the token. */
export const isRejection = (error) => isClientError(error) && error.code !== null && error.status !== 401;

/** Returns the text to show the user for any thrown error. */
export function describeError(error) {
  if (error instanceof RuleError || error instanceof ResponseError) return error.message;
  if (error instanceof NetworkError) return "You're offline, or the server can't be reached.";
  if (error instanceof WriteError) return "Couldn't save on this phone. Free up some storage, then try again.";
  if (error instanceof DamagedFileError) return "A file on this phone is missing or damaged.";
  return "Something went wrong. Try again.";
}
