import type { TrophyCode } from "@lullakin/contract";
import type { IconName } from "../../components/Icon";

export const TROPHY_ICONS: Record<TrophyCode, IconName> = {
  firstSitting: "ribbon",
  tenSittings: "medal",
  fiftySittings: "trophy",
  firstLog: "create",
  twentyFiveLogs: "eye",
  hundredLogs: "book",
  firstPost: "heart",
  tenPosts: "chatbubbles",
  fiftyPosts: "albums",
};
