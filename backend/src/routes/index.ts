import { accountRoutes } from "./account";
import { assignmentRoutes } from "./assignments";
import { calendarRoutes } from "./calendar";
import { careRoutes } from "./care";
import { chatRoutes } from "./chat";
import { childRoutes } from "./children";
import { inboxRoutes } from "./inbox";
import { joiningRoutes } from "./joining";
import { memberRoutes } from "./members";
import { ossRoutes } from "./oss";
import { progressRoutes } from "./progress";
import type { Route } from "./route";

// One flat list: Express spends a turn of the event loop on each nested router that a request passes.
export const apiRoutes: Route[] = [
  ...accountRoutes,
  ...assignmentRoutes,
  ...joiningRoutes,
  ...memberRoutes,
  ...childRoutes,
  ...careRoutes,
  ...calendarRoutes,
  ...progressRoutes,
  ...chatRoutes,
  ...ossRoutes,
  ...inboxRoutes,
];
