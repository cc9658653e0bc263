import { fileURLToPath } from "node:url";
import express from "express";
import { createRouter } from "../requestParsing.js";

export const DASHBOARD_DIRECTORY = fileURLToPath(new URL("../../dashboard/dist", import.meta.url));

export function createPagesRouter() {
  const router = createRouter();
  router.get("/health", (req, res) => res.sendStatus(204));
  router.get("/", (req, res) => res.redirect("/dashboard/"));
  router.use(
    "/dashboard/assets",
    express.static(`${DASHBOARD_DIRECTORY}/assets`, { immutable: true, maxAge: "1y", fallthrough: false }),
  );
  router.get("/dashboard{/*page}", (req, res) => res.sendFile("index.html", { root: DASHBOARD_DIRECTORY }));
  return router;
}
