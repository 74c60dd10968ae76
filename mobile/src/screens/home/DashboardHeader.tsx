import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "../../components/Button";
import { Column, Row } from "../../components/Layout";
import { Words } from "../../components/Words";
import { useActiveGroup } from "../../hooks/useGroups";
import { useMe } from "../../hooks/useMe";
import { useNow } from "../../hooks/useNow";
import { useAppNavigation } from "../../navigation/routes";
import { space } from "../../theme/scales";
import { GroupSwitcher } from "../groups/GroupSwitcher";
import { InboxBell } from "../inbox/InboxBell";

export function DashboardHeader(): ReactNode {
  const { t } = useTranslation("home");
  const navigation = useAppNavigation();
  const { displayName } = useMe();
  const { isGuardian } = useActiveGroup();
  const hour = new Date(useNow()).getHours();
  const partOfDay = hour < 4 || hour >= 18 ? "evening" : hour < 12 ? "morning" : "afternoon";
  return (
    <Row style={styles.header}>
      <Column grow>
        <Words size="caption" color="soft" role="heading" numberOfLines={1} style={styles.greeting}>
          {t(`greeting.${partOfDay}`, { name: displayName })}
        </Words>
        <GroupSwitcher size="title" />
      </Column>
      {isGuardian && (
        <IconButton label={t("invite")} icon="person-add-outline" onPress={() => navigation.navigate("Invite")} />
      )}
      <InboxBell />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { gap: 0, paddingTop: space.sm, marginRight: -space.sm, marginBottom: -space.xs },
  greeting: { marginBottom: -space.xs },
});
