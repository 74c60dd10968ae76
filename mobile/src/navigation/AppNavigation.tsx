import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CreateGroupScreen } from "../screens/groups/CreateGroupScreen";
import { NotificationScreen } from "../screens/inbox/NotificationScreen";
import { NotificationSettingsScreen } from "../screens/inbox/NotificationSettingsScreen";
import { JoinPreviewScreen } from "../screens/joining/JoinPreviewScreen";
import { JoinScreen } from "../screens/joining/JoinScreen";
import { ScanScreen } from "../screens/joining/ScanScreen";
import { PreferencesScreen } from "../screens/settings/PreferencesScreen";
import { ProfileScreen } from "../screens/settings/ProfileScreen";
import { SubscriptionScreen } from "../screens/settings/SubscriptionScreen";
import { ThemesScreen } from "../screens/settings/ThemesScreen";
import { UnsentScreen } from "../screens/unsent/UnsentScreen";
import { noteArrival, useIntendedPath } from "../stores/intendedPath";
import { useLook } from "../theme/useLook";
import { GroupGate } from "./GroupGate";
import {
  AssignmentFormScreen,
  CareLogScreen,
  ChildFormScreen,
  GroupTabs,
  InviteScreen,
  NewPostScreen,
  ProposeChangeScreen,
} from "./lazyGroupScreens";
import { linking, buildNavigationState } from "./linking";
import { rootNavigation, type RootRoutes } from "./routes";

const Stack = createNativeStackNavigator<RootRoutes>();

export function AppNavigation(): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useLook();
  const [initialState] = useState(() => buildNavigationState(useIntendedPath.getState().path ?? "/"));
  const theme: Theme = { ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.page } };

  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={theme}
      linking={linking}
      initialState={initialState}
      onReady={noteArrival}
      documentTitle={{ formatter: (options) => [options?.title, t("appName")].filter(Boolean).join(" · ") }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group screenLayout={({ children }) => <GroupGate>{children}</GroupGate>}>
          <Stack.Screen name="Main" component={GroupTabs} />
          <Stack.Screen name="Invite" component={InviteScreen} />
          <Stack.Screen name="AssignmentForm" component={AssignmentFormScreen} />
          <Stack.Screen name="ProposeChange" component={ProposeChangeScreen} />
          <Stack.Screen name="CareLog" component={CareLogScreen} />
          <Stack.Screen name="ChildForm" component={ChildFormScreen} />
          <Stack.Screen name="NewPost" component={NewPostScreen} />
        </Stack.Group>
        <Stack.Screen name="CreateGroup" component={CreateGroupScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="JoinPreview" component={JoinPreviewScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="Notification" component={NotificationScreen} />
        <Stack.Screen name="Unsent" component={UnsentScreen} />
        <Stack.Screen name="Settings" component={PreferencesScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        <Stack.Screen name="Themes" component={ThemesScreen} />
        <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
