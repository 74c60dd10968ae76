import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { TabHeader } from "../../components/Headers";
import { IconTile } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Screen } from "../../components/Screen";
import { useActiveGroup } from "../../hooks/useGroups";
import { useAppNavigation } from "../../navigation/routes";
import { JoinRequestNotice } from "../members/JoinRequestNotice";

const ENTRIES = [
  { screen: "Children", text: "children", icon: "happy-outline" },
  { screen: "Members", text: "members", icon: "people-outline" },
  { screen: "Invite", text: "invite", icon: "person-add-outline" },
  { screen: "Trophies", text: "trophies", icon: "trophy-outline" },
] as const;

export function FamilyScreen(): ReactNode {
  const { t } = useTranslation(["groups", "common"]);
  const navigation = useAppNavigation();
  const { name, isGuardian } = useActiveGroup();
  return (
    <Screen header={<TabHeader eyebrow={name} title={t("common:tabs.FamilyTab")} />}>
      <JoinRequestNotice />
      <Card>
        {ENTRIES.filter(({ screen }) => isGuardian || screen !== "Invite").map(({ screen, text, icon }) => (
          <ListRow
            key={screen}
            leading={<IconTile name={icon} />}
            title={t(`family.${text}`)}
            detail={t(`family.${text}Detail`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Card>
      <Card>
        <ListRow
          leading={<IconTile name="settings-outline" tone="soft" />}
          title={t("common:settings")}
          detail={t("family.settingsDetail")}
          onPress={() => navigation.navigate("Settings")}
        />
      </Card>
    </Screen>
  );
}
