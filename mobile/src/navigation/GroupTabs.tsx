import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { AssignmentsScreen } from "../screens/assignments/AssignmentsScreen";
import { ThreadsScreen } from "../screens/chat/ThreadsScreen";
import { FamilyScreen } from "../screens/family/FamilyScreen";
import { DashboardScreen } from "../screens/home/DashboardScreen";
import { FeedScreen } from "../screens/oss/FeedScreen";
import type { TabName, TabRoutes } from "./routes";
import { TabBar } from "./TabBar";
import { TabStack } from "./TabStack";

const Tabs = createBottomTabNavigator<TabRoutes>();

const TOP_SCREENS: [TabName, ComponentType][] = [
  ["HomeTab", DashboardScreen],
  ["AssignmentsTab", AssignmentsScreen],
  ["ChatTab", ThreadsScreen],
  ["OssTab", FeedScreen],
  ["FamilyTab", FamilyScreen],
];

export function GroupTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      // Android's back button returns to Home and then exits; a browser's retraces every step.
      backBehavior={Platform.OS === "web" ? "fullHistory" : "firstRoute"}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {TOP_SCREENS.map(([name, top]) => (
        <Tabs.Screen key={name} name={name}>
          {() => <TabStack top={top} title={t(`tabs.${name}`)} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
