import { afterAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { startTestServer, TEST_PASSWORD } from "../support/testServer.js";

const NEW_PASSWORD = "a brand new password";

const server = await startTestServer();
const { sendRequest, addUser, database, mails } = server;
const coordinator = await addUser("coordinator");
afterAll(server.stopTestServer);

const logIn = (email, password = TEST_PASSWORD) => sendRequest("POST /auth/login", { body: { email, password } });
const refreshSession = ({ refreshToken }) => sendRequest("POST /auth/refresh", { body: { refreshToken } });
const confirmReset = (token) => sendRequest("POST /auth/reset/confirm", { body: { token, password: NEW_PASSWORD } });
const disableUser = ({ id }) => sendRequest(`POST /coordinator/users/${id}/disable`, { user: coordinator });
const ageTokens = ({ id }, interval) =>
  database("tokens")
    .where({ userId: id })
    .update({ expiresAt: database.raw("expires_at - ?::interval", [interval]) });

async function readMailedToken(email) {
  const { link } = await vi.waitUntil(() => mails.find((mail) => mail.to === email), { timeout: 20_000 });
  return new URL(link).hash.slice(1);
}

const requestResetToken = ({ email }) =>
  sendRequest("POST /auth/reset", { body: { email } }).then(() => readMailedToken(email));

describe("sign-in", () => {
  test("ignores case and surrounding spaces in the e-mail address", async () => {
    const { id, email, displayName } = await addUser();
    expect((await logIn(` ${email.toUpperCase()} `)).body).toEqual({
      token: expect.any(String),
      refreshToken: expect.any(String),
      user: { id, email, displayName, role: "auditor" },
    });
  });

  test("answers alike for a wrong password and an unknown account", async () => {
    const wrongPassword = await logIn((await addUser()).email, "wrong");
    expect([wrongPassword.status, wrongPassword.body]).toEqual([401, (await logIn("nobody@example.com")).body]);
  });

  test.each([
    [TEST_PASSWORD, 403],
    ["wrong", 401],
  ])("to a disabled account with password %j is %d", async (password, status) => {
    expect((await logIn((await addUser("auditor", { isDisabled: true })).email, password)).status).toBe(status);
  });

  test("is refused after ten failures, also when they are concurrent", async () => {
    const { email } = await addUser();
    const responses = await Promise.all(Array.from({ length: 12 }, () => logIn(email, "wrong")));
    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), 429, 429]);
  });
});

describe("tokens", () => {
  test("are stored only as hashes", async () => {
    const user = await addUser();
    expect(JSON.stringify(await database("tokens"))).not.toMatch(new RegExp(`${user.token}|${user.refreshToken}`));
  });

  test.each([
    ["59 minutes", 200],
    ["61 minutes", 401],
  ])("an access token aged %s gets %d", async (interval, status) => {
    const user = await addUser();
    await ageTokens(user, interval);
    expect((await sendRequest("GET /jobs", { user })).status).toBe(status);
  });

  test.each([
    ["89 days", 200],
    ["91 days", 401],
  ])("a refresh token last used %s ago gets %d", async (interval, status) => {
    const user = await addUser();
    await ageTokens(user, "80 days");
    await refreshSession(user);
    await ageTokens(user, interval);
    expect((await refreshSession(user)).status).toBe(status);
  });

  test.each([
    ["signing out", ({ refreshToken }) => sendRequest("POST /auth/logout", { body: { refreshToken } })],
    ["a password reset", (user) => requestResetToken(user).then(confirmReset)],
    ["disabling the account", disableUser],
  ])("are revoked by %s", async (name, revokeTokens) => {
    const user = await addUser();
    await revokeTokens(user);
    expect([(await sendRequest("GET /jobs", { user })).status, (await refreshSession(user)).status]).toEqual([
      401, 401,
    ]);
  });
});

describe("a reset link", () => {
  test("sets a new password", async () => {
    const user = await addUser();
    await confirmReset(await requestResetToken(user));
    expect((await logIn(user.email, NEW_PASSWORD)).status).toBe(200);
  });

  test("works once, also when used twice at once", async () => {
    const token = await requestResetToken(await addUser());
    const responses = await Promise.all([confirmReset(token), confirmReset(token)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test("expires after an hour", async () => {
    const user = await addUser();
    const token = await requestResetToken(user);
    await ageTokens(user, "61 minutes");
    expect((await confirmReset(token)).body.error.code).toBe("invalid_link");
  });

  test("is acknowledged for an unknown address too", async () => {
    expect((await sendRequest("POST /auth/reset", { body: { email: "nobody@example.com" } })).body).toEqual({
      ok: true,
    });
  });
});

describe("managing users", () => {
  const invitation = { email: "invited@example.com", displayName: "Invited Auditor", role: "auditor" };

  test("an invited user signs in with the password they choose", async () => {
    await sendRequest("POST /coordinator/users", { user: coordinator, body: invitation });
    await confirmReset(await readMailedToken(invitation.email));
    expect((await logIn(invitation.email, NEW_PASSWORD)).status).toBe(200);
  });

  test("an e-mail address cannot be invited twice", async () => {
    const { body } = await sendRequest("POST /coordinator/users", {
      user: coordinator,
      body: { ...invitation, email: coordinator.email },
    });
    expect(body.error.code).toBe("email_taken");
  });

  test("no account is left behind when the invitation cannot be mailed", async () => {
    const isolated = await startTestServer();
    onTestFinished(isolated.stopTestServer);
    await isolated.stopMailSink();
    const { body } = await isolated.sendRequest("POST /coordinator/users", {
      user: await isolated.addUser("coordinator"),
      body: invitation,
    });
    expect([body.error.code, await isolated.database("users").where({ role: "auditor" })]).toEqual(["mail_failed", []]);
  });

  test("the last coordinator cannot be disabled", async () => {
    expect((await disableUser(coordinator)).body.error.code).toBe("last_coordinator");
  });
});

describe("the dashboard's cookie", async () => {
  const { headers } = await sendRequest("POST /coordinator/session", {
    body: { email: coordinator.email, password: TEST_PASSWORD },
    headers: { Origin: server.url },
  });
  const cookie = headers.get("Set-Cookie");

  test("is HttpOnly and SameSite", () => {
    expect(cookie).toMatch(/HttpOnly; SameSite=Strict/);
  });

  test.each([
    [{ Origin: server.url }, 200],
    [{ Origin: "https://other.example" }, 403],
    [{}, 403],
  ])("with origin case %# gets the expected status", async (originHeader, status) => {
    const response = await sendRequest(`POST /coordinator/users/${coordinator.id}/enable`, {
      headers: { Cookie: cookie.split(";")[0], ...originHeader },
    });
    expect(response.status).toBe(status);
  });
});
