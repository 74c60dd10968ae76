import * as account from "../controllers/account";
import type { Route } from "./route";

export const accountRoutes: Route[] = [
  ["get", "/me", account.show],
  ["patch", "/me", account.change],
  ["delete", "/me", account.remove],
  ["delete", "/groups/:id", account.removeGroup],
  ["delete", "/auth/session", account.signOut],
];
