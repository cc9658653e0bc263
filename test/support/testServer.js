import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { ensureDatabase, withAdminConnection } from "../../dev/server/databases.js";
import { startMailSink } from "../../dev/server/mailSink.js";
import { createLogger } from "../../server/logger.js";
import { hashPassword } from "../../server/passwords.js";
import { createAssignment } from "../../server/queries/assignments.js";
import { issueToken } from "../../server/queries/tokens.js";
import { createUser, toPublicUser } from "../../server/queries/users.js";
import { startServer } from "../../server/server.js";
import { readSettings } from "../../server/settings.js";

export const TEST_PASSWORD = "correct horse battery";

const passwordHashPromise = hashPassword(TEST_PASSWORD);

export const createTemporaryDirectory = () => mkdtemp(path.join(tmpdir(), "sillmark-"));

/** Creates an empty database and media directory, and returns the server settings that use them. */
export async function createTestEnvironment() {
  const databaseName = `sillmark_test_${randomUUID().replaceAll("-", "")}`;
  const mails = [];
  const { smtpUrl, stopMailSink } = await startMailSink((mail) => mails.push(mail));
  const environment = {
    DATABASE_URL: await ensureDatabase(databaseName),
    MEDIA_DIR: await createTemporaryDirectory(),
    PUBLIC_URL: "http://localhost",
    SMTP_URL: smtpUrl,
    MAIL_FROM: "sillmark@example.com",
    HOST: "127.0.0.1",
    PORT: "0",
  };
  async function destroyEnvironment() {
    await stopMailSink();
    await withAdminConnection((database) => database.raw("drop database ?? with (force)", [databaseName]));
    await rm(environment.MEDIA_DIR, { recursive: true, maxRetries: 3 });
  }
  return { environment, mails, stopMailSink, destroyEnvironment };
}

/** Helpers that set up data directly in `database`, and call the API at `url`. */
export function createServerDriver(database, url) {
  /** `route` is a method and a path. A Uint8Array `body` is sent as it is, and any other as JSON. */
  async function sendRequest(route, { user, body, headers } = {}) {
    const [method, routePath] = route.split(" ");
    const isJson = body !== undefined && !(body instanceof Uint8Array);
    const response = await fetch(url + routePath, {
      method,
      redirect: "manual",
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(user && { Authorization: `Bearer ${user.token}` }),
        ...(isJson && { "Content-Type": "application/json" }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = response.headers.get("Content-Type")?.startsWith("application/json");
    return { status: response.status, headers: response.headers, bytes, body: hasJson ? JSON.parse(bytes) : undefined };
  }

  async function uploadFiles(user, { manifest, contents }) {
    await sendRequest("POST /handoffs", { user, body: manifest });
    for (const [key, body] of contents) await sendRequest(`PUT /handoffs/${manifest.id}/files/${key}`, { user, body });
  }

  return {
    url,
    database,
    sendRequest,
    uploadFiles,

    /** Returns a new user with valid tokens. */
    async addUser(role = "auditor", fields = {}) {
      const email = `${role}-${randomUUID().slice(0, 8)}@example.com`;
      const user = await createUser(database, {
        email,
        role,
        displayName: `Test ${role}`,
        passwordHash: await passwordHashPromise,
        ...fields,
      });
      const refreshToken = await issueToken(database, "refresh", user.id);
      return {
        ...toPublicUser(user),
        refreshToken,
        token: await issueToken(database, "access", user.id, refreshToken),
      };
    },

    assignJob: (auditor, fields) =>
      createAssignment(database, {
        auditorId: auditor.id,
        addressLabel: "12 Sample Lane",
        notes: "",
        plannedRooms: [],
        ...fields,
      }),

    listReceivedAreas: (auditor) =>
      database("areas")
        .whereIn("jobId", database("jobs").where({ userId: auditor.id }).select("id"))
        .orderBy("createdAt"),

    /** Returns the commit's response. */
    async sendHandoff(user, handoff) {
      await uploadFiles(user, handoff);
      return sendRequest(`POST /handoffs/${handoff.manifest.id}/commit`, { user });
    },
  };
}

/** Starts the real server in this process. `options` go to startServer. */
export async function startTestServer(options) {
  const { environment, destroyEnvironment, ...mailSink } = await createTestEnvironment();
  const { app, database, port, stopServer } = await startServer(readSettings(environment), {
    logger: createLogger("silent"),
    ...options,
  });
  return {
    ...createServerDriver(database, `http://127.0.0.1:${port}`),
    ...mailSink,
    app,
    environment,
    stopTestServer: () => stopServer().then(destroyEnvironment),
  };
}
