import cors from "cors";
import express, { type Express } from "express";
import type { Context } from "./context";
import { showAppConfig } from "./controllers/appConfig";
import { reportHealth } from "./controllers/health";
import { answerFaults, refuseUnknownRoute } from "./middleware/faults";
import { dataHeaders } from "./middleware/headers";
import { readJson } from "./middleware/jsonBody";
import { logRequests } from "./middleware/requestLog";
import { signedIn } from "./middleware/signedIn";
import { apiRoutes } from "./routes";
import { appLinkRouter } from "./routes/appLink";
import { signInRouter } from "./routes/signIn";
import { webRouter } from "./routes/web";

/** Lets an entry point serve routes of its own beside the product's. */
export type Extension = (app: Express, context: Context) => void;

export function assembleApp(context: Context, extend?: Extension): Express {
  const { settings, logger } = context;
  const app = express();
  app.disable("x-powered-by").disable("etag").set("trust proxy", settings.trustedProxyHops);

  app.use(logRequests(logger));
  if (settings.appOrigins.length > 0) app.use(cors({ origin: settings.appOrigins, maxAge: 600 }));

  for (const [method, path, controller] of apiRoutes) {
    app[method](`/api${path}`, dataHeaders, readJson, signedIn(context, controller));
  }
  app.get("/health", reportHealth(context));
  app.get("/api/app-config", dataHeaders, showAppConfig(context));
  app.use("/api/auth", signInRouter(context));
  app.use("/.well-known", appLinkRouter(context));
  extend?.(app, context);
  app.use(["/api", "/.well-known"], refuseUnknownRoute);
  app.use(webRouter(context));

  app.use(refuseUnknownRoute, answerFaults(logger));
  return app;
}
