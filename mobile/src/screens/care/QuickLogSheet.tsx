import { DIAPER_KINDS, type Assignment, type CareType, type DiaperKind } from "@lullakin/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ButtonRow } from "../../components/Button";
import { FieldFrame } from "../../components/Field";
import { Sheet } from "../../components/Sheet";
import { useLogCare } from "../../hooks/useCareLog";
import { useAppNavigation } from "../../navigation/routes";
import { CARE_ICONS } from "./careIcons";
import { WhoField, firstPick } from "./WhoField";

interface Props {
  assignment: Assignment;
  type: CareType;
  onClose: () => void;
}

/** The second tap: logs what has just happened. */
export function QuickLogSheet({ assignment, type, onClose }: Props): ReactNode {
  const { t } = useTranslation(["care", "common"]);
  const navigation = useAppNavigation();
  const logCare = useLogCare(assignment);
  const [childIds, setChildIds] = useState(firstPick(assignment));
  const disabled = childIds.length === 0;

  async function log(diaperKind?: DiaperKind): Promise<void> {
    onClose();
    await logCare(childIds, { type, diaperKind });
  }

  function openForm(): void {
    onClose();
    navigation.navigate("CareLog", { id: assignment.id, type, childIds: childIds.join(",") });
  }

  return (
    <Sheet title={t(`quick.${type}`)} onClose={onClose}>
      <WhoField assignment={assignment} value={childIds} onChange={setChildIds} />
      {type === "diaper" ? (
        <FieldFrame label={t("form.diaperKind")}>
          <ButtonRow>
            {DIAPER_KINDS.map((kind) => (
              <Button key={kind} label={t(`diaperKinds.${kind}`)} disabled={disabled} onPress={() => log(kind)} />
            ))}
          </ButtonRow>
        </FieldFrame>
      ) : (
        <Button icon={CARE_ICONS[type]} label={t(`quick.now.${type}`)} disabled={disabled} onPress={() => log()} />
      )}
      <Button kind="secondary" label={t("quick.more")} onPress={openForm} />
      <Button kind="quiet" label={t("common:cancel")} onPress={onClose} />
    </Sheet>
  );
}
