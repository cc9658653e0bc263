import express from "express";
import { ROOT_DIRECTORY } from "../../../dev/server/expo.js";

const APP_DIRECTORY = `${ROOT_DIRECTORY}dev/dist`;

/** Returns middleware that serves the phone app's browser build at /app, on the API's own origin. */
export const servePhoneApp = () =>
  express
    .Router()
    .get("/app", (req, res) => {
      res.removeHeader("Content-Security-Policy");
      res.sendFile("index.html", { root: APP_DIRECTORY });
    })
    .use(express.static(APP_DIRECTORY, { index: false }));
