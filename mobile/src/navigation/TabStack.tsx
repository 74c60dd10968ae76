import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactNode } from "react";
import { AssignmentScreen } from "../screens/assignments/AssignmentScreen";
import { CalendarScreen } from "../screens/calendar/CalendarScreen";
import { ThreadScreen } from "../screens/chat/ThreadScreen";
import { ChildrenScreen } from "../screens/children/ChildrenScreen";
import { InboxScreen } from "../screens/inbox/InboxScreen";
import { MembersScreen } from "../screens/members/MembersScreen";
import { PostScreen } from "../screens/oss/PostScreen";
import { TrophiesScreen } from "../screens/trophies/TrophiesScreen";
import type { TabStackRoutes } from "./routes";

const Stack = createNativeStackNavigator<TabStackRoutes>();

export function TabStack({ top, title }: { top: ComponentType; title: string }): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Top" component={top} options={{ title }} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen name="Calendar" component={CalendarScreen} />
      <Stack.Screen name="Assignment" component={AssignmentScreen} />
      <Stack.Screen name="Thread" component={ThreadScreen} />
      <Stack.Screen name="Post" component={PostScreen} />
      <Stack.Screen name="Children" component={ChildrenScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="Trophies" component={TrophiesScreen} />
    </Stack.Navigator>
  );
}
