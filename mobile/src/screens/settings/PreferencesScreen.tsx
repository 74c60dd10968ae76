import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../components/Avatar";
import { Button } from "../../components/Button";
import { BackHeader } from "../../components/Headers";
import { IconTile } from "../../components/Icon";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { useChosenGroup } from "../../hooks/useGroups";
import { useMe } from "../../hooks/useMe";
import { useSignOut } from "../../hooks/useSignOut";
import { useAppNavigation } from "../../navigation/routes";
import { useTier } from "../../stores/tier";
import { LeaveGroupButton } from "../members/LeaveGroupButton";
import { AccountDeletion } from "./AccountDeletion";
import { DeleteGroupButton } from "./DeleteGroupButton";
import { SettingCard } from "./SettingCard";

export function PreferencesScreen(): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  const navigation = useAppNavigation();
  const me = useMe();
  const group = useChosenGroup();
  const { isPro, themeId } = useTier();
  const signOut = useSignOut();

  return (
    <Screen header={<BackHeader title={t("common:settings")} />}>
      <SettingCard
        leading={<Avatar person={me} size={56} />}
        title={me.displayName}
        detail={me.authSubject}
        spokenLabel={t("profile.open", { name: me.displayName, email: me.authSubject })}
        onPress={() => navigation.navigate("Profile")}
      />
      <SettingCard
        leading={<IconTile name="notifications-outline" />}
        title={t("notifications")}
        detail={t("notificationsDetail")}
        onPress={() => navigation.navigate("NotificationSettings")}
      />
      <SettingCard
        leading={<IconTile name="color-palette-outline" />}
        title={t("themes.title")}
        detail={t(`themes.names.${themeId}`)}
        onPress={() => navigation.navigate("Themes")}
      />
      <SettingCard
        leading={<IconTile name="sparkles-outline" />}
        title={t("pro.name")}
        detail={t(isPro ? "pro.active" : "pro.pitch")}
        onPress={() => navigation.navigate("Subscription")}
      />
      {group && group.membership.status !== "removed" && (
        <Section title={group.name}>
          <LeaveGroupButton />
          {group.membership.status === "active" && <DeleteGroupButton group={group} />}
        </Section>
      )}
      <Section title={t("account")}>
        <Button kind="secondary" icon="log-out-outline" label={t("signOut")} onPress={signOut} />
        <AccountDeletion />
      </Section>
    </Screen>
  );
}
