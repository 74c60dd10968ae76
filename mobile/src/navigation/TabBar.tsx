import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { CountDot } from "../components/Badge";
import { Icon } from "../components/Icon";
import { Touchable } from "../components/Touchable";
import { Words } from "../components/Words";
import { useUnreadMessages } from "../hooks/useThreads";
import { space } from "../theme/scales";
import { useLook } from "../theme/useLook";
import type { TabName } from "./routes";

const TAB_ICONS = {
  HomeTab: "home",
  AssignmentsTab: "calendar",
  ChatTab: "chatbubbles",
  OssTab: "heart",
  FamilyTab: "people",
} as const;

/** Five labels do not fit in a narrower window, such as a zoomed browser. */
const MIN_WIDTH_FOR_LABELS = 300;

/** Gives each tab the width of its label, because equal fifths cut "Assignments" short on a small phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useLook();
  const unreadMessages = useUnreadMessages();
  const hasLabels = useWindowDimensions().width >= MIN_WIDTH_FOR_LABELS;
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.hairline, paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const active = index === state.index;
        const color = active ? "brand" : "soft";
        const label = t(`tabs.${name}`);
        const count = name === "ChatTab" ? unreadMessages : 0;
        function open(): void {
          // The tab's stack hears this and returns to its top if the tab is already open.
          navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
          if (!active) navigation.navigate(name);
        }
        return (
          <Touchable
            key={name}
            role="tab"
            label={count > 0 ? t("unread", { label, count }) : label}
            aria-selected={active}
            onPress={open}
            style={styles.tab}
          >
            <Icon name={active ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={24} color={color} />
            {hasLabels && (
              <Words size="label" color={color} maxFontSizeMultiplier={1.2} style={styles.label}>
                {label}
              </Words>
            )}
            <View style={styles.count}>
              <CountDot count={count} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: { flexGrow: 1, minWidth: 0, alignItems: "center", paddingVertical: space.sm },
  label: { fontSize: 12 },
  count: { position: "absolute", top: 2, left: "54%" },
});
