import { once } from "node:events";
import http from "node:http";
import { buffer as readBuffer } from "node:stream/consumers";
import { onTestFinished } from "vitest";

function createExchange(req, res, body, getUpstreamUrl) {
  const openUpstream = () =>
    http
      .request(getUpstreamUrl() + req.url, { method: req.method, headers: req.headers, agent: false })
      .on("error", () => {});
  const exchange = {
    route: `${req.method} ${req.url}`,
    authorization: req.headers.authorization,
    body,

    async forwardRequest(forwardedBody = body) {
      const [response] = await once(openUpstream().end(forwardedBody), "response");
      return { status: response.statusCode, headers: response.headers, body: await readBuffer(response) };
    },

    /** Sends the first half of the body upstream, and leaves that request open until the client disconnects. */
    forwardHalf() {
      const upstream = openUpstream();
      res.on("close", () => upstream.destroy());
      return new Promise((resolve) => upstream.on("close", resolve).write(body.subarray(0, body.length / 2), resolve));
    },

    sendResponse: (response) => res.writeHead(response.status, response.headers).end(response.body),
    dropConnection: () => req.socket.destroy(),
    relayRequest: async () => exchange.sendResponse(await exchange.forwardRequest()),
  };
  return exchange;
}

/** Starts a loopback proxy for one test. Replace `handleExchange` to inject faults. */
export async function startFaultProxy(getUpstreamUrl) {
  const proxy = { exchanges: [], pendingHandlers: [], handleExchange: (exchange) => exchange.relayRequest() };
  async function handleRequest(req, res) {
    const exchange = createExchange(req, res, await readBuffer(req), getUpstreamUrl);
    await proxy.handleExchange(exchange, proxy.exchanges.push(exchange) - 1);
  }
  const server = http.createServer((req, res) =>
    proxy.pendingHandlers.push(handleRequest(req, res).catch(() => res.destroy())),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());

  return Object.assign(proxy, {
    url: `http://127.0.0.1:${server.address().port}`,

    /** Applies `applyFault` to every request whose method and path match `routePattern`. */
    injectFault(routePattern, applyFault) {
      proxy.handleExchange = (exchange) =>
        routePattern.test(exchange.route) ? applyFault(exchange) : exchange.relayRequest();
    },

    clearFault() {
      proxy.handleExchange = (exchange) => exchange.relayRequest();
    },
  });
}
