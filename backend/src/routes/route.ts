import type { Controller } from "../controllers/call";

/** A call that needs a session. Its path lies under /api. */
export type Route = readonly [
  method: "get" | "post" | "put" | "patch" | "delete",
  path: string,
  controller: Controller,
];
