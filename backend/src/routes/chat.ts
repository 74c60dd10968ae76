import * as chat from "../controllers/chat";
import type { Route } from "./route";

export const chatRoutes: Route[] = [
  ["get", "/groups/:id/threads", chat.threads],
  ["get", "/threads/:id/messages", chat.messages],
];
