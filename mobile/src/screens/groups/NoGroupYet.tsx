import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Explainer } from "../../components/Placeholders";
import { useMe } from "../../hooks/useMe";
import { NewGroupButtons } from "./NewGroupButtons";

export function NoGroupYet(): ReactNode {
  const { t } = useTranslation("groups");
  const { displayName } = useMe();
  return (
    <Explainer icon="people-outline" title={t("start.title", { name: displayName })} text={t("start.lead")}>
      <NewGroupButtons />
    </Explainer>
  );
}
