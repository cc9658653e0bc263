import { afterAll } from "vitest";
import { connectDatabase } from "../../../server/database.js";
import { startServerProcess } from "../../support/serverProcess.js";
import { createServerDriver, createTestEnvironment } from "../../support/testServer.js";

/** Starts two production server processes on one database and one volume. Phones use the active one. */
export async function startCluster() {
  const { environment, destroyEnvironment } = await createTestEnvironment();
  let [active, standby] = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);
  const database = await connectDatabase(environment.DATABASE_URL);
  const getServer = () => createServerDriver(database, active.url);
  const coordinator = await getServer().addUser("coordinator");

  afterAll(async () => {
    await Promise.all([active.stopProcess(), (await standby).stopProcess(), database.destroy()]);
    await destroyEnvironment();
  });

  return {
    database,
    environment,
    getServer,
    sendAsCoordinator: (route) => getServer().sendRequest(route, { user: coordinator }),
    expireAccessTokens: (user) =>
      database("tokens")
        .where({ userId: user.id, kind: "access" })
        .update({ expiresAt: new Date(0) }),

    /** Kills the active process with SIGKILL and promotes the standby. */
    async killActiveProcess() {
      const killed = active;
      active = await standby;
      standby = startServerProcess(environment);
      await killed.stopProcess();
    },
  };
}
