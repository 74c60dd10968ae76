import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { ChoiceCard } from "../../components/Choices";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { Sheet } from "../../components/Sheet";
import { Touchable } from "../../components/Touchable";
import { Words } from "../../components/Words";
import { useChosenGroup, useMyGroups } from "../../hooks/useGroups";
import { openGroup } from "../../navigation/routes";
import { space } from "../../theme/scales";
import { NewGroupButtons } from "./NewGroupButtons";

/** The open group's name, which opens the list of one's groups. */
export function GroupSwitcher({ size }: { size: "title" | "section" }): ReactNode {
  const { t } = useTranslation(["groups", "common"]);
  const groups = useMyGroups().data ?? [];
  const chosen = useChosenGroup();
  const [open, setOpen] = useState(false);
  if (!chosen) return null;

  function close(): void {
    setOpen(false);
  }
  return (
    <>
      <Touchable label={t("switcher.open", { name: chosen.name })} onPress={() => setOpen(true)}>
        <Row gap="sm" style={{ paddingVertical: space.xs }}>
          <Words size={size} numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {chosen.name}
          </Words>
          <Icon name="chevron-down" />
        </Row>
      </Touchable>
      {open && (
        <Sheet title={t("switcher.title")} onClose={close}>
          <Column gap="sm" role="radiogroup" aria-label={t("switcher.title")}>
            {groups.map(({ id, name, membership: { status, role } }) => (
              <ChoiceCard
                key={id}
                label={name}
                detail={status === "active" ? t(`common:roles.${role}`) : t(`switcher.${status}`)}
                chosen={id === chosen.id}
                onPress={() => {
                  close();
                  openGroup(id);
                }}
              />
            ))}
          </Column>
          <NewGroupButtons onLeave={close} />
          <Button kind="quiet" label={t("common:close")} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
