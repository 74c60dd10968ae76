import type { PlainDate } from "@lullakin/contract";
import { useTranslation } from "react-i18next";
import { useActiveGroup } from "../../hooks/useGroups";
import { useAppNavigation } from "../../navigation/routes";

/** A screen's floating Post button, which only guardians have. `day` is the form's initial date. */
export function usePostButton(day?: PlainDate): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation("assignments");
  const navigation = useAppNavigation();
  const { isGuardian } = useActiveGroup();
  return isGuardian ? { label: t("post"), onPress: () => navigation.navigate("AssignmentForm", { day }) } : undefined;
}
