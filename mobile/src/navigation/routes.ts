import {
  createNavigationContainerRef,
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { chooseGroup } from "../stores/session";
import { buildNavigationState } from "./linking";

/** Every tab's stack can hold these, so Back always returns to where one was opened from. */
export type DetailRoutes = {
  Inbox: undefined;
  Calendar: { view?: string; day?: string } | undefined;
  Assignment: { id: string };
  Thread: { id: string };
  Post: { id: string };
  Children: undefined;
  Members: undefined;
  Trophies: undefined;
};

export type TabStackRoutes = DetailRoutes & { Top: undefined };

export type TabName = "HomeTab" | "AssignmentsTab" | "ChatTab" | "OssTab" | "FamilyTab";
export type TabRoutes = Record<TabName, NavigatorScreenParams<TabStackRoutes> | undefined>;

/** These cover the tab bar and need an active membership. */
export type GroupFormRoutes = {
  Invite: undefined;
  AssignmentForm: { id?: string; day?: string } | undefined;
  ProposeChange: { id: string };
  CareLog: { id: string; type?: string; childIds?: string };
  ChildForm: { id?: string } | undefined;
  NewPost: undefined;
};

export type RootRoutes = GroupFormRoutes & {
  Main: NavigatorScreenParams<TabRoutes> | undefined;
  CreateGroup: undefined;
  Join: undefined;
  JoinPreview: { code: string };
  Scan: undefined;
  /** Where a mail or a push leads: it finds the entry's item and opens it. */
  Notification: { id: string };
  Unsent: undefined;
  Settings: undefined;
  Profile: undefined;
  NotificationSettings: undefined;
  Themes: undefined;
  Subscription: undefined;
};

type AllRoutes = RootRoutes & TabRoutes & TabStackRoutes;

export interface ScreenProps<Name extends keyof AllRoutes> {
  route: RouteProp<AllRoutes, Name>;
}

/** A name is looked for in the screen's own stack, then among the tabs, then at the root. */
export function useAppNavigation(): NativeStackNavigationProp<AllRoutes> {
  return useNavigation();
}

export const rootNavigation = createNavigationContainerRef<RootRoutes>();

/** Switches to a group and shows one of its paths, leaving no screen of the last group behind. */
export function openGroup(groupId: string, path: string = "/"): void {
  void chooseGroup(groupId);
  rootNavigation.resetRoot(buildNavigationState(path));
}
