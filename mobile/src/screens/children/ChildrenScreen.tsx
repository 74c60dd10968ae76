import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHeader } from "../../components/Headers";
import { Explainer, Loaded } from "../../components/Placeholders";
import { Screen } from "../../components/Screen";
import { useChildren } from "../../hooks/useChildren";
import { useActiveGroup } from "../../hooks/useGroups";
import { useAppNavigation } from "../../navigation/routes";
import { ChildCard } from "./ChildCard";

export function ChildrenScreen(): ReactNode {
  const { t } = useTranslation("children");
  const navigation = useAppNavigation();
  const { id: groupId, role, isGuardian } = useActiveGroup();
  const read = useChildren(groupId);
  return (
    <Screen
      header={<BackHeader title={t("title")} />}
      add={isGuardian ? { label: t("add"), onPress: () => navigation.navigate("ChildForm") } : undefined}
    >
      <Loaded read={read}>
        {(children) =>
          children.length === 0 ? (
            <Explainer icon="happy-outline" title={t("empty.title")} text={t(`empty.${role}`)} />
          ) : (
            children.map((child) => (
              <ChildCard
                key={child.id}
                child={child}
                onEdit={isGuardian ? () => navigation.navigate("ChildForm", { id: child.id }) : undefined}
              />
            ))
          )
        }
      </Loaded>
    </Screen>
  );
}
