import { once } from "node:events";
import http from "node:http";
import { afterAll, expect, test } from "vitest";
import { createAuthApi } from "../../src/services/api/authApi.js";
import { describeError } from "../../src/services/errors.js";
import { createTestPhone } from "../support/testPhone.js";
import { startTestServer } from "../support/testServer.js";
import { startFaultProxy } from "./support/faultProxy.js";

const TIMEOUT_MS = 2500;

const server = await startTestServer({
  timeouts: { idleMs: TIMEOUT_MS, jsonDeadlineMs: TIMEOUT_MS, shutdownGraceMs: 0 },
});
afterAll(server.stopTestServer);

test("a slow but steady file outlasts every timeout on both sides", async () => {
  const timing = { jsonTimeoutMs: TIMEOUT_MS, uploadIdleTimeoutMs: TIMEOUT_MS, retryDelaysMs: [] };
  const phone = await createTestPhone({
    user: await server.addUser(),
    apiUrl: server.url,
    timing,
    uploadChunkDelayMs: 400,
  });
  const jobId = await phone.createParkedBuilding(["Kitchen"]);
  await phone.uploadAreas(jobId);
  expect(phone.getRecord(jobId).areas[0].status).toBe("uploaded");
});

test("the server closes a JSON request that trickles past its deadline", async () => {
  const request = http.request(`${server.url}/auth/login`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
  });
  const timer = setInterval(() => request.write(" "), 100);
  const [error] = await once(request, "error").finally(() => clearInterval(timer));
  expect(["ECONNRESET", "EPIPE"]).toContain(error.code);
});

test("a sign-in that gets no answer times out with the offline error", async () => {
  const proxy = await startFaultProxy(() => server.url);
  proxy.injectFault(/./, () => {});
  const error = await createAuthApi(proxy.url, { jsonTimeoutMs: 200 })
    .logIn({})
    .catch((thrown) => thrown);
  expect(describeError(error)).toMatch(/offline/);
});
