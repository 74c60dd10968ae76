import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { useActiveGroup } from "../../hooks/useGroups";
import { useMarkSeen } from "../../hooks/useMarkSeen";
import { useMembers } from "../../hooks/useMembers";
import { useAppNavigation } from "../../navigation/routes";

/** Tells a guardian who is waiting for an answer. */
export function JoinRequestNotice(): ReactNode {
  const { t } = useTranslation("members");
  const navigation = useAppNavigation();
  const { id: groupId, isGuardian } = useActiveGroup();
  const asking = useMembers(groupId).data?.filter(({ status }) => status === "pending") ?? [];
  // Whoever has the group on screen has seen that their own request was approved.
  useMarkSeen({ groupId, kinds: ["joinApproved"] });

  const [first] = asking;
  if (!isGuardian || !first) return null;
  return (
    <Notice
      tone="brand"
      icon="person-add-outline"
      text={t("notice.asking", { count: asking.length, name: first.displayName })}
      action={{ label: t("notice.review"), onPress: () => navigation.navigate("Members") }}
    />
  );
}
