import { Router, urlencoded, type RequestHandler } from "express";
import type { Context } from "../context";
import type { OpenCall } from "../controllers/call";
import * as signIn from "../controllers/signIn";
import { dataHeaders, pageHeaders } from "../middleware/headers";
import { readJson } from "../middleware/jsonBody";

export function signInRouter(context: Context): Router {
  const readForm = urlencoded({ limit: "8kb" });
  function open(controller: (call: OpenCall) => Promise<void> | void): RequestHandler {
    return (req, res) => controller({ context, req, res });
  }
  return Router()
    .use(dataHeaders, pageHeaders(context.settings))
    .get("/forms.js", open(signIn.sendFormScript))
    .get("/authorize", open(signIn.askForEmail))
    .post("/authorize", readForm, open(signIn.takeEmail))
    .get("/code", open(signIn.askForCode))
    .post("/code", readForm, open(signIn.takeCode))
    .post("/resend", open(signIn.resendCode))
    .post("/session", readJson, open(signIn.createSession));
}
