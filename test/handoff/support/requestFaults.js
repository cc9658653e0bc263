import { FILE_DAMAGE } from "../../support/testPhone.js";

// Each fault takes the proxied exchange and the audit in progress.

const relayAfter = (causeEvent) => async (exchange, audit) => {
  await causeEvent(audit);
  await exchange.relayRequest();
};

export const REQUEST_FAULTS = {
  "it is dropped": (exchange) => exchange.dropConnection(),
  "its response is dropped": (exchange) => exchange.forwardRequest().then(exchange.dropConnection),
  "it is sent twice at once": (exchange) => Promise.all([exchange.forwardRequest(), exchange.relayRequest()]),
  "it is answered with 500": (exchange) => exchange.sendResponse({ status: 500 }),
  "it is answered by a captive portal": (exchange) =>
    exchange.sendResponse({ status: 200, body: "<html>Join our Wi-Fi</html>" }),
  "it arrives after the audit has ended"(exchange, audit) {
    audit.lateExchanges.push(exchange);
    exchange.dropConnection();
  },
  "the token has expired": relayAfter(({ cluster, user }) => cluster.expireAccessTokens(user)),
  "the app is killed and its directory moves": relayAfter(({ phone }) => phone.moveDirectory()),
};

export const FILE_FAULTS = {
  "it is truncated": (exchange) => exchange.forwardHalf().then(exchange.dropConnection),
  "it stalls": (exchange) => exchange.forwardHalf(),
  "it has the wrong bytes": async (exchange) =>
    exchange.sendResponse(await exchange.forwardRequest(exchange.body.toReversed())),
};

/** Events that change what the audit can or must do next. */
export const MID_UPLOAD_EVENTS = {
  "the job is cancelled": relayAfter(({ cluster, jobId }) =>
    cluster.sendAsCoordinator(`POST /coordinator/jobs/${jobId}/cancel`),
  ),

  "the app relaunches with the keychain locked": relayAfter(({ phone }) => {
    phone.killApp();
    phone.isKeychainLocked = true;
  }),

  async "the server is killed"(exchange, { cluster }) {
    await exchange.forwardHalf();
    await cluster.killActiveProcess();
    exchange.dropConnection();
  },

  "it is refused and the auditor edits an area"(exchange, audit) {
    audit.shouldEditArea = true;
    exchange.sendResponse({ status: 413 });
  },

  "it is refused and the auditor signs out and in"(exchange, audit) {
    audit.shouldSignOut = true;
    exchange.sendResponse({ status: 413 });
  },

  ...Object.fromEntries(
    Object.entries(FILE_DAMAGE).map(([damage, damageFile]) => [
      `a mesh is ${damage}`,
      relayAfter(({ phone, lastShownRecord }) =>
        damageFile(phone.resolveAccountPath(lastShownRecord.areas[1].meshObservedPath)),
      ),
    ]),
  ),
};
