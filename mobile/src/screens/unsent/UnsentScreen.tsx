import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHeader } from "../../components/Headers";
import { Explainer } from "../../components/Placeholders";
import { Screen } from "../../components/Screen";
import { Words } from "../../components/Words";
import { useUnsentItems } from "../../hooks/useOutbox";
import { UnsentCard } from "./UnsentCard";

export function UnsentScreen(): ReactNode {
  const { t } = useTranslation("offline");
  const items = useUnsentItems();
  return (
    <Screen header={<BackHeader title={t("unsent.title")} />}>
      {items.length === 0 ? (
        <Explainer icon="checkmark-done" tone="good" title={t("unsent.emptyTitle")} text={t("unsent.empty")} />
      ) : (
        <Words color="soft">{t("unsent.lead")}</Words>
      )}
      {items.map((item) => (
        <UnsentCard key={item.clientId} item={item} />
      ))}
    </Screen>
  );
}
