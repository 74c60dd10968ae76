import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/Button";
import { Column, Row } from "../../components/Layout";
import { useAppNavigation } from "../../navigation/routes";
import { GroupSwitcher } from "./GroupSwitcher";

/** For someone who has no tabs yet: the way to their other groups and to Settings. */
export function GrouplessHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row>
      <Column grow>
        <GroupSwitcher size="section" />
      </Column>
      <IconButton label={t("settings")} icon="settings-outline" onPress={() => navigation.navigate("Settings")} />
    </Row>
  );
}
