import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { ToggleRow } from "../../components/ListRow";
import { tellFailure } from "../../hooks/useAction";
import { useActiveGroup } from "../../hooks/useGroups";
import { useChangeGroup, useGroupDetails } from "../../hooks/useInvite";

export function ApprovalChoice({ value, onChange }: { value: boolean; onChange: (value: boolean) => void }): ReactNode {
  const { t } = useTranslation("joining");
  return (
    <Card>
      <ToggleRow
        title={t("approval.title")}
        detail={t(value ? "approval.on" : "approval.off")}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}

/** The open group's approval setting, saved as it is flipped. */
export function ApprovalSwitch(): ReactNode {
  const { id, isGuardian } = useActiveGroup();
  const group = useGroupDetails(id).data;
  const change = useChangeGroup(id);
  if (!group || !isGuardian) return null;
  return (
    <ApprovalChoice
      value={(change.isPending ? change.variables : group).requireApproval}
      onChange={(requireApproval) => change.mutate({ requireApproval }, { onError: tellFailure })}
    />
  );
}
