import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CountDot } from "../../components/Badge";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { useInbox, useUnreadEntries } from "../../hooks/useInbox";
import { useAppNavigation } from "../../navigation/routes";

export function InboxBell(): ReactNode {
  const { t } = useTranslation(["inbox", "common"]);
  const navigation = useAppNavigation();
  const count = useUnreadEntries().data?.unreadCount ?? 0;
  // Keeps the list cached, so that the entries counted here can be opened offline.
  useInbox();
  return (
    <Touchable
      label={count > 0 ? t("common:unread", { label: t("title"), count }) : t("title")}
      onPress={() => navigation.navigate("Inbox")}
      style={styles.bell}
    >
      <Icon name="notifications-outline" size={24} color="text" />
      <View style={styles.count}>
        <CountDot count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bell: { alignItems: "center" },
  count: { position: "absolute", top: 2, right: 2 },
});
