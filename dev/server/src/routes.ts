import type { Extension } from "@lullakin/backend/src/app";
import { readInput } from "@lullakin/backend/src/utils/refusal";
import { z } from "zod";
import { PERSONA_IDS } from "../../personas";
import type { DevMailbox } from "./mailbox";
import { sandboxStore } from "./sandboxStore";
import { signInAs } from "./testLogins";

export function devRoutes(mailbox: DevMailbox): Extension {
  return (app, context) => {
    app.get("/dev/mailbox", (_req, res) => {
      res.send(mailbox.page());
    });
    app.post("/api/dev/sessions/:persona", async (req, res) => {
      res.json(await signInAs(context, readInput(z.enum(PERSONA_IDS), req.params.persona)));
    });
    app.use("/api/dev/purchase", sandboxStore(context));
  };
}
