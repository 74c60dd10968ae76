import { CARE_TYPES } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/routes";
import { WithAssignment } from "../assignments/WithAssignment";
import { CareLogForm } from "./CareLogForm";
import { firstPick } from "./WhoField";

export function CareLogScreen({ route: { params } }: ScreenProps<"CareLog">): ReactNode {
  const { t } = useTranslation("care");
  const type = CARE_TYPES.find((known) => known === params.type) ?? "diaper";
  return (
    <WithAssignment id={params.id} title={t("addEntry")}>
      {(assignment) => (
        <CareLogForm
          key={assignment.id}
          assignment={assignment}
          start={{ type, childIds: firstPick(assignment, params.childIds?.split(",")) }}
        />
      )}
    </WithAssignment>
  );
}
