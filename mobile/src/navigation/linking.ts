import { APP_SCHEME } from "@lullakin/contract";
import {
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from "@react-navigation/native";
import type { DetailRoutes, RootRoutes, TabStackRoutes } from "./routes";

const DETAIL_PATHS: Record<keyof DetailRoutes, string> = {
  Inbox: "home/inbox",
  Calendar: "assignments/calendar",
  Assignment: "assignments/:id",
  Thread: "chat/:id",
  Post: "oss/:id",
  Children: "family/children",
  Members: "family/members",
  Trophies: "family/trophies",
};

/** A detail opened from a tab other than its own carries that tab in front: /home/assignments/:id. */
function tabPaths(
  tab: string,
  top: string = tab,
): { initialRouteName: "Top"; screens: Partial<Record<keyof TabStackRoutes, string>> } {
  const details = Object.entries(DETAIL_PATHS).map(
    ([name, path]) => [name, path.startsWith(`${tab}/`) ? path : `${tab}/${path}`] as const,
  );
  return { initialRouteName: "Top", screens: { Top: top, ...Object.fromEntries(details) } };
}

const config: LinkingOptions<RootRoutes>["config"] = {
  initialRouteName: "Main",
  screens: {
    Main: {
      screens: {
        HomeTab: tabPaths("home", ""),
        AssignmentsTab: tabPaths("assignments"),
        ChatTab: tabPaths("chat"),
        OssTab: tabPaths("oss"),
        FamilyTab: tabPaths("family"),
      },
    },
    CreateGroup: "new-group",
    Join: "join",
    JoinPreview: "join/:code",
    Scan: "scan",
    Invite: "invite",
    AssignmentForm: "assignment-form",
    ProposeChange: "assignments/:id/change",
    CareLog: "assignments/:id/log",
    ChildForm: "child-form",
    NewPost: "new-post",
    Notification: "notifications/:id",
    Unsent: "unsent",
    Settings: "settings",
    Profile: "settings/profile",
    NotificationSettings: "settings/notifications",
    Themes: "settings/themes",
    Subscription: "settings/subscription",
  },
};

export const linking: LinkingOptions<RootRoutes> = {
  // The system hands the app only links to its own server.
  prefixes: [`${APP_SCHEME}://`, "https://*"],
  config,
  // The opening link arrives as the intended path, which waits through sign-in and is followed once.
  getInitialURL: () => null,
};

/** Captures the parent's path for a settings subpage and for a form of one assignment. */
const PARENT_PATH_PATTERN = /^(\/settings|\/assignments\/[^/?]+)\/\w/;

/** Returns the stack for `path`, with the screen's parent beneath it so that Back works. An unknown path gives Home. */
export function buildNavigationState(path: string): PartialState<NavigationState> {
  const state = getStateFromPath(path, config);
  if (!state) return { routes: [{ name: "Main" }] };
  const parentPath = PARENT_PATH_PATTERN.exec(path)?.[1];
  if (!parentPath) return state;
  return { routes: [...buildNavigationState(parentPath).routes, ...state.routes.slice(-1)] };
}

/** The screen that a link points at; null for Home and for addresses that are no screen. */
export function screenPathOf(url: string): string | null {
  const path = url.replace(/^(https?:\/\/[^/?#]+|[a-z+-]+:)\/*/i, "/").replace(/#.*/, "");
  return /^\/\w/.test(path) && getStateFromPath(path, config) ? path : null;
}
