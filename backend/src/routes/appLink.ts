import { Router } from "express";
import type { Context } from "../context";

/** The files with which iOS and Android confirm that invite links may open the installed app. */
export function appLinkRouter({ settings: { appleAppId, androidApp } }: Context): Router {
  const router = Router();
  if (appleAppId) {
    router.get("/apple-app-site-association", (_req, res) => {
      res.json({ applinks: { details: [{ appIDs: [appleAppId], components: [{ "/": "/join/*" }] }] } });
    });
  }
  if (androidApp) {
    const target = {
      namespace: "android_app",
      package_name: androidApp.packageName,
      sha256_cert_fingerprints: androidApp.certificateFingerprints,
    };
    router.get("/assetlinks.json", (_req, res) => {
      res.json([{ relation: ["delegate_permission/common.handle_all_urls"], target }]);
    });
  }
  return router;
}
